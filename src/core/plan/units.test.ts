import { gearOf, marked, NOW, surveyed, venueAt } from '../../../tests/support/advisories';
import {
  after,
  expectSound,
  later,
  linesAt,
  planned,
  retuned,
  reviewAt,
  sparesAt,
} from '../../../tests/support/plan';
import { finish } from '../base/steps';
import { withStar, withUnitName } from '../gear/units';
import { describeMoves, drawbackOf, movesBetween } from './moves';
import { planStop, repairStop } from './planStop';
import { changeRoster, namesOnlyIn, rosterOf, withCount } from './roster';
import { newStop, placeOfStop, revised, setDialled, setLocked, withTicksOf } from './shows';
import { serveStar } from './star';
import { withStop } from './today';

let boise, burbank, moab;
beforeAll(async () => {
  [boise, burbank, moab] = await Promise.all(['Boise', 'Burbank', 'Moab'].map((city) => venueAt(city)));
});

const lavs = async (count) =>
  (await gearOf(`lectrosonics-wideband-hybrid-a1:${count}`)).map((item) => ({ ...item, nickname: 'Lav' }));

function starring(before, { id, unit }) {
  const at = later(before, { gear: [withStar(before.today.gear[0], unit.number, true)] });
  const { show, offer } = finish(serveStar(at, id));
  return { staying: { ...at, show }, offer, served: offer && { ...at, show: offer.show } };
}

describe('a new star', () => {
  test('that has the best reach gets its own spare, and nobody is asked to retune', async () => {
    const at = planned(moab, await lavs(4));
    const { staying, offer } = starring(at, linesAt(at)[2]);
    expect([offer, retuned(at, staying)]).toEqual([null, []]);
    expect(sparesAt(staying).map(({ name }) => name)).toContain('Lav 3 spare 2');
  });

  test('is offered the best reach for two moves at most, and told who pays, unless it is locked', async () => {
    const at = planned(boise, await lavs(8));
    const worst = linesAt(at).reduce((a, b) => (b.tuning.reachShare < a.tuning.reachShare ? b : a));
    const { staying, offer, served } = starring(at, worst);
    expect(retuned(at, staying)).toEqual([]);
    expect(offer.gain).toBe(`${worst.name} would get full reach.`);
    expect(offer.moves.map(({ name }) => name)).toEqual([worst.name, expect.any(String)]);
    expect(offer.drawback).toMatch(new RegExp(`^${offer.moves[1].name} would have .*, not full reach`));
    expectSound(served);
    expect(starring(after(at, setLocked, worst.id, true), worst).offer).toBeNull();
  });

  test('that was left out is offered a frequency', async () => {
    const at = planned(burbank, await lavs(18));
    const { offer, served } = starring(at, linesAt(at)[17]);
    expect(offer.gain).toMatch(/^Lav 18 would get a frequency/);
    expect(reviewAt(served).tally.tuned).toBeGreaterThanOrEqual(reviewAt(at).tally.tuned);
    expectSound(served);
  });
});

test('a lower count drops plain units first, and new units are placed at every stop without moving anyone', async () => {
  const item = withUnitName((await lavs(5))[0], 5, 'Ana');
  const first = planned(moab, [item]);
  const second = {
    show: { ...first.show, stops: [...first.show.stops, newStop('next', placeOfStop(boise))] },
    today: { ...first.today, venues: [moab, boise] },
    stopId: 'next',
  };
  const at = after(after(second, planStop), setLocked, linesAt(first)[3].id, true);
  const fewer = [withCount(at.show, rosterOf(at)[0], 3)];
  expect(namesOnlyIn(rosterOf(at), fewer)).toEqual(['Lav 2', 'Lav 3']);
  expect(linesAt(after(at, changeRoster, fewer)).map(({ name }) => name)).toEqual(['Lav 1', 'Lav 4', 'Ana']);

  const bought = later(at, { gear: [{ ...item, quantity: 6 }] });
  const more = after(bought, changeRoster, [withCount(at.show, rosterOf(bought)[0], 6)]);
  for (const stopId of ['stop', 'next']) {
    expect(describeMoves(movesBetween({ ...bought, stopId }, more.show))).toBe('Placed Lav 6.');
    expectSound({ ...more, stopId });
  }
});

test('a repair that costs reach says so', async () => {
  const at = later(planned(boise, await lavs(2)), { venue: surveyed(boise, { marks: marked('busy', 17) }) });
  const moves = movesBetween(at, after(at, repairStop).show);
  expect(describeMoves(moves)).toBe('Retune Lav 1 and Lav 2.');
  expect(drawbackOf(at, moves)).toBe('Lav 1 and Lav 2 would have no reach.');
});

test('a tick outlives an Undo, and a search that changed only its seed is no revision', async () => {
  const at = planned(moab, await lavs(2));
  const [{ id }] = linesAt(at);
  const latest = after(after(at, setLocked, id, true), setDialled, id, true);
  expect(linesAt({ ...at, show: withTicksOf(latest.show, at.show) })[0]).toMatchObject({
    locked: false,
    dialled: true,
  });
  const frequenciesKhz = Object.fromEntries(Object.entries(at.show.stops[0].frequenciesKhz).reverse());
  expect(revised(at.show, { ...withStop(at, { frequenciesKhz }), seed: 2 }, NOW)).toMatchObject({
    revision: 1,
    seed: 2,
  });
});
