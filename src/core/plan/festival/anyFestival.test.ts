// Any run of edits, against a check that knows nothing of slots: it looks at who is on air, minute by minute.
import fc from 'fast-check';
import { gearOf } from '../../../../tests/support/advisories';
import { bruteForceConflicts } from '../../../../tests/support/coordination';
import { guest, venueWith, withGuest } from '../../../../tests/support/festival';
import { after, linesAt, otherOn, planned, reviewAt } from '../../../../tests/support/plan';
import { finish } from '../../base/steps';
import { DEFAULT_PROFILES } from '../../solver/defaultProfiles';
import { markBad } from '../markBad';
import { addOthers } from '../others';
import { repairStop } from '../planStop';
import { showSchema } from '../show';
import { withStop } from '../today';
import { checkFrequency, setFrequency } from '../typedFrequency';
import { removeAct, saveAct, setChangeover } from './acts';
import { answerFor } from './answer';
import { kitsOf } from './kits';
import { cardOf, partOfAct, postsOf } from './parts';
import { moveTo } from './posts';
import { describeSet, readSet } from './setTimes';
import { addZone, removeZone, setApart } from './zones';

let start, kits;
beforeAll(async () => {
  const specs = ['shure-ulx-d-g50:3', 'shure-ulx-d-g50:2,shure-psm1000-g10:2', 'shure-psm1000-g10:3'];
  kits = await Promise.all(specs.map(gearOf));
  const at = planned(await venueWith([15, 17]), kits[1]);
  start = { ...at, show: addZone(addZone(at.show, 'Tent'), 'Club') };
});

const unitsAt = (at, kinds = ['lines']) =>
  reviewAt(at).groups.flatMap(({ zone, actId, profile, item, ...group }) =>
    kinds
      .flatMap((kind) => group[kind])
      .flatMap(({ id, tuning }) => (tuning ? { ...tuning, id, zone, actId, profile, kind: item.kind } : [])),
  );

/** Every set of carriers that is ever on air at once. */
function momentsOf({ acts, changeoverMinutes }, carriers) {
  const isOn = (minute, set) =>
    !set || (minute >= set.fromMinute - changeoverMinutes && minute < set.toMinute);
  const casts = Array.from({ length: 500 }, (_, minute) =>
    acts.filter(({ set }) => isOn(1200 + minute, set)).map(({ id }) => id),
  );
  return [...new Map(casts.map((ids) => [ids.join(), ids])).values()].map((ids) =>
    carriers.filter(({ actId }) => actId === null || ids.includes(actId)),
  );
}

function clashingIds({ show }, units) {
  const others = show.stops[0].others.map((other) => ({ ...other, profile: DEFAULT_PROFILES.analogueMic }));
  const ids = momentsOf(show, [...units, ...others]).flatMap((onAir) =>
    bruteForceConflicts(onAir, show.apart).flatMap(({ victim, sources }) =>
      [victim, ...sources].flatMap((index) => onAir[index].id ?? []),
    ),
  );
  return [...new Set(ids)].sort();
}

const khzOf = (at) => at.show.stops[0].frequenciesKhz;
const pick = (list, index) => list[index % list.length];
const anyKhz = fc.tuple(fc.constantFrom(476_500, 488_500), fc.nat(25)).map(([low, step]) => low + step * 200);
const anySet = fc.option(
  fc
    .tuple(fc.nat(20), fc.integer({ min: 2, max: 7 }))
    .map(([from, length]) => ({ fromMinute: 1320 + from * 10, toMinute: 1320 + (from + length) * 10 })),
);

function unmoved(at, show) {
  expect(khzOf(at)).toMatchObject(khzOf({ show }));
  return show;
}

