// Ways out when units are left without a frequency. Each has really been planned, so its count is its result.
import { groupsOf, sortedBy, unique } from '../base/lists';
import { asPart, inTurn, type Steps } from '../base/steps';
import type { CatalogBlock } from '../gear/catalogue';
import { tightProfileOf } from '../gear/profiles';
import { INSIDE_RULE, toneOf } from '../outlook/prospects';
import { REACHES, reachWords, type Reach } from '../outlook/reach';
import { isAboveTv } from '../regions/channels';
import { isInside, type Spot } from './airwaves';
import { changeChoices, type Change } from './choices';
import { kindredBands, roomiestBand } from './otherBands';
import { makeRoom, withPlan } from './planStop';
import type { Mark } from './review/lines';
import { sceneOf, type Group, type Scene } from './scene';
import type { Show } from './show';
import { meet } from './slots';
import { soundUnits } from './sound';
import { otherBand } from './swaps';
import type { At } from './today';
import { countLeftOut, leftOut, type Found, type Try } from './trials';

export interface PlanOption extends Omit<Found, 'title'> {
  /** `High Density: 24 of 24`. */
  label: string;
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
}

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

interface Manner {
  /** By default each is tried on the plan as it stands. A caller that always plans from nothing gives its own way. */
  attempt?: Try;
  /** Hears of those found so far. Later ones only ever come after them. */
  onFound?: (options: PlanOption[]) => void;
}

/** The choices that place more units, with the service areas last. */
export function* planOptions(
  at: At,
  catalogue: readonly CatalogBlock[],
  { attempt, onFound }: Manner = {},
): Steps<PlanOption[]> {
  const scene = sceneOf(at);
  if (countLeftOut(scene) === 0) return [];
  const tryChange = attempt ?? ((change: Change): Steps<Show> => changeChoices(at, change));
  const options: PlanOption[] = [];
  function* offer(search: Steps<Found | null>, toBeat = Infinity): Steps<void> {
    const found = yield* search;
    const option = found && optionOf(scene, found);
    if (!option || option.missing >= toBeat) return;
    options.push(option);
    onFound?.([...options]);
  }
  const nearSearches = [
    ...(attempt ? [] : [retune(scene)]),
    tighter(scene, tryChange),
    otherBand(scene, tryChange, (group) => kindredBands(group, scene, catalogue)),
  ];
  yield* asPart(
    inTurn(nearSearches, (search) => offer(search)),
    0,
    0.6,
  );
  // Unfamiliar gear is offered only where it fits more than anything nearer to hand.
  const farSearch = otherBand(scene, tryChange, (group) => roomiestBand(group, scene, catalogue));
  const stillLeftOut = Math.min(...options.map(({ missing }) => missing));
  if (stillLeftOut > 0) yield* asPart(offer(farSearch, stillLeftOut), 0.6, 0.8);
  yield* asPart(offer(insideContours(scene, tryChange)), 0.8, 1);
  return options;
}
