// Puts demands on the solver's board, for searches that move one unit at a time.
import { finish } from '../../base/steps';
import type { Effort } from '../../solver/board';
import { groupGrid, type GroupGrid } from '../../solver/grid';
import { createGround, createLayout, fixedSource, type Layout } from '../../solver/layout';
import type { Pool } from '../../solver/pool';
import { createSite } from '../../solver/terms';
import { carrierOf } from '../clashes';
import { zonesApart, type Placement, type Scene } from '../scene';
import type { Demand } from './demands';
import { solverGroupOf } from './solveFor';

interface LaidOut {
  layout: Layout;
  grids: GroupGrid[];
  /** By holder id. Preset gear has none, nor has a holder with no room. */
  pools: Map<string, Pool>;
}

/** With nothing on it yet but `held` and the other crews. */
export function layoutFor(
  scene: Scene,
  held: readonly Placement[],
  demands: readonly Demand[],
  effort: Effort,
): LaidOut {
  const site = createSite(zonesApart(scene));
  const fixed = [...held.map(carrierOf), ...scene.others].map((carrier) => fixedSource(site, carrier));
  const grids = demands.flatMap((demand, index) =>
    [solverGroupOf(demand)].flat().flatMap((group) => groupGrid(group, index, site.termsOf(group)) ?? []),
  );
  const layout = createLayout(grids, finish(createGround(site, grids, fixed, effort)));
  const pools = grids.flatMap(({ groupIndex }, index) =>
    demands[groupIndex].holders.map(({ id }): [string, Pool] => [id, layout.pools[index]]),
  );
  return { layout, grids, pools: new Map(pools) };
}
