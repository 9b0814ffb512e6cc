import { NOW, venueAt, view } from '../../../tests/support/advisories';
import { linesAt, planned } from '../../../tests/support/plan';
import { bagKit, drawn, faultsOf, kit, lineFor, NAMES, withStops } from '../../../tests/support/sheets';
import { formatFrequency } from '../base/format';
import { finish } from '../base/steps';
import { cardOf, partOfHouse } from '../plan/festival/parts';
import { reviewOf } from '../plan/review/review';
import { newStop } from '../plan/shows';
import { layOutPlanList } from './layOutPlanList';
import { layOutShow } from './layOutShow';

const showOf = ({ show, today }, advice = {}) =>
  layOutShow({
    review: reviewOf(show, today),
    outlookAt: (venue) => view(venue, {}, today.gear),
    advice,
    paper: 'letter',
    now: new Date(NOW),
  });

const venues = {};
let bag;

beforeAll(async () => {
  for (const query of ['Los Angeles', 'Moab']) venues[query] = await venueAt(query);
  bag = await bagKit();
});

test('a zone’s card goes under its name and has its units alone', () => {
  const at = planned(venues.Moab, bag);
  const units = at.show.units.map((unit) => (unit.gearId === bag[1].id ? { ...unit, zone: 'Tent' } : unit));
  const show = { ...at.show, units, zones: ['Main', 'Tent'] };
  const pages = layOutPlanList(cardOf({ ...at, show }, partOfHouse(show, 'Tent')), 'letter');
  expect(pages.map(({ title }) => title)).toEqual(['Tent · Moab, UT: wireless mic frequency list']);
  expect(drawn(...pages)).toMatch(/Moab, UT.*Boom 2 \d{3}\.\d{3}/);
  expect(drawn(...pages)).not.toContain('Lav');
});

test('a show lists every stop, marks each retune in its grid, and has a sheet for each venue', () => {
  const [at, there] = [planned(venues.Moab, bag), planned(venues['Los Angeles'], bag)];
  const stops = [
    newStop('abroad', { venueId: null, label: 'Toronto', country: 'CA' }),
    newStop('lost', { venueId: null, label: 'Nowhere', country: null }),
    { ...there.show.stops[0], id: 'hard', date: '2027-03-04' },
  ];
  const tour = withStops(at, stops, there.today.venues);
  const [overview, ...sheets] = finish(showOf(tour, { hard: 'Rent 2 Lectro A1.' }));
  expect(sheets.map(({ title }) => title.split(':')[0])).toEqual(['Moab, UT', 'Los Angeles, CA']);
  expect(lineFor('Stop: 2', overview)).toContain('Toronto · Plan: Outside the US');
  expect(lineFor('Stop: 3', overview)).toContain('Nowhere · Plan: Place not found');
  expect(lineFor('Stop: 4', overview)).toMatch(/4 Mar 2027.*2 need a choice Rent 2 Lectro A1.*etune \d/);
  expect(lineFor('Unit: Boom 1', overview)).toMatch(/Los Angeles, CA: none$/);
  const moved = linesAt({ ...tour, stopId: 'hard' }).filter(({ fromKhz }) => fromKhz);
  expect(overview.transcript.filter((line) => /^Unit: .*, retune/.test(line))).toHaveLength(moved.length);
  for (const { name, fromKhz, tuning } of moved) {
    const [from, to] = [fromKhz, tuning.frequencyKhz].map(formatFrequency);
    expect(lineFor(`Unit: ${name}`, overview)).toMatch(RegExp(`Moab, UT: ${from}.*CA: ${to}, retune`));
    expect(lineFor(`Unit: ${name}`, sheets[1])).toContain(`From: ${from} · MHz: ${to}`);
  }
});

test('a long show’s grid is split both ways and loses no cell, with a pause for each page', async () => {
  const at = planned({ ...venues.Moab, name: 'W'.repeat(120) }, await kit('shure-ulx-d-h50:60', NAMES[5]));
  const steps = showOf(
    withStops(
      at,
      Array.from({ length: 10 }, (_, index) => ({ id: `stop-${index}` })),
    ),
  );
  const shares = [];
  let step = steps.next();
  for (; !step.done; step = steps.next()) shares.push(step.value);
  const overview = step.value.filter(({ title }) => title.endsWith('show plan'));
  expect(drawn(...overview).match(/\d{3}\.\d{3}/g)).toHaveLength(60 * 11);
  expect(overview.flatMap(faultsOf)).toEqual([]);
  expect(overview.length).toBeGreaterThan(3);
  expect(shares.length).toBeGreaterThanOrEqual(overview.length + 11);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeCloseTo(1);
});
