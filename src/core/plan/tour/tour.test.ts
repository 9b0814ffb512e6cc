import fc from 'fast-check';
import Papa from 'papaparse';
import { gearOf, marked, NOW, surveyed, venueAt } from '../../../../tests/support/advisories';
import { realData } from '../../../../tests/support/data';
import { after, expectSound, linesAt, otherOn, reviewAt, sparesAt } from '../../../../tests/support/plan';
import { finish } from '../../base/steps';
import { showCsv } from '../../exchange/handoff/showCsv';
import { loadCatalogue } from '../../gear/catalogue';
import { withStar } from '../../gear/units';
import { REACHES } from '../../outlook/reach';
import { planOptions } from '../options';
import { planStop, repairStop } from '../planStop';
import { arrivalFaults } from '../review/arrival';
import { reviewOf } from '../review/review';
import { newShow, newStop, placeOfStop, setDialled, setLocked } from '../shows';
import { withStop } from '../today';
import { costOfOneSet, retunedAt, retunesIn, summaryOf, whatToRent } from './overview';
import { planTour } from './planTour';
import { addStops, moveStop, redateStop, removeStop, withInside } from './stops';

const DAY = NOW.slice(0, 10);
const LAVS = 'lectrosonics-wideband-hybrid-a1';
const BAG = `${LAVS}:8,lectrosonics-single-block-block-21:2,lectrosonics-wideband-hybrid-b1-us:2,sennheiser-ew-iem-g4-a:2`;
const ATLANTA = ['Atlanta, GA', 'Marietta, GA', 'Decatur, GA', 'Fayetteville, GA', 'Covington, GA'];
const BOISE = ['Boise, ID', 'Nampa, ID', 'Meridian, ID', 'Caldwell, ID', 'Eagle, ID'];
const TOWNS = [...ATLANTA, ...BOISE, 'Los Angeles', 'Moab'];
const venues = {};

beforeAll(async () => {
  for (const town of TOWNS) venues[town] = await venueAt(town);
});

const stopIn = (town, date = null) => newStop(town, placeOfStop(venues[town]), date);
function tourOf(towns, gear, inside = false) {
  const show = newShow({ id: 'tour', createdAt: NOW, gear, stops: towns.map((town) => stopIn(town)) });
  return { show: withInside(show, inside), today: { venues: Object.values(venues), gear, licensed: false } };
}
const plan = ({ show, today }, day = DAY) => ({ today, show: finish(planTour(show, today, day)) });
const review = ({ show, today }) => reviewOf(show, today);
const frequencies = ({ show }) => show.stops.map(({ frequenciesKhz }) => frequenciesKhz);
const alone = ({ show, today }, stop) =>
  after({ show: { ...show, stops: [stop] }, today, stopId: stop.id }, planStop);

/** Figures of which less is better. */
function shortcomings(at) {
  const { tally } = reviewAt(at);
  const worstOf = (lines) => Math.max(-1, ...lines.map(({ tuning }) => REACHES.indexOf(tuning?.reach)));
  const stars = linesAt(at).filter(({ starred, tuning }) => starred && tuning);
  return {
    leftOut: -tally.tuned,
    inside: tally.inside,
    worstReach: worstOf(linesAt(at)),
    starsLeftOut: -stars.length,
    starsReach: worstOf(stars),
    starsWithoutSpare: -sparesAt(at).filter(({ starred }) => starred).length,
  };
}
const keepsRolesApart = (at) => reviewAt(at).notes.every((note) => !note.includes('MHz of a mic'));

test('on any tour, each stop is sound, keeps its locks, and is no worse off than it would be alone', async () => {
  const kit = await gearOf(`${BAG},shure-ulx-d-g50,shure-psm1000-g10,shure-blx-h10`);
  const jobs = fc.record({
    towns: fc.shuffledSubarray(TOWNS, { minLength: 2, maxLength: 4 }),
    items: fc.shuffledSubarray(kit, { minLength: 1, maxLength: 3 }),
    quantity: fc.integer({ min: 1, max: 5 }),
    inside: fc.boolean(),
    starred: fc.boolean(),
    crewKhz: fc.array(fc.integer({ min: 470_000, max: 608_000 }), { maxLength: 3 }),
  });
  let [fewest, apart] = [0, 0];
  const property = fc.property(jobs, ({ towns, items, quantity, inside, starred, crewKhz }) => {
    const gear = items.map((item) => withStar({ ...item, quantity }, quantity, starred));
    const start = tourOf(towns, gear, inside);
    const [lock, bad] = Object.entries(alone(start, start.show.stops[1]).show.stops[0].frequenciesKhz);
    const locks = Object.fromEntries(lock ? [lock] : []);
    start.show = withStop({ ...start, stopId: towns[0] }, { others: crewKhz.map((khz) => otherOn(khz)) });
    start.show = withStop(
      { ...start, stopId: towns[1] },
      {
        frequenciesKhz: locks,
        lockedIds: Object.keys(locks),
        badKhz: bad && Math.abs(bad[1] - lock[1]) > 600 ? [bad[1]] : [],
      },
    );
    const [tour, oneSet] = [false, true].map((each) =>
      plan({ ...start, show: { ...start.show, oneSet: each } }),
    );
    const days = start.show.stops.map((stop) => alone(start, stop));
    for (const day of days) {
      const [own, here] = [day, { ...tour, stopId: day.stopId }].map(shortcomings);
      expect(Object.keys(own).filter((figure) => here[figure] > own[figure])).toEqual([]);
      if (days.every(keepsRolesApart)) expect(keepsRolesApart({ ...tour, stopId: day.stopId })).toBe(true);
      for (const each of [tour, oneSet]) expectSound({ ...each, stopId: day.stopId });
    }
    for (const each of [tour, oneSet]) expect(frequencies(each)[1]).toMatchObject(locks);
    expect(
      review(oneSet)
        .stops.flatMap(retunedAt)
        .filter(({ id }) => !locks[id]),
    ).toEqual([]);
    fewest += retunesIn(review(tour));
    apart += retunesIn(
      review({ ...start, show: { ...start.show, stops: days.map(({ show }) => show.stops[0]) } }),
    );
  });
  fc.assert(property, { seed: 14, numRuns: 15, endOnFailure: true });
  expect(fewest).toBeLessThan(0.8 * apart);
});

