// The one way in which units and spares get frequencies. Nothing that is held moves here.
import { asPart, type Steps } from '../../base/steps';
import { isWorkable } from '../../outlook/reach';
import { isInside } from '../airwaves';
import type { Placement, Scene } from '../scene';
import { placeByReach } from './byReach';
import { narrowed, type Demand } from './demands';
import { withRoleGap } from './rolesApart';
import type { Effort } from './solveFor';

/** How many are placed, allowed, and likely to work. */
function tally({ airwaves }: Scene, placed: readonly Placement[]): number[] {
  const spots = placed.map(({ frequencyKhz }) => airwaves.spotAt(frequencyKhz));
  return [spots, spots.filter((spot) => !isInside(spot)), spots.filter(({ reach }) => isWorkable(reach))].map(
    ({ length }) => length,
  );
}

export function* placeUnits(
  scene: Scene,
  held: readonly Placement[],
  wanted: readonly Demand[],
  effort: Effort,
): Steps<Placement[]> {
  const isReserved = (channel: number | null): boolean =>
    scene.reservedChannels.some((reserved) => reserved === channel);
  let demands = wanted;
  let placed = yield* asPart(placeByReach(scene, held, demands, effort), 0, 0.8);
  if (placed.some(({ frequencyKhz }) => isReserved(scene.airwaves.spotAt(frequencyKhz).channel))) {
    const elsewhere = narrowed(wanted, { stretch: ({ channel }) => !isReserved(channel) });
    const polite = yield* asPart(placeByReach(scene, held, elsewhere, effort), 0.8, 0.9);
    const needed = tally(scene, placed);
    if (tally(scene, polite).every((count, index) => count >= needed[index]))
      [demands, placed] = [elsewhere, polite];
  }
  return yield* asPart(withRoleGap(scene, held, demands, placed, effort), 0.9, 1);
}
