import { screen, waitFor, within } from '@testing-library/react-native';
import { geocoder } from '@/services/geocoder';
import { channelsBetween } from '@/core/regions/bandPlans';
import { stationAt } from '../support/advisories';
import { dataWithTransmitters } from '../support/stations';
import { channel, openApp, savedNames, scout, seedGear, seedVenue, tap, type, wait } from './support/app';
import { device } from './support/device';

const ratingOf = async (number) =>
  (await channel(number)).getByText(/^(Recommended|Caution|Avoid)$/).props.children;
const channelsIn = (element) =>
  within(element)
    .getAllByTestId(/^channel-/)
    .map(({ props }) => Number(props.testID.slice(8)));

async function unfold() {
  await tap(/^TV 39–43/);
  await tap(/^TV 47–51/);
}

test('1. Empty app, Gear tab', async () => {
  await openApp();
  await tap('Gear', 'tab');
  expect(await screen.findByText('Add your transmitters to see results in your blocks.')).toBeTruthy();
  await tap('Saved', 'tab');
  expect(await screen.findByText('Run your first location from Scout.')).toBeTruthy();
});

test('2. US advisory run', async () => {
  await openApp();
  await scout('Atlanta', 'Atlanta, GA');
  await unfold();
  for (const number of channelsBetween(14, 51)) expect(await ratingOf(number)).toBeTruthy();
  expect(await ratingOf(37)).toBe('Avoid');
  expect((await channel(37)).getByText('Reserved for radio astronomy and medical telemetry')).toBeTruthy();
  expect(savedNames()).toEqual(['Atlanta, GA']);
});

test('3. Gear chips', async () => {
  await openApp('/gear');
  await tap('Add gear');
  await tap(/Enter a custom range/);
  await type('From MHz', '470');
  await type('To MHz', '608');
  await type('Nickname', 'Wideband');
  await tap('Add to my gear');
  await tap('Scout', 'tab');
  await scout('Atlanta', 'Atlanta, GA');
  await unfold();
  const withChip = [];
  for (const number of channelsBetween(14, 51)) {
    if ((await channel(number)).queryByText(/^Wideband/)) withChip.push(number);
  }
  expect(withChip).toEqual(channelsBetween(14, 36));
  expect(screen.queryByText(/partial/)).toBeNull();
});

test('4. My gear only', async () => {
  await seedGear('shure-ulx-d-g50', { nickname: 'Vocals' });
  await seedGear('lectrosonics-single-block-block-21', { nickname: 'Booms' });
  await openApp();
  await scout('Atlanta', 'Atlanta, GA');
  await tap('My gear only', 'switch');
  expect(channelsIn(await screen.findByTestId('group-Vocals'))).toEqual(channelsBetween(14, 24));
  expect(channelsIn(screen.getByTestId('group-Booms'))).toEqual(channelsBetween(25, 29));
  expect((await channel(29)).getByText('Block 21 · partial')).toBeTruthy();
  expect(screen.queryByTestId('channel-30')).toBeNull();
});

test.each([
  [-80, 'Recommended'],
  [-70, 'Caution'],
])('5. Rating thresholds: a station on 20 at %d dBm leaves 19 and 21 %s', async (levelDbm, neighbours) => {
  device.data = dataWithTransmitters([stationAt({ lat: 38, lon: -98 }, 20, levelDbm)]);
  await openApp();
  await scout('38, -98', '38.0000° N, 98.0000° W');
  expect([await ratingOf(19), await ratingOf(20), await ratingOf(21)]).toEqual([
    neighbours,
    'Avoid',
    neighbours,
  ]);
  expect(
    (await channel(20)).getByText(`Co-channel station 42 km, est. −${-levelDbm} dBm (WSMP)`),
  ).toBeTruthy();
});

test('6. Offline reopen', async () => {
  await openApp();
  await scout('Los Angeles', 'Los Angeles, CA');
  device.online = false;
  device.data = () => Promise.reject(new Error('A saved advisory needs no data'));
  await openApp('/saved');
  await tap(/^Los Angeles, CA/);
  expect((await channel(35)).getByText(/KTLA/)).toBeTruthy();
  expect(await ratingOf(37)).toBe('Avoid');
  await tap('Map');
  expect(await screen.findByTestId('transmitter-list')).toBeTruthy();
  expect(screen.queryByTestId('map')).toBeNull();
});

test('7. Offline search', async () => {
  device.online = false;
  const search = jest.spyOn(geocoder, 'search');
  await openApp();
  await type('Where is the job?', 'Atlanta');
  await wait(1000);
  expect(screen.getByText('No connection — saved advisories are in Saved')).toBeTruthy();
  expect(screen.getByLabelText('Where is the job?')).toHaveProp('readOnly', true);
  expect(search).not.toHaveBeenCalled();
});

test('8. Cheat sheet', async () => {
  await openApp(`/advisory/${(await seedVenue('Atlanta')).id}`);
  await tap('Cheat sheet');
  await tap('Share/Save');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  expect(device.shared[0].mimeType).toBe('application/pdf');
  expect(Buffer.from(device.shared[0].content).toString().match(/<svg /g)).toHaveLength(1);
});

test('9. Region rules', async () => {
  await openApp();
  await tap('UK', 'radio');
  expect(await screen.findByRole('heading', { name: 'Region Rules' })).toBeTruthy();
  expect(screen.getByText('863–865 MHz')).toBeTruthy();
  expect(screen.queryByText(/^(Recommended|Caution|Avoid)$/)).toBeNull();
});

test('10. Map marker', async () => {
  await openApp(`/advisory/${(await seedVenue('Los Angeles')).id}`);
  await tap(/^TV 23:/);
  const inRow = within(await screen.findByRole('button', { name: /^KSMV-LD/ })).getByText(/ERP/).props
    .children;
  expect(inRow).toMatch(/^\d+ km \(\d+ mi\) · .* kW ERP · est\. −\d+ dBm/);
  await tap('Map');
  await tap(/^KSMV-LD, channel 23/);
  expect(within(await screen.findByTestId('marker-card')).getByText(inRow)).toBeTruthy();
});

test('11. Delete gear', async () => {
  await seedGear('shure-ulx-d-g50', { nickname: 'Vocals' });
  await seedVenue('Atlanta');
  await openApp('/saved');
  await tap(/^Atlanta, GA/);
  expect((await channel(14)).getByText('ULX-D G50')).toBeTruthy();
  await tap('Back');
  await tap('Gear', 'tab');
  await tap(/Vocals/);
  await tap('Delete');
  await screen.findByText('Add your transmitters to see results in your blocks.');
  await tap('Saved', 'tab');
  await tap(/^Atlanta, GA/);
  expect((await channel(14)).queryByText('ULX-D G50')).toBeNull();
});

test('12. Geocoder refusal', async () => {
  jest.spyOn(geocoder, 'search').mockRejectedValueOnce(new Error('Refused'));
  await openApp();
  await type('Where is the job?', 'Atlanta');
  expect(await screen.findByText("Couldn't find that place — try a city or full address")).toBeTruthy();
  expect(savedNames()).toEqual([]);
  await tap('Retry');
  expect(await screen.findByText('Atlanta, GA')).toBeTruthy();
});
