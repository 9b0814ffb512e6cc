import type { CatalogBlock } from '../../gear/catalogue';
import { adopt, kitAsText, type TypedKit } from '../../plan/festival/typedKits';
import type { FrequencyEntry } from '../lists/frequencyFile';
import { inventoryOf } from '../lists/inventory';
import { asGear, type Identity } from './asGear';

const IEM_WORDS = /\b(iems?|ifbs?|ears?|mix)(\b|\d)/i;

/** A guest's list, added to their gear. A frequency with no gear named goes to the first item of its kind that tunes it. */
export function asKits(
  entries: readonly FrequencyEntry[],
  chosen: readonly TypedKit[],
  catalogue: readonly CatalogBlock[],
  newIdentity: () => Identity,
): TypedKit[] {
  const onAir = entries.map((entry): FrequencyEntry => ({
    ...entry,
    backup: false,
    gear: entry.gear ?? { kind: IEM_WORDS.test(entry.name ?? '') ? 'iem' : 'mic' },
  }));
  const kits = [...chosen];
  for (const { item, group, numbers } of asGear(inventoryOf(onAir, catalogue), [], newIdentity)) {
    const arrivesKhz = Object.fromEntries(
      group.units.map((unit, index) => [numbers[index], unit.frequencyKhz]),
    );
    let stray: TypedKit | null = kitAsText({ item, arrivesKhz });
    for (const [index, { item: own }] of chosen.entries()) {
      const mayBeIt = item.catalogBlockId
        ? item.catalogBlockId === own.catalogBlockId
        : item.block.series === '';
      if (stray && mayBeIt && own.kind === item.kind)
        ({ kit: kits[index], stray } = adopt(kits[index], stray));
    }
    if (stray) kits.push(stray);
  }
  return kits;
}
