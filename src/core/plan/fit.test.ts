import { gearOf, venueAt } from '../../../tests/support/advisories';
import { planned, reviewAt } from '../../../tests/support/plan';
import { finish } from '../base/steps';
import { fitAt } from './fit';

test.each([
  ['Los Angeles', 'indoors', 4, '4 with full reach', 'fair'],
  ['Chicago', 'indoors', 0, '', 'poor'],
  ['Moab', 'open', 6, '6 with full reach', 'good'],
])('in %s, %s, as many units fit as a plan tunes', async (place, surroundings, count, detail, tone) => {
  const venue = await venueAt(place, { surroundings });
  const gear = await gearOf('shure-ulx-d-g50:4,shure-ulx-d-h50:2');
  expect(finish(fitAt(venue, gear, false))).toEqual({ text: `${count} of 6 units fit`, detail, tone });
  expect(reviewAt(planned(venue, gear)).tally.tuned).toBe(count);
});

test('units that fit but have too little reach are never called good', async () => {
  const fit = finish(fitAt(await venueAt('Ryman Auditorium'), await gearOf('shure-ulx-d-g50:4'), false));
  expect(fit).toEqual({ text: '4 of 4 units fit', detail: '4 with no reach', tone: 'poor' });
});

test('barred gear counts among the units that do not fit', async () => {
  const [sound, item] = await gearOf('shure-ulx-d-g50:2,shure-ulx-d-h50:3');
  const barred = { ...item, block: { ...item.block, rangesKhz: [[710_000, 780_000]] } };
  expect(finish(fitAt(await venueAt('Moab'), [sound, barred], false))).toEqual({
    text: '2 of 5 units fit',
    detail: '2 with full reach',
    tone: 'fair',
  });
});
