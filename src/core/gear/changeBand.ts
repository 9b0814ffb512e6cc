import { gearItemFrom, unusedNickname, type CatalogBlock } from './catalogue';
import { blockLabel } from './coverage';
import { gearAsText, type TypedGear } from './typedGear';

/**
 * The form once another band is chosen. What was said of the old range (corrected, checked, compliant, its presets)
 * goes with it, and the user's own spacing stays only within a series. A nickname that only named the band
 * follows it.
 */
export function withBand(typed: TypedGear, band: CatalogBlock, takenNicknames: string[]): TypedGear {
  const { block, catalogBlockId } = typed.band;
  if (band.id === catalogBlockId) return typed;
  const namesBand = typed.nickname.replace(/ \(\d+\)$/, '') === blockLabel(block);
  const isSameSeries = band.maker === block.maker && band.series === block.series;
  return {
    ...gearAsText(gearItemFrom(band, { id: '', createdAt: '' })),
    nickname: namesBand ? unusedNickname(blockLabel(band), takenNicknames) : typed.nickname,
    quantity: typed.quantity,
    units: typed.units,
    cameraHop: typed.cameraHop,
    kind: isSameSeries || band.kind === 'both' ? typed.kind : band.kind,
    profile: isSameSeries ? typed.profile : null,
  };
}