const EDITS = {
  arrive(at, { a, b, set, khz }, turn) {
    const arrival = guest(`Act ${turn}`, pick(kits, a), {
      zone: pick(at.show.zones, b),
      set,
      arrivesKhz: khz,
    });
    const next = withGuest(at, arrival);
    const units = unitsAt(next);
    expect(khzOf(next)).toMatchObject(khzOf(at));
    expect(clashingIds(next, units)).toEqual(clashingIds(at, unitsAt(at)));
    expect(units).toHaveLength(
      unitsAt(withGuest({ ...at, show: withStop(at, { spares: [] }) }, arrival)).length,
    );
    const card = cardOf(next, partOfAct(arrival.act));
    const { rows } = answerFor(next, card);
    const staying = units.filter(({ id }) =>
      rows.every(({ line, verdict }) => line.id !== id || verdict === 'keep'),
    );
    for (const { line, fromKhz, why } of rows.filter((row) => row.fromKhz && row.verdict !== 'keep')) {
      const { zone, actId, profile } = card.groups.find(({ lines }) => lines.includes(line));
      const isBad = at.show.stops[0].badKhz.some((bad) => Math.abs(bad - fromKhz) < profile.spacingKhz);
      expect(why).toMatch(isBad ? /marked bad/ : /^(Too close|Hit by|Mixes with)/);
      if (!isBad)
        expect(
          clashingIds(next, [...staying, { id: line.id, frequencyKhz: fromKhz, zone, actId, profile }]),
        ).toContain(line.id);
    }
    return next.show;
  },
  retime(at, { a, b, set }) {
    const act = pick(at.show.acts, a);
    const show = finish(saveAct(at, { ...act, set, zone: pick(at.show.zones, b) }, kitsOf(at, act.id)));
    expect(khzOf({ show })).toMatchObject(khzOf(at));
    return show;
  },
  leave: (at, { a }) => unmoved(at, removeAct(at, pick(at.show.acts, a))),
  changeover: (at, { a }) => setChangeover(at.show, a),
  apart: ({ show }, { a, b }) => setApart(show, pick(show.zones, a), pick(show.zones, b), a % 4 > 0),
  merge: (at) => (at.show.zones.length > 1 ? unmoved(at, removeZone(at.show, ...at.show.zones)) : at.show),
  move: (at, { a, b }) =>
    unmoved(
      at,
      moveTo(
        at,
        { unitIds: [pick(linesAt(at), a).id], others: at.show.stops[0].others.slice(0, 1) },
        pick(postsOf(at.show), b),
      ),
    ),
  crews(at, { khz: [frequencyKhz] }) {
    const added = postsOf(at.show)
      .slice(0, 2)
      .map(({ zone, actId }) => otherOn(frequencyKhz, { zone, actId }));
    const show = unmoved(at, finish(addOthers(at, added)));
    expect(show.stops[0].others).toEqual(expect.arrayContaining(added));
    return show;
  },
  type(at, { a, khz: [frequencyKhz] }) {
    const { id } = pick(linesAt(at), a);
    const next = after(at, setFrequency, id, frequencyKhz);
    expect(khzOf(next)).toEqual({ ...khzOf(at), [id]: frequencyKhz });
    expect(checkFrequency(at, id, frequencyKhz).clashes.length > 0).toBe(
      clashingIds(next, unitsAt(next)).includes(id),
    );
    return withStop(next, { lockedIds: [] });
  },
  markBad(at, { a }) {
    const sound = after(at, repairStop);
    expect(clashingIds(sound, unitsAt(sound, ['lines', 'spares']))).toEqual([]);
    const { id, frequencyKhz } = pick(unitsAt(sound), a);
    const { show, moves } = finish(markBad(sound, frequencyKhz, id));
    expect(clashingIds({ show }, unitsAt({ ...at, show }, ['lines', 'spares']))).toEqual([]);
    expect(khzOf({ show })).toEqual({
      ...khzOf(sound),
      ...Object.fromEntries(moves.map((move) => [move.unitId, move.toKhz ?? undefined])),
    });
    return show;
  },
};

function expectTrueReview(at) {
  const units = unitsAt(at);
  const clashing = clashingIds(at, unitsAt(at, ['lines', 'spares']));
  const flagged = units.filter(
    ({ id, problem }) => problem && (problem.kind === 'clash' || clashing.includes(id)),
  );
  expect(flagged.map(({ id }) => id).sort()).toEqual(clashing);
  const isCrowded = momentsOf(at.show, units).some((onAir) =>
    onAir.some((a) =>
      onAir.some(
        (b) => a.kind !== b.kind && a.zone === b.zone && Math.abs(a.frequencyKhz - b.frequencyKhz) < 4000,
      ),
    ),
  );
  expect(/within 4 MHz/.test(reviewAt(at).notes.join())).toBe(isCrowded);
  expect(postsOf(at.show).flatMap(({ whose }) => at.show.units.filter(whose))).toHaveLength(
    at.show.units.length,
  );
  expect(showSchema.parse(JSON.parse(JSON.stringify(at.show)))).toEqual(at.show);
}

test('after any edits nobody has moved unasked, and the review flags exactly what clashes', () => {
  const kind = fc.oneof(fc.constant('arrive'), {
    weight: 2,
    arbitrary: fc.constantFrom(...Object.keys(EDITS)),
  });
  const edit = fc.record({
    kind,
    a: fc.nat(60),
    b: fc.nat(60),
    set: anySet,
    khz: fc.array(anyKhz, { minLength: 1, maxLength: 4 }),
  });
  fc.assert(
    fc.property(fc.array(edit, { minLength: 8, maxLength: 12 }), (edits) => {
      let at = start;
      for (const [turn, each] of edits.entries()) {
        at = { ...at, show: EDITS[at.show.acts.length < 2 ? 'arrive' : each.kind](at, each, turn) };
        expectTrueReview(at);
      }
    }),
    { seed: 14, numRuns: 8, endOnFailure: true },
  );
});

test('any set time reads back as it is shown', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 300, max: 5000 }),
      fc.integer({ min: 1, max: 700 }),
      (fromMinute, length) => {
        const set = { fromMinute, toMinute: fromMinute + length };
        expect(readSet(describeSet(set))).toEqual(set);
      },
    ),
    { seed: 14, numRuns: 1000 },
  );
});
