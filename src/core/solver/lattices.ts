// Chooses the lattice that each zone's carriers keep to. See `onLattice` for why they do.
import { COMMON_STEP_KHZ, type GroupGrid } from './grid';
import { mapDistances, type SpacingProfile } from './spacingProfile';

export interface ZoneLattice {
  zone: number;
  /** The widest of each distance among the zone's groups. */
  profile: SpacingProfile;
  latticeKhz: number;
}

const roundUp = (khz: number): number => Math.max(1, Math.ceil(khz / COMMON_STEP_KHZ)) * COMMON_STEP_KHZ;

/** The median 2A−B margin of the units that have one. */
function usualMarginKhz(grids: readonly GroupGrid[]): number {
  const guarded = grids.filter(({ terms }) => terms.im3TwoKhz > 0);
  guarded.sort((a, b) => b.terms.im3TwoKhz - a.terms.im3TwoKhz);
  let unitsToPass = guarded.reduce((sum, { target }) => sum + target, 0) / 2;
  return guarded.find(({ target }) => (unitsToPass -= target) <= 0)?.terms.im3TwoKhz ?? 0;
}

/** As wide as the margin of the most numerous products, which suits a plan that products limit. */
export function marginLattices(grids: readonly GroupGrid[]): ZoneLattice[] {
  const wanted = grids.filter(({ target }) => target > 0);
  return [...new Set(wanted.map(({ terms }) => terms.zone))].map((zone) => {
    const own = wanted.filter(({ terms }) => terms.zone === zone);
    const profile = mapDistances((name) => Math.max(...own.map(({ terms }) => terms[name])));
    return { zone, profile, latticeKhz: roundUp(profile.im3ThreeKhz || usualMarginKhz(own)) };
  });
}

/** Widens a lattice, by less than double, until it divides the spacing. That suits a plan that spacing limits. */
export function dividingSpacing(lattice: ZoneLattice): ZoneLattice {
  const spacingKhz = roundUp(lattice.profile.spacingKhz);
  for (let { latticeKhz } = lattice; latticeKhz < 2 * lattice.latticeKhz; latticeKhz += COMMON_STEP_KHZ) {
    if (spacingKhz % latticeKhz === 0) return { ...lattice, latticeKhz };
  }
  return lattice;
}
