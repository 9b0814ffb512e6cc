// Makes room for one more unit in a full plan: it takes a frequency that a single unit blocks, which then does the same.
import { place, putBack, unplace, type Layout, type Placement, type Task } from './layout';
import { frequencyAt, nextOpen, roomLeft, type Pool } from './pool';

const MOST_LINKS = 6;
/** Of the frequencies that one unit frees. */
const MOST_TRIED = 3;

/** The frequency that a unit takes, and the unit that makes way for it and goes next. The last needs none. */
export interface Link {
  frequencyKhz: number;
  displaced: Placement | null;
}

function someOpen(pool: Pool): number[] {
  const openKhz: number[] = [];
  for (let point = 0; openKhz.length < MOST_TRIED && (point = nextOpen(pool, point)) < pool.size; point++)
    openKhz.push(frequencyAt(pool, point));
  return openKhz;
}

function* chainOf(
  layout: Layout,
  pool: Pool,
  unmoved: Placement[],
  links: number,
  mostWork: number,
): Task<Link[] | null> {
  const { effort } = layout.board;
  if (roomLeft(pool) > 0) return [{ frequencyKhz: frequencyAt(pool, pool.firstPoint), displaced: null }];
  for (const displaced of links > 1 ? unmoved : []) {
    if (effort.work > mostWork) break;
    const next = layout.pools[displaced.poolIndex];
    unplace(layout, displaced);
    for (const frequencyKhz of someOpen(pool)) {
      if (next === pool && frequencyKhz === displaced.frequencyKhz) continue;
      const moved = place(layout, pool, frequencyKhz);
      const rest = yield* chainOf(
        layout,
        next,
        unmoved.filter((unit) => unit !== displaced),
        links - 1,
        mostWork,
      );
      if (rest) return [{ frequencyKhz, displaced }, ...rest];
      unplace(layout, moved);
    }
    putBack(layout, displaced);
    yield;
  }
  return null;
}

/** The shortest chain that so much work finds for a unit of `pool`. The units placed first are the first to be asked. */
export function* shortestChain(layout: Layout, pool: Pool, mostWork: number): Task<Link[] | null> {
  const unmoved = layout.placements.slice();
  for (let links = 2; links <= MOST_LINKS; links++) {
    const chain = yield* chainOf(layout, pool, unmoved, links, mostWork);
    if (chain) return chain;
  }
  return null;
}
