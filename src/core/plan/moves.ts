// What an edit does to the units' frequencies, for asking before it and for saying after it.
import { countOf, listOf } from '../base/format';
import { groupsOf } from '../base/lists';
import { REACHES, reachWords } from '../outlook/reach';
import { isInside, type Spot } from './airwaves';
import { stageOf } from './placing/byReach';
import { reviewGroups } from './review/lines';
import { sceneOf } from './scene';
import type { Show } from './show';
import { stopOf, type At } from './today';

export interface Move {
  unitId: string;
  name: string;
  /** Null when it had no frequency. */
  fromKhz: number | null;
  /** Null when nothing is left for it. */
  toKhz: number | null;
  /** What the unit will then show beside MHz. */
  display: string | null;
}

const MOST_NAMED = 2;

/** The units of `after` whose frequency at this stop is not what it was. */
export function movesBetween(at: At, after: Show): Move[] {
  const { frequenciesKhz } = stopOf(at);
  return reviewGroups(sceneOf({ ...at, show: after }), [])
    .flatMap(({ lines }) => lines)
    .map(({ id, name, tuning }) => ({
      unitId: id,
      name,
      fromKhz: frequenciesKhz[id] ?? null,
      toKhz: tuning?.frequencyKhz ?? null,
      display: tuning?.display ?? null,
    }))
    .filter(({ fromKhz, toKhz }) => fromKhz !== toKhz);
}

/** `Lav 1 and Boom`, or `5 units`. */
export function unitsNamed(names: readonly string[]): string {
  return names.length > MOST_NAMED ? countOf(names.length, 'unit') : listOf(names);
}

/** `Placed 6 units. Retune Lav 2.` Empty when nothing moves. */
export function describeMoves(moves: readonly Move[]): string {
  const sentence = (start: string, holds: (move: Move) => unknown): string[] => {
    const names = moves.filter(holds).map(({ name }) => name);
    return names.length > 0 ? [`${start} ${unitsNamed(names)}.`] : [];
  };
  return [
    ...sentence('Placed', ({ fromKhz }) => !fromKhz),
    ...sentence('Retune', ({ fromKhz, toKhz }) => fromKhz && toKhz),
    ...sentence('No frequency for', ({ toKhz }) => !toKhz),
  ].join(' ');
}

function lossBetween(was: Spot, now: Spot): string | null {
  if (isInside(now) && !isInside(was)) return `go inside a TV station’s area, with ${reachWords(now)}`;
  // What was busy or barred is no measure, so anything short of the best is said.
  if (was.busy || was.bar)
    return now.rank === 0
      ? null
      : now.reach === 'full'
        ? `be limited to ${now.power}`
        : `have ${reachWords(now)}`;
  if (REACHES.indexOf(now.reach) > REACHES.indexOf(was.reach))
    return `have ${reachWords(now)}, not ${reachWords(was)}`;
  if (stageOf(now) <= stageOf(was)) return null;
  return now.power === was.power ? 'be on a noisier channel' : `be limited to ${now.power}`;
}

/** Says which of the moves are for the worse in reach or permission, if any is. */
export function drawbackOf(at: At, moves: readonly Move[]): string | null {
  const { airwaves } = sceneOf(at);
  const losses = moves.flatMap(({ name, fromKhz, toKhz }) => {
    const loss = fromKhz && toKhz && lossBetween(airwaves.spotAt(fromKhz), airwaves.spotAt(toKhz));
    return loss ? { name, loss } : [];
  });
  const sentences = groupsOf(losses, ({ loss }) => loss).map(
    (alike) => `${unitsNamed(alike.map(({ name }) => name))} would ${alike[0].loss}.`,
  );
  return sentences.join(' ') || null;
}
