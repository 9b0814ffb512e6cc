// A frequency that the user types for a unit.
import { InputError } from '../base/errors';
import { formatFrequency } from '../base/format';
import { sortedBy } from '../base/lists';
import { toKhz, type RangeKhz } from '../base/ranges';
import { finish, type Steps } from '../base/steps';
import type { Stretch } from './airwaves';
import { clashesWith, CLASH_ORDER, presetsOf } from './clashes';
import { stageOf } from './placing/byReach';
import { solveFor } from './placing/solveFor';
import { withPlan } from './planStop';
import { problemAt, type Problem } from './problems';
import { tuningOf, type Tuning } from './review/lines';
import { sceneOf, without, type Placement, type Scene } from './scene';
import type { Show } from './show';
import { setLocked } from './shows';
import type { At } from './today';

/** The nearest good frequency is sought in rings, each this much wider than the last. */
const RING_GROWTH = 1.08;
const FIRST_RING_KHZ = 25;
const REFUSED: Problem['kind'][] = ['gearBarred', 'barred', 'untunable'];

export interface FrequencyCheck {
  /** What the unit's line would then say. */
  tuning: Tuning;
  /** It is barred, or the gear cannot tune it. */
  refused: boolean;
  /** What it would clash with, worst first, each in a sentence. */
  clashes: string[];
  /** Set when something is wrong with it or better reach is free. */
  nearestKhz: number | null;
}

/** MHz with a point or a comma, or kHz, with or without the unit. Null while it is not yet a frequency. */
export function readFrequency(text: string): number | null {
  const figure = text.trim().replace(/\s*[mk]hz$/i, '');
  if (/^\d{5,7}$/.test(figure)) return Number(figure);
  return /^\d{2,4}([.,]\d{0,3}0*)?$/.test(figure) ? toKhz(Number(figure.replace(',', '.'))) : null;
}

function tuning(scene: Scene, unitId: string, frequencyKhz: number): { typed: Placement; held: Placement[] } {
  const [typed] = scene.groups.flatMap((group) =>
    group.units.flatMap((holder) => (holder.id === unitId ? { group, holder, frequencyKhz } : [])),
  );
  if (!typed) throw new InputError('That unit is no longer in the plan.');
  return { typed, held: scene.tuned.filter(({ holder }) => holder.id !== unitId) };
}

function inRings(room: Stretch[], centreKhz: number): Stretch[] {
  const all = { ...room[0], rangesKhz: room.flatMap(({ rangesKhz }) => rangesKhz) };
  const farthestKhz = Math.max(...all.rangesKhz.flat().map((khz) => Math.abs(khz - centreKhz)));
  const rings: Stretch[] = [];
  for (let inner = 0; inner <= farthestKhz;) {
    const outer = Math.max(inner + FIRST_RING_KHZ, Math.round(inner * RING_GROWTH));
    const holesKhz: RangeKhz[] = [
      [-Infinity, centreKhz - outer + 1],
      [centreKhz - inner, centreKhz + inner],
      [centreKhz + outer - 1, Infinity],
    ];
    rings.push(...without([all], holesKhz));
    inner = outer;
  }
  return rings;
}

/** The nearest free frequency of the best class that has one, unless the typed one is sound and as good. */
export function nearestGood(
  scene: Scene,
  { group, holder, frequencyKhz }: Placement,
  held: Placement[],
  isSound: boolean,
): number | null {
  const freeIn = (room: Stretch[]): number | undefined =>
    finish(solveFor(scene, held, [{ group, holders: [holder], room }], 'glance'))[0]?.frequencyKhz;
  const bestKhz = freeIn(group.room);
  if (!bestKhz) return null;
  const [best, own] = [bestKhz, frequencyKhz].map((khz) => stageOf(scene.airwaves.spotAt(khz)));
  if (isSound && own <= best) return null;
  return (
    freeIn(
      inRings(
        group.room.filter((stretch) => stageOf(stretch) <= best),
        frequencyKhz,
      ),
    ) ?? bestKhz
  );
}

/** Quick enough to run on every key. */
export function checkFrequency(at: At, unitId: string, frequencyKhz: number): FrequencyCheck {
  const scene = sceneOf(at);
  const { typed, held } = tuning(scene, unitId, frequencyKhz);
  const problem = problemAt(scene, typed.group, frequencyKhz);
  const refused = problem !== null && REFUSED.includes(problem.kind);
  const clashes = refused ? [] : clashesWith(scene, held, typed);
  return {
    tuning: tuningOf(scene, typed, presetsOf([...held, typed]).get(typed), clashes.length > 0),
    refused,
    clashes: sortedBy(clashes, ({ kind }) => [CLASH_ORDER.indexOf(kind)]).map(({ explain }) => explain()),
    nearestKhz: nearestGood(scene, typed, held, !problem && clashes.length === 0),
  };
}

/** Sets and locks the frequency. No other unit moves: the review lists what then clashes. */
export function* setFrequency(at: At, unitId: string, frequencyKhz: number): Steps<Show> {
  const scene = sceneOf({ ...at, show: setLocked(at, unitId, true) });
  const { typed, held } = tuning(scene, unitId, frequencyKhz);
  const problem = problemAt(scene, typed.group, frequencyKhz);
  if (problem && REFUSED.includes(problem.kind))
    throw new InputError(`${formatFrequency(frequencyKhz)} MHz: ${problem.text}.`);
  return yield* withPlan(scene, [...held, typed]);
}
