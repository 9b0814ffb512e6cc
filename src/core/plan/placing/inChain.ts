import type { Steps } from '../../base/steps';
import { shortestChain } from '../../solver/chain';
import { place } from '../../solver/layout';
import type { Pool } from '../../solver/pool';
import { tunesAnyOf } from '../dial';
import type { Placement, Scene } from '../scene';
import type { Demand } from './demands';
import { layoutFor } from './layoutFor';

/** In the solver's loop turns. */
const MOST_WORK = 4_000_000;

/** New placements for `unit` and the few `helpers` that make way in turn, each within its demand. None if it finds none. */
export function* inChain(
  scene: Scene,
  unit: Placement,
  helpers: Placement[],
  wanted: Demand[],
): Steps<Placement[]> {
  const demands = wanted.filter(
    ({ group: { dial, item }, room }) =>
      dial.kind === 'steps' && room.some(({ rangesKhz }) => tunesAnyOf(dial, item.block, rangesKhz)),
  );
  const canMove = ({ holder }: Placement): boolean => demands.some(({ holders }) => holders.includes(holder));
  if (!canMove(unit)) return [];
  const movable = helpers.filter(canMove);
  const held = scene.tuned.filter((each) => each !== unit && !movable.includes(each));
  const effort = { work: 0 };
  const { layout, pools } = layoutFor(scene, held, demands, effort);
  const poolOf = ({ holder }: Placement): Pool => pools.get(holder.id) as Pool;
  const sources = movable.map((each) => place(layout, poolOf(each), each.frequencyKhz));
  const searching = shortestChain(layout, poolOf(unit), MOST_WORK);
  let step = searching.next();
  for (; !step.done; step = searching.next()) yield Math.min(1, effort.work / MOST_WORK);
  const links = step.value ?? [];
  const movers = [
    unit,
    ...links.flatMap(({ displaced }) => (displaced ? movable[sources.indexOf(displaced)] : [])),
  ];
  return links.map(({ frequencyKhz }, index) => ({ ...movers[index], frequencyKhz }));
}
