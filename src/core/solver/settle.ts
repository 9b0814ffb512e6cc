import { claimOf } from './claims';
import { place, putBack, unplace, type Layout, type Placement, type Task } from './layout';
import { fill, inTurn, nextClaim, nextPool } from './moves';
import { frequencyAt, isShort, roomLeft, tierAt, type Pool } from './pool';

/** Takes a unit out and gives its room to the strongest claim, in the best tier. Says whether anything changed. */
function reconsider(layout: Layout, unit: Placement): boolean {
  const owner = layout.pools[unit.poolIndex];
  unplace(layout, unit);
  const stronger = layout.pools.filter((pool) => nextClaim(pool) > nextClaim(owner));
  const taker = nextPool(layout, inTurn, stronger) ?? owner;
  roomLeft(taker);
  const bestKhz = frequencyAt(taker, taker.firstPoint);
  const stays = taker === owner && tierAt(owner, bestKhz) === unit.tier;
  if (stays) putBack(layout, unit);
  else place(layout, taker, bestKhz);
  return !stays;
}

function isOutranked({ pools, board }: Layout, owner: Pool): boolean {
  const claim = claimOf(owner.group, owner.placed);
  board.effort.work += 3 * pools.length;
  return pools.some(
    (pool) => isShort(pool) && nextClaim(pool) > claim && board.site.meet(pool.terms, owner.terms),
  );
}

/**
 * In a full layout, leaves no missing unit that could be added, or could replace one with a weaker claim, and no unit that
 * could move to an earlier tier.
 */
export function* settle(layout: Layout): Task {
  const { placements, pools } = layout;
  const settled = new Set<Placement>();
  // A unit that is reconsidered goes to the back, so after a change the others have their turn first.
  for (let index = 0; index < placements.length;) {
    const unit = placements[index];
    const owner = pools[unit.poolIndex];
    const bestTier = owner.tracks[0].tier;
    if (settled.has(unit) || (unit.tier === bestTier && !isOutranked(layout, owner))) index++;
    else if (reconsider(layout, unit)) {
      yield* fill(layout, inTurn);
      settled.clear();
      index = 0;
    } else settled.add(placements[placements.length - 1]);
    yield;
  }
}
