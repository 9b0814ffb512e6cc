// Leaves as many units as possible on the frequencies that they have, at no cost in units placed or in reach.
import { sortedBy } from '../../base/lists';
import type { Steps } from '../../base/steps';
import { isInside, type Spot } from '../airwaves';
import { clashesOf, compatibleOf, factoryKeyOf, presetsOf } from '../clashes';
import { isWithin } from '../../base/ranges';
import { problemAt } from '../problems';
import type { Placement, Scene } from '../scene';
import type { Frequencies } from '../show';
import { unmet, type Demand } from './demands';
import { withRoleGap } from './rolesApart';
import { tooNear } from '../roleGap';
import { demandsFor, type Seat, type Seated } from './seats';
import { solveFor, type Effort } from './solveFor';

/** After a failed try, this many times as many units are let go. */
const RELEASE_GROWTH = 2;

export interface Keeping {
  /** What may not move. */
  held: readonly Placement[];
  /** The order of each room decides where the units that must move go. */
  demands: readonly Demand[];
  /** A plan for the same demands, made with no regard to what is tuned. */
  fresh: readonly Placement[];
  /** What each of the fresh plan's frequencies promises. */
  seatOf(placement: Placement): Seat;
  /** What the units are tuned to. */
  tunedKhz: Frequencies;
  effort: Effort;
}

const spotOf = ({ airwaves }: Scene, { frequencyKhz }: Placement): Spot => airwaves.spotAt(frequencyKhz);

/** Gives those who would stay the strictest seats that they can fill, and the seats left over to the others. */
function seat(
  scene: Scene,
  { demands, fresh, seatOf }: Keeping,
  staying: readonly Placement[],
): { kept: Placement[]; open: Seated[] } {
  const [kept, open]: [Placement[], Seated[]] = [[], []];
  for (const demand of demands) {
    const own = fresh.filter(({ holder }) => demand.holders.includes(holder));
    const seats = sortedBy(own, (each) => [spotOf(scene, each).rank]).map(seatOf);
    // The best seats are the stars' own.
    for (const starred of [true, false]) {
      const holders = demand.holders.filter((holder) => holder.starred === starred);
      const free = seats.splice(0, holders.length);
      let unseated = holders.length - free.length;
      const candidates = staying.filter(({ holder }) => holders.includes(holder));
      for (const candidate of sortedBy(candidates, (each) => [-spotOf(scene, each).rank])) {
        const index = free.findIndex((fits) => fits(spotOf(scene, candidate)));
        if (index >= 0) free.splice(index, 1);
        else if (isInside(spotOf(scene, candidate)) || unseated-- <= 0) continue;
        kept.push(candidate);
      }
      const moving = holders.filter((holder) => kept.every((each) => each.holder !== holder));
      open.push(...free.map((each, index) => ({ demand, holder: moving[index], seat: each })));
    }
  }
  return { kept, open };
}

function candidatesOf(scene: Scene, { held, demands, tunedKhz }: Keeping): Placement[] {
  const sound = demands.flatMap(({ group, holders }) =>
    holders.flatMap((holder) => {
      const frequencyKhz = tunedKhz[holder.id];
      return frequencyKhz && !problemAt(scene, group, frequencyKhz) ? { group, holder, frequencyKhz } : [];
    }),
  );
  return compatibleOf(
    scene,
    held,
    sortedBy(sound, ({ holder }) => [Number(!holder.starred)]),
  );
}

/** As good as the fresh plan in what seats do not promise: the roles' gap, and one factory group for each band. */
function isAsTidy({ held, fresh }: Keeping, placed: readonly Placement[]): boolean {
  const factoryGroups = (plan: readonly Placement[]): number =>
    new Set(
      [...presetsOf([...held, ...plan])].map(
        ([{ group }, preset]) => `${factoryKeyOf(group)} ${preset.group}`,
      ),
    ).size;
  const keepsGap = tooNear(fresh, held).length > 0 || tooNear(placed, held).length === 0;
  return keepsGap && factoryGroups(placed) <= factoryGroups(fresh);
}

/** Sends home, one by one, the units that were let go and turn out to fit where they were. */
function* takeBack(
  scene: Scene,
  keeping: Keeping,
  candidates: Placement[],
  start: readonly Placement[],
): Steps<Placement[]> {
  let placed = [...start];
  for (const home of candidates) {
    const own = placed.find(({ holder }) => holder === home.holder);
    if (own?.frequencyKhz === home.frequencyKhz) continue;
    const squatter = placed.find(
      ({ group, frequencyKhz }) => group === home.group && frequencyKhz === home.frequencyKhz,
    );
    const displaced = own && squatter ? [{ ...squatter, frequencyKhz: own.frequencyKhz }] : [];
    const trial = [...placed.filter((each) => each !== own && each !== squatter), ...displaced, home];
    const { kept, open } = seat(scene, keeping, trial);
    if (open.length > 0 || kept.length < trial.length || !isAsTidy(keeping, trial)) continue;
    yield 1;
    if (clashesOf(scene, [...keeping.held, ...trial], { of: [home] }).length === 0) placed = trial;
  }
  return placed;
}

/** A plan that fills every seat of the fresh one, and retunes few units. */
export function* keepWhatFits(scene: Scene, keeping: Keeping): Steps<Placement[]> {
  const { held, effort } = keeping;
  const candidates = candidatesOf(scene, keeping);
  let staying = candidates;
  for (let releaseCount = 1; ; releaseCount *= RELEASE_GROWTH) {
    const { kept, open } = seat(scene, keeping, staying);
    if (kept.length === 0) return yield* takeBack(scene, keeping, candidates, keeping.fresh);
    const [fixed, seats] = [[...held, ...kept], demandsFor(open)];
    const filled = yield* solveFor(scene, fixed, seats, effort, { wholeOnly: true });
    const moved =
      filled.length === open.length ? yield* withRoleGap(scene, fixed, seats, filled, effort) : filled;
    const placed = [...kept, ...moved];
    if (moved.length === open.length && isAsTidy(keeping, placed))
      return yield* takeBack(scene, keeping, candidates, placed);
    const wantedKhz = unmet(seats, moved).flatMap(({ room }) => room.flatMap(({ rangesKhz }) => rangesKhz));
    const crowding = tooNear(placed, held);
    const isInTheWay = (each: Placement): boolean =>
      isWithin(wantedKhz, each.frequencyKhz) || crowding.includes(each);
    staying = sortedBy(kept, (each) => [Number(isInTheWay(each)), Number(!each.holder.starred)]).slice(
      0,
      -releaseCount,
    );
  }
}
