// Ways out when units are left without a frequency. Each has really been planned, so its count is its result.
import { listOf } from '../base/format';
import { groupsOf, sortedBy, unique } from '../base/lists';
import { asPart, inTurn, type Steps } from '../base/steps';
import type { CatalogBlock } from '../gear/catalogue';
import { blockLabel, fullName } from '../gear/coverage';
import type { GearItem } from '../gear/gearItem';
import { tightProfileOf } from '../gear/profiles';
import { INSIDE_RULE, toneOf } from '../outlook/prospects';
import { REACHES, reachWords, type Reach } from '../outlook/reach';
import { isAboveTv } from '../regions/channels';
import { isInside, type Spot } from './airwaves';
import { changeChoices, type Change } from './choices';
import { kindredBands, rentalOf, roomiestBand } from './otherBands';
import { demandsBeside } from './placing/demands';
import { solveFor } from './placing/solveFor';
import { frequenciesOf, makeRoom, withPlan } from './planStop';
import type { Mark } from './review/lines';
import { shortfallOf } from './review/shortfall';
import { sceneOf, type Group, type Scene } from './scene';
import type { Show } from './show';
import { withOwnGear } from './shows';
import { meet } from './slots';
import { soundUnits } from './sound';
import { stopOf, withStop, type At } from './today';

const MAX_GROUPS_SWAPPED = 4;

export interface PlanOption {
  /** `retune` gives nothing up: it moves units that an edit had left alone. */
  kind: 'retune' | 'tighter' | 'otherBand' | 'insideContours';
  /** `High Density: 24 of 24`. */
  label: string;
  /** What it costs, in a line. */
  detail: string;
  /** How many units then have a frequency. */
  placed: number;
  /** How many then still need a choice. */
  missing: number;
  /** The least reach among the units that it adds, if any get a frequency. */
  reach: Reach | null;
  /** Those units by their reach, best first: `4 with half reach`. */
  reaches: Mark[];
  /** How many of the units that it adds must find their own frequency. */
  byHand: number;
  /** How many units that have a frequency now it retunes. */
  retuned: number;
  /** The result: storing it applies the option. */
  show: Show;
}

type Try = (change: Change) => Steps<Show>;
type Found = Pick<PlanOption, 'kind' | 'detail' | 'show'> & { title: string };

interface Swap {
  /** `6 B1`. */
  from: string;
  to: string;
  block: CatalogBlock;
  rental: GearItem;
}

/** For each group that has some, the units that need a choice. */
function leftOut(scene: Scene): { group: Group; unitIds: string[] }[] {
  return scene.groups.flatMap((group) => {
    const shortfall = shortfallOf(scene, group);
    return shortfall?.needsChoice ? { group, unitIds: shortfall.unitIds } : [];
  });
}

const countLeftOut = (scene: Scene): number => leftOut(scene).flatMap(({ unitIds }) => unitIds).length;

function* tighter(scene: Scene, attempt: Try): Steps<Found | null> {
  const crowded = leftOut(scene).map(({ group }) => group);
  const compete = (a: Group, b: Group): boolean =>
    meet(scene.show, a, b) && a.room.some(({ channel }) => b.room.some((each) => each.channel === channel));
  const able = scene.groups.flatMap((group) => {
    const profile =
      !group.tight && crowded.some((each) => compete(group, each)) && tightProfileOf(group.item);
    return profile ? { id: group.item.id, ...profile } : [];
  });
  if (able.length === 0) return null;
  const { choices } = scene.stop;
  const modes = unique(able.map(({ mode }) => mode));
  return {
    kind: 'tighter',
    title: (modes.length === 1 && modes[0]) || 'Tight spacing',
    detail: unique(able.map(({ cost }) => cost)).join(' '),
    show: yield* attempt({
      choices: { ...choices, tightGearIds: unique([...choices.tightGearIds, ...able.map(({ id }) => id)]) },
    }),
  };
}

function describeSwaps(swaps: Swap[]): Pick<Found, 'title' | 'detail'> {
  const phrases = groupsOf(swaps, ({ to }) => to).map(
    (alike) => `${listOf(alike.map(({ from }) => from))} for ${alike[0].to}`,
  );
  const rented = unique(swaps.map(({ block }) => fullName(block)));
  return { title: `Swap ${phrases.join('; ')}`, detail: `Rent or borrow ${listOf(rented)}.` };
}

/** The stop with the stand-ins on whatever is free, which is enough to compare bands by. */
function* sketched(before: Scene, rental: GearItem, unitIds: string[]): Steps<Scene> {
  const { choices } = before.stop;
  const standIns = { ...choices.standIns, ...Object.fromEntries(unitIds.map((id) => [id, rental.id])) };
  const show = withOwnGear(withStop(before, { choices: { ...choices, standIns } }), [rental]);
  const scene = sceneOf({ ...before, show });
  const demands = demandsBeside(scene, scene.tuned).filter(({ group }) => group.item.id === rental.id);
  const tuned = [...scene.tuned, ...(yield* asPart(solveFor(scene, scene.tuned, demands, 'quick'), 0, 0))];
  const after = { ...scene, show: withStop(scene, { frequenciesKhz: frequenciesOf(tuned) }), tuned };
  return { ...after, stop: stopOf(after) };
}

