// Whose frequencies: each act, the house in each zone, and each zone whole. Any of them can have a card of its own.
import { sortedBy } from '../../base/lists';
import type { Mark } from '../review/lines';
import { reviewOf, type StopReview, type Whose } from '../review/review';
import { tallyOf, type Tally } from '../review/wording';
import type { Act, Post, Show } from '../show';
import { stopOf, type At } from '../today';
import { describeSet } from './setTimes';

export interface Part extends Post {
  key: string;
  kind: 'zone' | 'house' | 'act';
  name: string;
  detail: string;
  whose: Whose;
}

export function inRunningOrder(acts: readonly Act[]): Act[] {
  return sortedBy(acts, ({ set }) => [set?.fromMinute ?? -1]);
}

export function partOfAct({ id, name, zone, set }: Act): Part {
  const whose: Whose = ({ actId }) => actId === id;
  return { key: `act ${id}`, kind: 'act', zone, actId: id, name, detail: describeSet(set), whose };
}

/** What is on all day in a zone. */
export function partOfHouse({ zones, acts }: Show, zone: string): Part {
  const name = acts.every((act) => act.zone !== zone) ? zone : zones.length === 1 ? 'House' : `${zone} house`;
  const whose: Whose = (post) => post.zone === zone && post.actId === null;
  return { key: `house ${zone}`, kind: 'house', zone, actId: null, name, detail: describeSet(null), whose };
}

/** Where a transmitter can be put: zone by zone, the house and then its acts. Each is in exactly one. */
export function postsOf(show: Show): Part[] {
  return show.zones.flatMap((zone) => [
    partOfHouse(show, zone),
    ...inRunningOrder(show.acts.filter((act) => act.zone === zone)).map(partOfAct),
  ]);
}

/** The parts that have units. A zone is one too, where it is more than one post and less than everything. */
export function partsOf(show: Show): Part[] {
  const posts = postsOf(show).filter(({ whose }) => show.units.some(whose));
  return show.zones.flatMap((zone): Part[] => {
    const own = posts.filter((post) => post.zone === zone);
    if (own.length < 2 || own.length === posts.length) return own;
    const whose: Whose = (post) => post.zone === zone;
    return [
      { key: `zone ${zone}`, kind: 'zone', zone, actId: null, name: zone, detail: 'The whole zone', whose },
      ...own,
    ];
  });
}

/** The stop's review, of this part alone and under its name. */
export function cardOf(at: At, { name, whose }: Part): StopReview {
  const card = reviewOf(at.show, at.today, whose).stops[at.show.stops.indexOf(stopOf(at))];
  return { ...card, title: `${name} · ${card.title}` };
}

/** A part's counts, and the worst that can be said of it. */
export function standingOf(
  { groups }: StopReview,
  whose: Whose,
): { tally: Tally; trouble: Mark | undefined } {
  const tally = tallyOf(groups.filter(whose));
  const counts = [
    [tally.unsafe, 'not safe', 'poor'],
    [tally.needChoice, 'left out', 'poor'],
    [tally.weak, 'short of reach', 'poor'],
    [tally.inside, 'inside TV areas', 'fair'],
    [tally.byHand, 'to tune by hand', 'fair'],
  ] as const;
  const marks = counts.flatMap(([count, words, tone]) =>
    count > 0 ? { text: `${count} ${words}`, tone } : [],
  );
  return { tally, trouble: marks.at(0) };
}