test.each([
  ['Atlanta', ATLANTA, false],
  ['Atlanta', ATLANTA, true],
  ['Boise', BOISE, true],
])(
  'five towns around %s take under half the retunes of planning each day alone',
  async (_, towns, inside) => {
    const start = tourOf(towns, await gearOf(BAG), inside);
    const stops = start.show.stops.map((stop) => alone(start, stop).show.stops[0]);
    const apart = retunesIn(review({ ...start, show: { ...start.show, stops } }));
    expect(retunesIn(review(plan(start)))).toBeLessThan(apart / 2);
  },
);

test('a rack that overflows a city sits the same units out at each stop, and retunes none', async () => {
  const towns = ['Los Angeles', 'Pasadena, CA', 'Santa Monica, CA'];
  for (const town of towns) venues[town] ??= await venueAt(town);
  const rack = 'shure-axient-digital-g57:16,shure-ulx-d-g50:8,shure-psm1000-g10:6,shure-psm1000-j8a:6';
  const start = tourOf(towns, await gearOf(rack));
  const tour = plan({ ...start, show: { ...start.show, seed: 3 } });
  const [first, ...rest] = frequencies(tour);
  // Units are short of reach there, but a repair would change nothing.
  expect(review(tour).stops.map(arrivalFaults)).toEqual([null, null, null]);
  expect(Object.keys(first).length).toBeGreaterThan(20);
  expect(rest).toEqual([first, first]);
});

test('IEMs are not put among the mics to save a retune or two', async () => {
  const towns = ['Boston, MA', 'Brooklyn, NY', 'Washington, DC', 'Atlanta, GA'];
  for (const town of towns) venues[town] ??= await venueAt(town);
  const start = tourOf(towns, await gearOf('shure-ulx-d-g50:8,shure-psm1000-g10:6'), true);
  const tour = plan(start);
  const apartAlone = start.show.stops.map((stop) => keepsRolesApart(alone(start, stop)));
  expect(apartAlone).toContain(false);
  expect(towns.filter((stopId, index) => apartAlone[index] && !keepsRolesApart({ ...tour, stopId }))).toEqual(
    [],
  );
});

test('the plan is the same whichever stop the show began with', async () => {
  const start = tourOf(BOISE, await gearOf(`${LAVS}:6`));
  const stops = BOISE.map((town, index) => stopIn(town, `2027-03-0${index + 1}`));
  const grownFrom = (first) => {
    const { show } = alone(start, first);
    return frequencies(
      plan({
        ...start,
        show: addStops(
          show,
          stops.filter((stop) => stop !== first),
        ),
      }),
    );
  };
  expect(grownFrom(stops[3])).toEqual(grownFrom(stops[0]));
  expect(grownFrom(stops[4])).toEqual(frequencies(plan(start)));
});

test('a planned tour stands when it grows, and so do the stops that are played or being dialled in', async () => {
  const start = tourOf(BOISE.slice(0, 3), await gearOf(`${LAVS}:6`));
  const tour = plan(start);
  const grown = plan({ ...tour, show: addStops(tour.show, [stopIn('Los Angeles')]) });
  expect(retunesIn(review(grown))).toBeLessThanOrEqual(retunesIn(review(tour)) + 6);
  expect(plan(grown).show).toEqual(grown.show);

  const [own] = alone(start, start.show.stops[0]).show.stops;
  expect(own.frequenciesKhz).not.toEqual(frequencies(tour)[0]);
  const at = { ...start, stopId: own.id, show: withStop({ ...start, stopId: own.id }, own) };
  const dialled = after(at, setDialled, linesAt(at)[0].id, true);
  const played = { ...at, show: redateStop(at.show, own.id, '2027-01-02') };
  for (const each of [dialled, played]) expect(frequencies(plan(each))[0]).toEqual(own.frequenciesKhz);
});

