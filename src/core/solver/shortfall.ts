import { finish } from '../base/steps';
import type { Source } from './board';
import { createGround, createLayout } from './layout';
import { roomLeft } from './pool';
import type { Group, ShortfallCause } from './problem';
import type { Search } from './search';
import { NO_PRODUCTS } from './spacingProfile';

/** Why each group could take no further unit: it would have room but for the products, or not even then. */
export function findCauses({ grids, best, ground }: Search): ShortfallCause[] {
  const spacingOnly = <Item extends Pick<Source, 'terms'>>(item: Item): Item => ({
    ...item,
    terms: { ...item.terms, ...NO_PRODUCTS },
  });
  const [plain, fixed] = [grids.map(spacingOnly), [...ground.sources, ...best].map(spacingOnly)];
  const { pools } = createLayout(plain, finish(createGround(ground.site, plain, fixed, { work: 0 })));
  return pools.map((pool) => (roomLeft(pool) === 0 ? 'spacing' : 'intermodulation'));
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
