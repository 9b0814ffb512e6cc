import { act, fireEvent, screen } from '@testing-library/react-native';
import { DataError } from '@/core/base/dataSource';
import { geocoder } from '@/services/geocoder';
import { bundledFiles } from '@generated/bundledFiles';
import { showAt } from '../support/shows';
import { openApp, savedNames, scout, seedShow, seedVenue, tap, type, wait } from './support/app';
import { device } from './support/device';
import { disk } from './support/sqlite';

const pressSearch = () => fireEvent(screen.getByLabelText('Where is the job?'), 'submitEditing');

test('suggestions wait for three characters and a pause of 300 ms', async () => {
  const search = jest.spyOn(geocoder, 'search');
  await openApp();
  await type('Where is the job?', 'At');
  await wait(1000);
  await type('Where is the job?', 'Atl');
  await wait(299);
  expect(search).not.toHaveBeenCalled();
  await wait(1);
  expect(search.mock.calls).toEqual([['Atl', 'US']]);
});

test('a run is saved and becomes a recent search, after a restart too', async () => {
  await openApp();
  await scout('Atlanta', 'Atlanta, GA');
  await openApp();
  expect(await screen.findByText('Recent searches')).toBeTruthy();
  expect(screen.getByText('Atlanta, GA')).toBeTruthy();
  expect(savedNames()).toEqual(['Atlanta, GA']);
});

test('suggestions are rated ahead and not saved, and the one picked shows nothing of another', async () => {
  await openApp();
  await type('Where is the job?', 'Springfield');
  await screen.findByText('Suggestions');
  await screen.findByTestId('answer', { includeHiddenElements: true });
  await wait();
  expect(savedNames()).toEqual([]);
  expect(screen.queryByTestId('answer')).toBeNull();
  expect(screen.queryByTestId('channel-14', { includeHiddenElements: true })).toBeNull();

  device.data = () => Promise.reject(new Error('It was not rated ahead'));
  await tap(/^Springfield, IL/);
  await screen.findByRole('heading', { name: 'Springfield, IL' });
  expect(screen.getByTestId('channel-15')).toHaveTextContent(/WICS/);
  expect(savedNames()).toEqual(['Springfield, IL']);
});

test('a double tap on a suggestion saves one advisory, and changes nothing in it', async () => {
  const spot = { nativeEvent: { pageX: 300, pageY: 200 } };
  await openApp();
  await type('Where is the job?', 'Boise');
  const suggestion = await screen.findByText('Boise, ID');
  await act(async () => [spot, undefined].forEach((event) => fireEvent.press(suggestion, event)));
  fireEvent.press(await screen.findByText('Indoors'), spot);
  await wait();
  expect(screen.getByRole('radio', { name: 'Open air' })).toBeChecked();
  expect(savedNames()).toEqual(['Boise, ID']);
});

test('a double tap on a saved venue changes nothing in it, from Scout, Saved or Compare', async () => {
  const ids = [(await seedVenue('Boise', { name: 'Stage 5' })).id, (await seedVenue('Marfa')).id];
  const spot = { nativeEvent: { pageX: 300, pageY: 140 } };
  for (const url of ['/', '/saved', `/compare?ids=${ids}`]) {
    await openApp(url);
    if (url === '/') await type('Where is the job?', 'Stage');
    fireEvent.press(await screen.findByText('Stage 5'), spot);
    await screen.findByText('My gear only');
    fireEvent.press(screen.getByText('Indoors'), spot);
    await wait(500);
    expect(disk.rows('SELECT DISTINCT surroundings FROM venues')).toEqual([{ surroundings: 'open' }]);
  }
});

test('a paste disables the earlier suggestions, and Search runs it on the first press', async () => {
  await openApp();
  await type('Where is the job?', 'Boise');
  await screen.findByText('Boise, ID');
  await type('Where is the job?', '3600 Denali St, Anchorage, AK 99503');
  expect(screen.getByRole('button', { name: /^Boise, ID/ })).toBeDisabled();
  fireEvent.press(screen.getByText('Boise, ID'));
  pressSearch();
  await screen.findByText('My gear only');
  expect(savedNames()).toEqual(['99503, Anchorage, AK']);
});

