import { gearOf, scanOf, venueAt } from '../../tests/support/advisories';
import { newDevice } from '../../tests/support/devices';
import { planned } from '../../tests/support/plan';
import { takeOutVenue } from './deletion';
import { writeDraft } from './writeDraft';

jest.mock('expo-sqlite', () => ({}));

test('drafts put back what an Undo or a note had left to write, however often, and never over a later note', async () => {
  const [device, venue, [item]] = [
    await newDevice(),
    await venueAt('Marfa'),
    await gearOf('shure-ulx-d-g50'),
  ];
  const { show } = planned(venue, [item]);
  const scan = scanOf({ highKhz: 482_000, stepKhz: 200 });
  const note = { text: 'LED wall', writtenAt: '2027-02-02T09:00:00.000Z' };
  await device.save(venue);
  const drafts = [
    { kind: 'saved', deletes: [await device.run((db) => takeOutVenue(db, venue.id))] },
    { kind: 'gear', item },
    { kind: 'show', show },
    { kind: 'scan', venueId: venue.id, scan },
    { kind: 'note', venueId: venue.id, ...note },
    { kind: 'note', venueId: venue.id, text: 'LED', writtenAt: '2027-02-01T09:00:00.000Z' },
    { kind: 'note', venueId: 'never saved', ...note },
  ];
  for (const draft of JSON.parse(JSON.stringify([...drafts, ...drafts]))) {
    await device.run((db) => writeDraft(db, draft));
  }
  expect(await device.all()).toMatchObject({
    gear: [item],
    shows: [{ id: show.id, stops: [{ frequenciesKhz: show.stops[0].frequenciesKhz }] }],
    venues: [{ id: venue.id, survey: { scans: [scan], note } }],
  });
});