/** Swaps only the units that are left out, group after group, each for the band that then fits the most. */
function* otherBand(
  scene: Scene,
  attempt: Try,
  bandsFor: (group: Group) => CatalogBlock[],
): Steps<Found | null> {
  const short = sortedBy(leftOut(scene), ({ unitIds }) => [-unitIds.length]);
  const seriesCount = unique(short.map(({ group }) => group.item.block.series)).length;
  let best = { scene, missing: countLeftOut(scene), swaps: [] as Swap[] };
  for (const { group, unitIds } of short.slice(0, MAX_GROUPS_SWAPPED)) {
    const before = best;
    const own = group.item.block;
    for (const block of bandsFor(group)) {
      if (best.missing <= before.missing - unitIds.length) break;
      const rental = rentalOf(block, group, unitIds.length);
      const trial = yield* sketched(before.scene, rental, unitIds);
      const missing = countLeftOut(trial);
      // Band codes alone are plain only within one series.
      const isKin = block.series === own.series;
      const from = `${unitIds.length} ${isKin && seriesCount === 1 ? own.blockName : blockLabel(own)}`;
      const swap = { from, to: isKin ? block.blockName : blockLabel(block), block, rental };
      if (missing < best.missing) best = { scene: trial, missing, swaps: [...before.swaps, swap] };
    }
  }
  const { swaps } = best;
  if (swaps.length === 0) return null;
  const show = yield* attempt({
    choices: best.scene.stop.choices,
    rentals: swaps.map(({ rental }) => rental),
  });
  return { kind: 'otherBand', show, ...describeSwaps(swaps) };
}

function* insideContours(scene: Scene, attempt: Try): Steps<Found | null> {
  const { choices } = scene.stop;
  if (choices.insideContours || !leftOut(scene).some(({ group }) => group.tunable.some(isInside)))
    return null;
  const show = yield* attempt({ choices: { ...choices, insideContours: true } });
  return { kind: 'insideContours', title: 'Inside TV areas', detail: INSIDE_RULE, show };
}

function* retune(scene: Scene): Steps<Found | null> {
  if (leftOut(scene).every(({ group }) => group.room.length === 0)) return null;
  const placed = yield* makeRoom(scene, soundUnits(scene));
  if (placed.length <= scene.tuned.length) return null;
  return {
    kind: 'retune',
    title: 'Plan again',
    detail: 'It keeps every frequency that it can.',
    show: yield* withPlan(scene, placed),
  };
}

/** As the plan will say it: the 20 mW pieces are not called full reach. */
const workingOf = (spot: Spot): string =>
  isAboveTv(spot.channel ?? 0) ? 'at low power' : `with ${reachWords(spot)}`;

function optionOf(before: Scene, { kind, title, detail, show }: Found): PlanOption | null {
  const after = sceneOf({ ...before, show });
  const [missing, missingBefore] = [after, before].map(countLeftOut);
  if (missing >= missingBefore) return null;
  const total = after.groups.flatMap(({ units }) => units).length;
  const added = after.tuned.filter(({ holder }) => !(holder.id in before.stop.frequenciesKhz));
  const spots = sortedBy(
    added.map(({ frequencyKhz }) => after.airwaves.spotAt(frequencyKhz)),
    ({ reach, rank }) => [REACHES.indexOf(reach), -rank],
  );
  return {
    kind,
    detail,
    show,
    label: `${title}: ${total - missing} of ${total}`,
    placed: after.tuned.length,
    missing,
    reach: spots.at(-1)?.reach ?? null,
    reaches: groupsOf(spots, workingOf).map((alike) => ({
      text: `${alike.length} ${workingOf(alike[0])}`,
      tone: toneOf(alike[0]),
    })),
    byHand: missingBefore - missing - (after.tuned.length - before.tuned.length),
    retuned: before.tuned.filter(
      ({ holder, frequencyKhz }) => after.stop.frequenciesKhz[holder.id] !== frequencyKhz,
    ).length,
  };
}

/**
 * The choices that place more units, with the service areas last. By default each is tried on the plan as it stands.
 * A caller that always plans from nothing gives its own `attempt`, and so gets the counts that it would.
 */
export function* planOptions(at: At, catalogue: readonly CatalogBlock[], attempt?: Try): Steps<PlanOption[]> {
  const scene = sceneOf(at);
  if (countLeftOut(scene) === 0) return [];
  const tryChange = attempt ?? ((change: Change): Steps<Show> => changeChoices(at, change));
  const fewestLeftOut = (options: PlanOption[]): number => Math.min(...options.map(({ missing }) => missing));
  function* offered(searches: Steps<Found | null>[]): Steps<PlanOption[]> {
    const found = yield* inTurn(searches, (search) => search);
    return found.flatMap((each) => (each && optionOf(scene, each)) ?? []);
  }
  const nearSearches = [
    ...(attempt ? [] : [retune(scene)]),
    tighter(scene, tryChange),
    otherBand(scene, tryChange, (group) => kindredBands(group, scene, catalogue)),
  ];
  const near = yield* asPart(offered(nearSearches), 0, 0.6);
  // Unfamiliar gear is offered only where it fits more than anything nearer to hand.
  const farSearch = otherBand(scene, tryChange, (group) => roomiestBand(group, scene, catalogue));
  const stillLeftOut = fewestLeftOut(near);
  const far = yield* asPart(offered(stillLeftOut > 0 ? [farSearch] : []), 0.6, 0.8);
  const inside = yield* asPart(offered([insideContours(scene, tryChange)]), 0.8, 1);
  return [...near, ...(fewestLeftOut(far) < stillLeftOut ? far : []), ...inside];
}
