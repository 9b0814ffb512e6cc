import { gearOf, marked, surveyed, venueAt, view } from '../../../tests/support/advisories';
import { commonGround } from './commonGround';

test('a shared channel is allowed and free at each venue, tuned by the gear, and as good as at its worst', async () => {
  const [moab, chicago] = [await venueAt('Moab'), await venueAt('Chicago')];
  const street = await venueAt('Los Angeles', { surroundings: 'street' });
  const at = (venues, gear = []) => commonGround(venues.map((venue) => view(venue, {}, gear)));
  expect(at([moab, street])).toBe('Best at both: TV 17 and 19, half reach at worst');
  expect(at([surveyed(moab, { marks: marked('busy', 17) }), street])).toMatch(/: TV 19, /);
  expect(at([moab, street], await gearOf('shure-ulx-d-h50'))).toBe('No one TV channel suits both');
  expect(at([moab, street, chicago])).toBe('No one TV channel suits all 3');
});
