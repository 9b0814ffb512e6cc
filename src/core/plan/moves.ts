// What an edit does to the units' frequencies, for asking before it and for saying after it.
import { countOf, listOf } from '../base/format';
import { castOf } from './groups';
import type { Show } from './show';
import { stopOf, type At } from './today';

export interface Move {
  unitId: string;
  name: string;
  /** Null when it had no frequency. */
  fromKhz: number | null;
  /** Null when nothing is left for it. */
  toKhz: number | null;
}

const MOST_NAMED = 2;

/** The units of `after` whose frequency at this stop is not what it was. */
export function movesBetween(at: At, after: Show): Move[] {
  const [was, now] = [at.show, after].map((show) => stopOf({ ...at, show }).frequenciesKhz);
  return castOf({ ...at, show: after })
    .groups.flatMap(({ units }) => units)
    .filter(({ id }) => was[id] !== now[id])
    .map(({ id, name }) => ({ unitId: id, name, fromKhz: was[id] ?? null, toKhz: now[id] ?? null }));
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
