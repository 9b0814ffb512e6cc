import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { stationsOf } from '@/core/advisory/advisory';
import { showAt } from '../support/shows';
import { openApp, seedGear, seedShow, seedVenue, tap } from './support/app';

test('every screen that the acceptance tests pass by opens on saved work', async () => {
  const venue = await seedVenue('Moab');
  const item = await seedGear('shure-ulx-d-g50', { nickname: 'Lav', quantity: 2 });
  const show = showAt([venue], [item]);
  await seedShow(show);
  const at = `/advisory/${venue.id}`;
  for (const [url, words] of [
    ['/notes', /channel 37/i],
    ['/note/duplex-gap', /657/],
    ['/nowhere', /nothing at this address/],
    ['/show/new', 'Find the stops'],
    [`/show/${show.id}`, 'Add stops'],
    [`/compare?ids=${venue.id},${(await seedVenue('Marfa')).id}`, /units fit/],
    [`${at}/bands`, 'Maker: Shure'],
    [`${at}/make-room`, /oldest first/],
    [`${at}/site`, 'Channel marks'],
    [`${at}/station/${encodeURIComponent(stationsOf(venue.advisory)[0].id)}`, 'Show on map'],
    [`${at}/tune`, 'Tune 1 of 2'],
    [`${at}/plan`, '2 of 2 tuned'],
  ]) {
    await openApp(url);
    expect(await screen.findAllByText(words)).not.toEqual([]);
  }
  await tap(/^Lav 1,/);
  await tap('Cutting out?');
  await screen.findByRole('heading', { name: /cutting out/i });
  expect(screen).toHavePathname(`${at}/cutting-out`);
});

test('About says that only an iPhone’s own backup holds a copy', async () => {
  await openApp('/about');
  const { children } = (await screen.findByText(/^There is no account/)).props;
  expect(/iCloud/.test(children)).toBe(Platform.OS === 'ios');
});
