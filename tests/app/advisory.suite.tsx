import { screen, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { channel, openApp, savedNames, seedGear, seedVenue, tap, type, wait } from './support/app';

async function openAdvisory(place, fields = {}) {
  const { id } = await seedVenue(place, fields);
  await openApp(`/advisory/${id}`);
  await channel(14);
  return id;
}

test('surroundings change the answer and stay with their venue, and Terrain changes only the ratings', async () => {
  const other = await seedVenue('Burbank, CA');
  const id = await openAdvisory('Los Angeles');
  expect(screen.getByRole('heading', { name: 'TV 17 and 19: short reach' })).toBeTruthy();
  expect((await channel(17)).getByText('Avoid')).toBeTruthy();
  await tap('Terrain', 'switch');
  await tap('Indoors', 'radio');
  await wait();
  await openApp(`/advisory/${id}`);
  expect(await screen.findByRole('heading', { name: 'TV 17 and 19: full reach' })).toBeTruthy();
  expect(screen.getByText('Rated by Terrain, indoors')).toBeTruthy();
  expect((await channel(17)).getAllByText(/^(Caution|Full reach)$/)).toHaveLength(2);
  await openApp(`/advisory/${other.id}`);
  expect(await screen.findByRole('radio', { name: 'Open air', checked: true })).toBeTruthy();
});

test('a bar opens its row and leaves My gear only alone, and the reason leads to a Field Note', async () => {
  await seedGear('lectrosonics-single-block-block-21');
  await openAdvisory('Los Angeles');
  await tap('My gear only', 'switch');
  await tap('TV 16: Barred');
  expect(
    within(await screen.findByTestId('detail-16')).getByText('Public safety: Los Angeles, CA'),
  ).toBeTruthy();
  expect(screen.getByRole('switch', { name: 'My gear only', checked: true })).toBeTruthy();
  await tap('Field Note on this reason', 'link');
  expect(screen).toHavePathname('/note/public-safety');
});

test('each item has a line, which says first when nothing is allowed and leads to the options', async () => {
  await seedGear('shure-axient-digital-k54', { nickname: 'Vocals' });
  await seedGear('shure-ulx-d-g50', { nickname: 'Lavs' });
  await seedGear('shure-uhf-r-j5', { nickname: 'Old kit' });
  const id = await openAdvisory('Denver');
  const lineOf = (name) => screen.getByTestId(`gear-line-${name}`);
  expect(lineOf('Vocals')).toHaveTextContent(/Only 614–616, 657–663 MHz/);
  expect(lineOf('Lavs')).toHaveTextContent(/^LavsNothing allowed here.*could use/);
  expect(lineOf('Old kit')).toHaveTextContent(/May be barred in the US/);
  expect((await channel(33)).getByText('UHF-R J5 · barred')).toBeTruthy();
  await tap(/See options/);
  expect(screen).toHavePathname(`/advisory/${id}/plan`);
});

test('VHF is listed only for gear that tunes it, and gear outside UHF gets its legal status', async () => {
  const id = await openAdvisory('Boise');
  expect(screen.queryByTestId('channel-7')).toBeNull();
  await seedGear('lectrosonics-ifb-vhf');
  await seedGear('lectrosonics-single-block-block-27', { nickname: 'Old kit' });
  await openApp(`/advisory/${id}`);
  expect((await channel(7)).getByText(/IFB VHF/)).toBeTruthy();
  await tap('My gear only', 'switch');
  expect(within(await screen.findByTestId('group-Old kit')).getByText('Barred in the US')).toBeTruthy();
});

test('the border and old data are called out', async () => {
  await openAdvisory('San Diego', { advisory: { dataSnapshot: '2020-01-01' } });
  expect(screen.getByText(/Within 160 km of Mexico.*data is old/)).toBeTruthy();
});

test('Save names the advisory', async () => {
  await openAdvisory('Boise');
  await tap('Save');
  await type('Name', 'Day 3');
  await tap('Save name');
  expect(await screen.findByRole('heading', { name: 'Day 3' })).toBeTruthy();
  expect(savedNames()).toEqual(['Day 3']);
});

describe('Rate the app', () => {
  test('says so when no store is configured', async () => {
    await openApp('/about');
    await tap('Rate the app');
    expect(screen.getByText(/isn’t listed in a store yet/)).toBeTruthy();
  });

  test('opens this platform’s review page', async () => {
    jest.replaceProperty(Constants.expoConfig, 'extra', { storeIds: { appStore: '123', playStore: 'a.b' } });
    await openApp('/about');
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await tap(/Rate the app/);
    await wait();
    const page =
      Platform.OS === 'ios' ? /apps\.apple\.com.*id123\?action=write-review/ : /play\.google\.com.*id=a\.b/;
    expect(openURL.mock.calls).toEqual([[expect.stringMatching(page)]]);
  });
});