test('Search runs nothing when the text changes before its answer, matches nothing, or fits two places', async () => {
  await openApp();
  await type('Where is the job?', 'Boise');
  pressSearch();
  fireEvent.changeText(screen.getByLabelText('Where is the job?'), 'Madison Square Park');
  pressSearch();
  expect(await screen.findByText(/Couldn't find that place/)).toBeTruthy();
  await type('Where is the job?', 'Arlington');
  pressSearch();
  await screen.findByText(/may also mean Arlington, VA\. Pick a place/);
  await wait(1000);
  expect(screen).toHavePathname('/');
  expect(savedNames()).toEqual([]);
});

test('a foreign place prompts to switch country and gets no ratings', async () => {
  await openApp();
  await type('Where is the job?', 'Toronto');
  fireEvent.press(await screen.findByText('Toronto, ON, Canada'));
  await tap('Switch country');
  expect(screen).toHavePathname('/rules/CA');
  expect(savedNames()).toEqual([]);
});

test.each([
  ['missing', () => Promise.reject(new Error('No such file')), /transmitter data didn’t load/],
  ['invalid', async () => ({ not: 'a tile' }), /transmitter data didn’t load/],
  ['silent for 15 s', () => new Promise(() => {}), /no answer in 15 s/],
])('a tile that is %s gives an error with Retry and saves nothing', async (_, serve, message) => {
  device.data = async (name) => (name === 'stations/33_-87' ? serve() : bundledFiles[name]());
  await openApp();
  await type('Where is the job?', 'Atlanta');
  fireEvent.press(await screen.findByText('Atlanta, GA'));
  await wait(15_000);
  expect(await screen.findByText(message, {}, { timeout: 20_000 })).toBeTruthy();
  expect(savedNames()).toEqual([]);

  device.data = undefined;
  await tap('Retry');
  await screen.findByText('My gear only');
  expect(savedNames()).toEqual(['Atlanta, GA']);
});

test('offline, "Search on this device" is remembered and the message stays', async () => {
  device.online = false;
  await openApp();
  await tap('Search on this device');
  await wait(10);
  await openApp();
  expect(screen.getByText('No connection — saved advisories are in Saved')).toBeTruthy();
  await scout('Nashville', 'Nashville, TN');
  expect(savedNames()).toEqual(['Nashville, TN']);
});

test('saved venues are suggested at once, by name before place, and Search opens one only when it is meant', async () => {
  const search = jest.spyOn(geocoder, 'search');
  await seedVenue('Boise', { name: 'Nash wedding' });
  const ryman = await seedVenue('Ryman Auditorium', { name: 'Café stage' });
  await openApp();
  await wait();
  await type('Where is the job?', 'nash');
  expect(screen.getByTestId('venue-suggestions')).toHaveTextContent(/Nash wedding.*Café stage/);
  expect(search).not.toHaveBeenCalled();

  for (const text of ['CAFE STAGE', 'Ryman Auditorium']) {
    await type('Where is the job?', text);
    pressSearch();
    await screen.findByText('My gear only');
    expect(screen).toHavePathname(`/advisory/${ryman.id}`);
    await tap('Back');
  }
  await type('Where is the job?', 'Nashville');
  pressSearch();
  await screen.findByText('My gear only');
  expect(savedNames()).toEqual(['Café stage', 'Nash wedding', 'Nashville, TN']);
});

test('offline, a saved venue is still found by name, with no search', async () => {
  const search = jest.spyOn(geocoder, 'search');
  const { id } = await seedVenue('Boise', { name: 'Main stage' });
  device.online = false;
  await openApp();
  await wait();
  await type('Where is the job?', 'stage');
  await wait(1000);
  expect(screen.getByText('No connection — saved advisories are in Saved')).toBeTruthy();
  await tap(/^Main stage/);
  await screen.findByText('My gear only');
  expect(screen).toHavePathname(`/advisory/${id}`);
  expect(search).not.toHaveBeenCalled();
});

test('picking a place afresh reuses a venue there only if nothing was added to it', async () => {
  const note = { text: 'Dock 2', writtenAt: '2026-12-01T12:00:00.000Z' };
  for (const added of [
    { name: 'Ranch' },
    { surroundings: 'street' },
    { survey: { scans: [], marks: [], note } },
  ])
    await seedVenue('Marfa', added);
  await seedShow(showAt([await seedVenue('Marfa')], []));
  const stored = () => disk.rows('SELECT * FROM venues JOIN advisories USING (id)');
  const before = stored();
  await openApp();
  for (let picks = 0; picks < 2; picks++) {
    await type('Where is the job?', 'Marfa');
    await wait(400);
    await tap(/^Town centre/);
    await tap('Back');
    expect(stored()).toHaveLength(5);
  }
  expect(stored()).toEqual(expect.arrayContaining(before));
});

test.each([
  ['its places', new DataError('places/names-at', undefined), /^Part of the list of places didn’t load/],
  [
    'its code',
    Object.assign(new Error('Loading module /chunk-1a2b.js failed.'), { name: 'AsyncRequireError' }),
    /^Part of the app didn’t load/,
  ],
])('a search that fails to load %s is not blamed on the place', async (_, error, words) => {
  jest.spyOn(geocoder, 'search').mockRejectedValueOnce(error);
  await openApp();
  await type('Where is the job?', 'Atlanta');
  expect(await screen.findByText(words)).toBeTruthy();
});
