import type { Effort } from './board';
import type { GroupGrid } from './grid';
import { createLayout, openCells, type Task } from './layout';
import type { Carrier, Group, ShortfallCause } from './problem';
import { NO_PRODUCTS } from './spacingProfile';

/** Why each group could take no further unit: it would have room but for the products, or not even then. */
export function* findCauses(
  grids: readonly GroupGrid[],
  carriers: readonly Carrier[],
  effort: Effort,
): Task<ShortfallCause[]> {
  const layout = yield* createLayout(
    grids.map((grid) => ({
      ...grid,
      group: { ...grid.group, profile: { ...grid.group.profile, ...NO_PRODUCTS } },
    })),
    carriers.map((carrier) => ({ ...carrier, profile: { ...carrier.profile, ...NO_PRODUCTS } })),
    effort,
  );
  return layout.slots.map((slot) => {
    if (slot.runs.length === 0) return 'noSpectrum';
    return openCells(layout, slot).length === 0 ? 'spacing' : 'intermodulation';
  });
}

export function describeShortfall(cause: ShortfallCause, { profile }: Group): string {
  switch (cause) {
    case 'noSpectrum':
      return 'It tunes no frequency in the allowed spectrum. Allow a channel inside its band, or use gear in another band.';
    case 'spacing':
      return `No frequency that it tunes keeps the spacing (${profile.spacingKhz} kHz or more) from every other carrier. Allow more channels, use fewer units or choose a mode with closer spacing.`;
    case 'intermodulation':
      return `Every frequency with enough spacing would suffer or cause intermodulation. Allow more channels, use fewer units, or ${profile.im3ThreeKhz > 0 ? 'accept a smaller A+B-C margin' : 'accept smaller margins on the gear that has them'}.`;
    case 'tooLarge':
      return 'The request is too large to finish. Split it into smaller plans, or use a coarser tuning step.';
  }
}
