import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { stationsOf } from '@/core/advisory/advisory';
import { stationFigures, stationTitle } from '@/core/advisory/stationText';
import * as labels from '@/core/map/labels';
import { bundledFiles } from '@generated/bundledFiles';
import { openApp, seedVenue, seedSettings, tap, type, wait } from './support/app';
import { device } from './support/device';

const HIDDEN = { includeHiddenElements: true };
const settle = () => wait(600);
const inside = async (testID) => within(await screen.findByTestId(testID));
const named = ({ advisory }, callsign) => stationsOf(advisory).find((each) => each.callsign === callsign);
const markerNames = () =>
  screen.getAllByLabelText(/^\d+ stations, |, channel \d+/).map(({ props }) => props.accessibilityLabel);
const failing = (folder, how) => (name) =>
  name.startsWith(folder) ? how() : Promise.resolve(bundledFiles[name]());
const refuse = () => Promise.reject(new Error('unreadable'));

async function openMap(place = 'Los Angeles', fields = {}) {
  const venue = await seedVenue(place, { advisory: fields });
  await openApp(`/advisory/${venue.id}/map`);
  return venue;
}

async function openStation(callsign) {
  const venue = await seedVenue('Los Angeles');
  const station = named(venue, callsign);
  await openApp(`/advisory/${venue.id}/station/${encodeURIComponent(station.id)}`);
  return station;
}

describe('the map', () => {
  test('a marker gives the figures of its channel’s row, by the estimate and units in use', async () => {
    await seedSettings({ model: 'terrain', units: 'mi' });
    const venue = await openMap();
    const station = named(venue, 'KSMV-LD');
    await tap(/^KSMV-LD, channel 23/);
    const card = await inside('marker-card');
    expect(card.getByText('TV 23 · 524–530 MHz')).toBeTruthy();
    expect(card.getByText(stationFigures(station, 'terrain', 'mi'))).toBeTruthy();
    expect(screen.getByText(/Estimate: Terrain$/)).toBeTruthy();
    expect(screen.getAllByText('50 mi', HIDDEN)[0]).toBeTruthy();
    expect(screen.getByText('Public safety 14, 15, 16, 20', HIDDEN)).toBeTruthy();
  });

  test('a cluster zooms in until it is one site, whose stations can each be picked', async () => {
    await openMap();
    await screen.findByTestId('map');
    for (let taps = 0; taps < 5 && !screen.queryByTestId('site-list'); taps++) {
      await tap(/^2\d stations, around/);
      await settle();
    }
    for (const callsign of ['KTLA', 'KNBC']) {
      fireEvent.press((await inside('site-list')).getByText(callsign));
      expect((await inside('marker-card')).getByText(callsign)).toBeTruthy();
      await tap(/^\d+ more here$/);
    }
  });

  test('a pan and a pinch change what is in view, and Recentre brings it back', async () => {
    await openMap();
    await screen.findByTestId('map');
    const atHome = markerNames();
    const moves = {
      'map-pan': [0, 0, 400, 400].map((translationX) => ({ translationX })),
      'map-pinch': [1, 1, 4, 4].map((scale) => ({ scale, focalX: 375, focalY: 660 })),
    };
    for (const [gesture, events] of Object.entries(moves)) {
      act(() => fireGestureHandler(getByGestureTestId(gesture), events));
      await settle();
      expect(markerNames()).not.toEqual(atHome);
      await tap('Recentre');
      await settle();
      expect(markerNames()).toEqual(atHome);
    }
  });

  test('the channel filter holds for the map and the list', async () => {
    const venue = await openMap();
    await tap('All channels');
    await tap(/^TV 35,/, 'radio');
    const onChannel = stationsOf(venue.advisory).filter(({ channel }) => channel === 35);
    const counts = markerNames().map((name) => Number(/^(\d+) stations/.exec(name)?.[1] ?? 1));
    expect(counts.reduce((a, b) => a + b)).toBe(onChannel.length);
    await tap('Show list');
    const list = await inside('transmitter-list');
    expect(list.getAllByRole('button')).toHaveLength(onChannel.length);
    expect(list.queryByText(/Public safety/)).toBeNull();
  });

  test('a call sign leads to its marker and its details, in miles, and one Back leaves them both', async () => {
    await seedSettings({ units: 'mi' });
    const venue = await seedVenue('Los Angeles');
    await openApp(`/advisory/${venue.id}`);
    await tap('Map');
    await tap('All channels');
    await tap(/^TV 23,/, 'radio');
    await type('Find a call sign', 'wnbc');
    expect(await screen.findByText('No such call sign near here')).toBeTruthy();
    await type('Find a call sign', 'ktla-tv');
    fireEvent.press((await inside('transmitter-list')).getByText('KTLA'));
    for (let round = 0; round < 2; round++) {
      expect((await inside('marker-card')).getByText('KTLA')).toBeTruthy();
      await tap('Path and details');
      expect(await screen.findByText(/^est\. \d+ ft$/)).toBeTruthy();
      expect(screen.queryAllByText(/\d k?m\b/)).toHaveLength(0);
      await tap('Show on map');
    }
    await screen.findByTestId('marker-card');
    await tap('Back');
    expect(await screen.findByText('My gear only')).toBeTruthy();
    expect(screen.queryByText('Transmitter Map', HIDDEN)).toBeNull();
  });

  test('a link to a station that is not there opens the plain map', async () => {
    const venue = await seedVenue('Boise');
    await openApp(`/advisory/${venue.id}/map?station=nobody`);
    await screen.findByTestId('map');
    expect(screen.queryByTestId('marker-card')).toBeNull();
  });
});