test('units stay on what they arrive on, and a lock later on is tuned from the start', async () => {
  const start = tourOf(['Moab', 'Los Angeles'], await gearOf(`${LAVS}:3`));
  start.show.units[0].arrivesKhz = 489_125;
  const at = { ...start, stopId: 'Los Angeles' };
  const { id } = linesAt(at)[2];
  const tour = plan(
    after({ ...at, show: withStop(at, { frequenciesKhz: { [id]: 490_575 } }) }, setLocked, id, true),
  );
  expect(retunesIn(review(tour))).toBe(0);
  expect(Object.values(frequencies(tour)[0])).toEqual(expect.arrayContaining([489_125, 490_575]));
});

test('a mark at one stop repairs that stop alone', async () => {
  const tour = plan(tourOf(BOISE, await gearOf(`${LAVS}:4`)));
  const [{ tuning }] = linesAt({ ...tour, stopId: BOISE[2] });
  const busy = surveyed(venues[BOISE[2]], { marks: marked('busy', tuning.channel) });
  const at = { ...tour, stopId: BOISE[2], today: { ...tour.today, venues: [busy, ...tour.today.venues] } };
  expect(summaryOf(review(at)).detail).toMatch(/^Units are not safe at 1 stop/);
  const repaired = after(at, repairStop);
  expectSound(repaired);
  expect(repaired.show.stops.filter((stop) => !tour.show.stops.includes(stop)).map(({ id }) => id)).toEqual([
    BOISE[2],
  ]);
});

test('one set says what it costs, and a hard stop what to rent, which retunes nothing', async () => {
  const start = tourOf(['Los Angeles', 'Atlanta, GA', 'Moab'], await gearOf(`${LAVS}:4`));
  const oneSet = plan({ ...start, show: { ...start.show, oneSet: true } });
  expect(costOfOneSet(review(plan(start)), review(oneSet))).toMatch(
    /^One set saves \d retunes, but leaves out 4 more units at 3 stops\.$/,
  );

  const hops = plan(
    tourOf(['Moab', 'Los Angeles', 'Moab'], await gearOf('lectrosonics-wideband-hybrid-b1-us:2')),
  );
  const [at, catalogue] = [{ ...hops, stopId: 'Los Angeles' }, await loadCatalogue(realData)];
  at.show.stops[2] = { ...at.show.stops[2], id: 'Moab again' };
  expect(finish(whatToRent(at, catalogue))).toBe('Rent and swap 2 B1 US for A1: 2 of 2 allowed.');
  const hemmedIn = plan(tourOf(['Marietta, GA'], await gearOf('shure-ulx-d-g50:2')));
  expect(finish(whatToRent({ ...hemmedIn, stopId: 'Marietta, GA' }, catalogue))).toMatch(/at low power\.$/);
  const { show } = finish(planOptions(at, catalogue)).find(({ kind }) => kind === 'otherBand');
  expect(summaryOf(review(plan({ ...at, show })))).toEqual({
    sentence: '3 stops, no retunes',
    detail: 'Every unit has an allowed frequency at every stop.',
  });
});

test('dated stops keep the order of their dates, and the others can be moved', () => {
  const [a, b, c] = BOISE;
  const order = (show) => show.stops.map(({ id }) => id);
  const show = addStops(tourOf([a], []).show, [stopIn(b, '2027-03-09'), stopIn(c, '2027-03-02')]);
  expect(order(show)).toEqual([a, c, b]);
  expect(order(redateStop(show, a, '2027-03-05'))).toEqual([c, a, b]);
  expect(order(moveStop(show, a, 1))).toEqual([c, a, b]);
  expect([moveStop(show, c, 1), moveStop(show, a, -1)]).toEqual([null, null]);
  const listed = addStops(tourOf([a], []).show, [stopIn(b), { ...stopIn(a, '2027-03-05'), id: 'again' }]);
  expect(listed.stops).toMatchObject([{ id: b }, { id: a, date: '2027-03-05' }]);
  expect(() => [a, b, c].reduce(removeStop, show)).toThrow('A show needs a stop');
  expect(() => addStops(show, Array(98).fill(stopIn(a)))).toThrow('That makes 101 stops');
});

test('the CSV has units by stops, each retune and the revision, and runs no formula', async () => {
  const [item] = await gearOf(`${LAVS}:2`);
  const tour = plan(tourOf(['Los Angeles', 'Atlanta, GA'], [{ ...item, nickname: '=Zoë' }]));
  const rows = Papa.parse(showCsv(review(tour)), { delimiter: ',', skipEmptyLines: true }).data;
  const megahertz = frequencies(tour).map((each) => (each[`${item.id}:1`] / 1000).toFixed(3));
  expect(rows[0]).toEqual(['Unit', 'Los Angeles, CA', 'Notes', 'Atlanta, GA', 'Notes']);
  expect(rows[2]).toEqual([
    "'=Zoë 1",
    megahertz[0],
    expect.any(String),
    megahertz[1],
    expect.stringMatching(/^Retune/),
  ]);
  expect(rows.at(-1)[1]).toMatch(/^Rev 1, /);
});
