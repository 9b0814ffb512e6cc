import { screen, within } from '@testing-library/react-native';
import { openApp, seedGear, tap } from './support/app';

test('a US kit going to London gets a plain answer for each item', async () => {
  await seedGear('lectrosonics-wideband-hybrid-a1', { nickname: 'Lavs' });
  await seedGear('shure-ulx-d-x52', { nickname: 'Handhelds' });
  await openApp('/rules/UK');
  expect(within(screen.getByTestId('overlap-Handhelds')).getByText('Can’t be used here')).toBeTruthy();
  expect(within(screen.getByTestId('overlap-Lavs')).getByText('Needs a licence')).toBeTruthy();
  await tap('Lavs');
  expect(screen.getByText('470.1–537.575 MHz, channels 21–29')).toBeTruthy();
  expect(screen.queryByText(/Recommended|Caution|Avoid/)).toBeNull();
});

test('the US table and the gear follow the licence and units settings', async () => {
  await seedGear('shure-psm1000-x1');
  await openApp('/about');
  await tap('Miles', 'radio');
  await tap('US band rules');
  await screen.findByText('Needs a licence');
  await tap('UHF TV, channels 14–36');
  expect(screen.getByText('Power: 50 mW EIRP')).toBeTruthy();
  expect(screen.getByText(/^Stay 2.5 mi outside/)).toBeTruthy();
  expect(screen.getByText(/47 CFR 15\.236\(d\)\(1\)/)).toBeTruthy();
  await tap('I hold a Part 74 licence', 'switch');
  expect(await screen.findByText('Permitted with your licence')).toBeTruthy();
  expect(screen.getByText('Power: 250 mW conducted')).toBeTruthy();
  expect(screen.getByText('FCC rules, compiled 6 Jan 2027')).toBeTruthy();
});

test('switching to Mexico shows that its rules are unconfirmed', async () => {
  await seedGear('shure-ulx-d-g50');
  await openApp('/rules/ca');
  expect(screen.getByText('No licence needed')).toBeTruthy();
  await tap('MX', 'radio');
  expect(await screen.findByText('May need a licence')).toBeTruthy();
  expect(within(screen.getByRole('button', { name: '470–608 MHz' })).getByText('Unconfirmed')).toBeTruthy();
});

test('an unknown country offers the four that there are', async () => {
  await openApp('/rules/FR');
  expect(screen.getByText('No rules for that country')).toBeTruthy();
  await tap('CA', 'radio');
  expect(await screen.findByText('Canada')).toBeTruthy();
});