describe('the list', () => {
  async function expectFallbackThenRetry(venue, mend) {
    expect(await screen.findByText('Map unavailable')).toBeTruthy();
    const [nearest] = stationsOf(venue.advisory);
    const list = await inside('transmitter-list');
    expect(list.getAllByText(stationTitle(nearest))[0]).toBeTruthy();
    expect(list.getAllByText(stationFigures(nearest, 'worstCase', 'km'))[0]).toBeTruthy();
    mend();
    await tap('Retry');
    expect(await screen.findByTestId('map')).toBeTruthy();
  }

  test('stands in when the outlines cannot be read', async () => {
    const venue = await seedVenue('Boise');
    device.data = failing('outlines/', refuse);
    await openApp(`/advisory/${venue.id}/map`);
    await expectFallbackThenRetry(venue, () => (device.data = undefined));
  });

  test('stands in after 10 s without a map, and not before', async () => {
    const venue = await seedVenue('Boise');
    device.data = failing('outlines/', () => new Promise(() => {}));
    await openApp(`/advisory/${venue.id}/map`);
    await screen.findByText('Drawing the map…');
    await wait(9500);
    expect(screen.queryByText('Map unavailable')).toBeNull();
    await wait(600);
    expect(screen.getByText('Map unavailable')).toBeTruthy();
    await expectFallbackThenRetry(venue, () => (device.data = undefined));
  });

  test('stands in when drawing crashes', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const broken = jest.spyOn(labels, 'placeLabels').mockImplementation(() => {
      throw new Error('broken');
    });
    await expectFallbackThenRetry(await openMap('Boise'), () => broken.mockRestore());
  });

  test('opens first when offline, with public safety, and the map one tap away', async () => {
    device.online = false;
    await openMap();
    expect(
      (await inside('transmitter-list')).getByText('Public safety: Los Angeles County, CA'),
    ).toBeTruthy();
    expect(screen.queryByTestId('map')).toBeNull();
    await tap('Show map');
    expect(await screen.findByTestId('map')).toBeTruthy();
  });

  test('mounts only a few of several hundred stations', async () => {
    const venue = await openMap('Richfield, UT');
    await tap('Show list');
    expect(stationsOf(venue.advisory).length).toBeGreaterThan(200);
    expect((await inside('transmitter-list')).getAllByRole('button').length).toBeLessThan(60);
  });

  test('says so when there is nothing in range', async () => {
    await openMap('Boise', { transmitters: [] });
    await screen.findByTestId('map');
    await tap('Show list');
    expect(await screen.findByText('No transmitters listed')).toBeTruthy();
  });
});

describe('a station', () => {
  test('shows its estimates, path and contour, and opens the map on itself, offline too', async () => {
    device.online = false;
    const { levelsDbm } = await openStation('KTLA');
    expect(await screen.findByLabelText(/The sight line is clear/)).toBeTruthy();
    for (const [estimate, level] of Object.entries(levelsDbm)) {
      expect(screen.getByTestId(`estimate-${estimate}`)).toHaveTextContent(
        RegExp(`−${-Math.round(level)} dBm`),
      );
    }
    expect(screen.getByText('Probably inside its service area')).toBeTruthy();
    await tap('Show on map');
    expect((await inside('marker-card')).getByText('KTLA')).toBeTruthy();
    expect(screen.getByTestId('contour', HIDDEN)).toBeTruthy();
    await tap(/Show service area/, 'switch');
    expect(screen.queryByTestId('contour', HIDDEN)).toBeNull();
  });

  test('on VHF says that the contour rule is unchecked', async () => {
    await openStation('KTTV');
    expect(await screen.findByText('Contour unchecked on VHF')).toBeTruthy();
  });

  test('that the advisory lacks is named as missing', async () => {
    const venue = await seedVenue('Boise');
    await openApp(`/advisory/${venue.id}/station/nobody`);
    expect(await screen.findByText('This advisory has no such station')).toBeTruthy();
  });
});
