import { screen, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Linking, Platform } from 'react-native';
import { channel, openApp, savedNames, seedGear, seedVenue, tap, type, wait } from './support/app';

jest.mock('expo-constants', () => ({ expoConfig: { ...jest.requireActual('../../app.json').expo } }));

afterEach(() => jest.restoreAllMocks());

async function openAdvisory(place, fields = {}) {
  const { id } = await seedVenue(place, fields);
  await openApp(`/advisory/${id}`);
  await channel(14);
  return id;
}

test('the estimate is switched in the header and remembered, and the best channels show both', async () => {
  const id = await openAdvisory('Los Angeles');
  expect((await channel(17)).getByText('Avoid')).toBeTruthy();
  const best = within(screen.getByTestId('best-17'));
  expect([best.getByText('Terrain: Caution'), best.getByText('Worst case: Avoid')]).toHaveLength(2);
  expect(screen.queryByRole('switch', { name: 'Indoors' })).toBeNull();
  await tap('Terrain', 'radio');
  await tap('Indoors', 'switch');
  await wait();
  await openApp(`/advisory/${id}`);
  expect(await screen.findByText('UHF TV channels · Terrain, indoors')).toBeTruthy();
  expect((await channel(35)).getByText(/about −\d+ dBm \(KTLA/)).toBeTruthy();
});

test('a bar of the strip opens its row, whose reason leads to a Field Note', async () => {
  await openAdvisory('Los Angeles');
  await tap('Go to channel 16, Avoid');
  expect(
    within(await screen.findByTestId('detail-16')).getByText('Public safety: Los Angeles, CA'),
  ).toBeTruthy();
  await tap('Field Note on this reason', 'link');
  expect(screen).toHavePathname('/note/public-safety');
});

test('where UHF is full it says so, ranks the quietest, and gives the gear’s alternatives and the exception', async () => {
  await seedGear('shure-axient-digital-k54');
  await seedGear('shure-ulx-d-g50');
  await openAdvisory('Denver');
  const answer = within(screen.getByTestId('answer'));
  expect(answer.getByText('UHF is full here')).toBeTruthy();
  expect(answer.getByText(/657–663 MHz: 20 mW EIRP, no licence needed/)).toBeTruthy();
  expect(answer.queryByText(/653–657/)).toBeNull();
  expect(answer.getByText(/under −84 dBm/)).toBeTruthy();
  expect(answer.getAllByText(/probably inside .*’s service area/i).length).toBeGreaterThanOrEqual(3);
});

test('VHF is listed only for gear that tunes it, and gear outside UHF gets its legal status', async () => {
  const id = await openAdvisory('Boise');
  expect(screen.queryByTestId('channel-7')).toBeNull();
  await seedGear('lectrosonics-ifb-vhf');
  await seedGear('lectrosonics-single-block-block-27', { nickname: 'Old kit' });
  await openApp(`/advisory/${id}`);
  expect((await channel(7)).getByText(/IFB VHF/)).toBeTruthy();
  await tap('My gear only', 'switch');
  expect(
    within(await screen.findByTestId('group-Old kit')).getByText(/closed to wireless microphones/),
  ).toBeTruthy();
});

test('the border and old data are called out', async () => {
  await openAdvisory('San Diego', { dataSnapshot: '2020-01-01' });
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

test('"Which band should I bring?" ranks the chosen maker’s bands', async () => {
  await openAdvisory('Los Angeles');
  await tap('Which band should I bring?');
  await tap('Lectrosonics', 'radio');
  const bands = await screen.findAllByTestId('band');
  expect(within(bands[0]).getByText('12 MHz good')).toBeTruthy();
  expect(within(bands[bands.length - 1]).getByText('No good spectrum')).toBeTruthy();
});

describe('Rate the app', () => {
  test('says so when no store is configured', async () => {
    await openApp('/about');
    await tap('Rate the app');
    expect(screen.getByText(/isn’t listed in a store yet/)).toBeTruthy();
  });

  test('opens this platform’s review page', async () => {
    Constants.expoConfig.extra = { storeIds: { appStore: '123', playStore: 'a.b' } };
    await openApp('/about');
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await tap(/Rate the app/);
    await wait();
    const page =
      Platform.OS === 'ios' ? /apps\.apple\.com.*id123\?action=write-review/ : /play\.google\.com.*id=a\.b/;
    expect(openURL.mock.calls).toEqual([[expect.stringMatching(page)]]);
  });
});
