import type { Presence } from '../solver/problem';
import type { Show } from './show';

export function areOnTogether(a: Presence, b: Presence): boolean {
  return !a.slots || a.slots.some((slot) => b.slots?.includes(slot) ?? true);
}

export function areApart(
  { apart }: Pick<Show, 'apart'>,
  a: string | undefined,
  b: string | undefined,
): boolean {
  return apart.some(([first, second]) => (first === a && second === b) || (first === b && second === a));
}

/** Whether one's frequency can be in the other's way. */
export function meet(show: Pick<Show, 'apart'>, a: Presence, b: Presence): boolean {
  return areOnTogether(a, b) && !areApart(show, a.zone, b.zone);
}

/** For each act that has a set time, the moments at which it is on air. Acts that share none may reuse frequencies. */
export function slotsByAct({
  acts,
  changeoverMinutes,
}: Pick<Show, 'acts' | 'changeoverMinutes'>): Map<string, string[]> {
  const spans = acts.flatMap(({ id, set }) =>
    set ? { id, from: set.fromMinute - changeoverMinutes, to: set.toMinute } : [],
  );
  const starts = [...new Set(spans.map(({ from }) => from))].sort((a, b) => a - b);
  // A moment matters only if some act goes off before the next comes on: otherwise the next moment holds all of its acts.
  const moments = starts.filter((start, index) =>
    spans.some(({ to }) => to > start && to <= (starts[index + 1] ?? Infinity)),
  );
  return new Map(
    spans.map(({ id, from, to }) => [
      id,
      moments.filter((moment) => moment >= from && moment < to).map(String),
    ]),
  );
}
