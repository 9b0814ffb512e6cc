// Turns a file's entries into the gear of the user's own show.
import type { RangeKhz } from '../../base/ranges';
import { unusedNickname, type CatalogBlock } from '../../gear/catalogue';
import { blockLabel, nominalRangesKhz } from '../../gear/coverage';
import type { Block } from '../../gear/gearItem';
import type { SpacingProfile } from '../../solver/spacingProfile';
import type { FrequencyEntry } from './frequencyFile';
import { gearMatcher, type GearMatch } from './matchGear';

/** What one gear item may hold. A label leaves room in a nickname for a number such as ` (2)`. */
const MAX_UNITS = 64;
const MAX_LABEL_LENGTH = 34;
const STEPS_KHZ = [25, 5];
/** Hardly any unit tunes across one of these, so unknown gear on either side is not one item. */
const DIVIDES_KHZ = [100_000, 300_000, 900_000, 1_200_000];

interface InventoryUnit {
  name?: string;
  frequencyKhz: number;
  zone?: string;
}

/** Units that can be one gear item. */
export interface InventoryGroup {
  block: CatalogBlock | null;
  /** Set where `block` is null. It is `unconfirmed` if its range is only the span of its frequencies. */
  customBlock?: Block;
  /** Distinct among the groups, and short enough for a nickname. */
  label: string;
  kind: 'mic' | 'iem';
  /** The file's own figures. */
  profile?: SpacingProfile;
  units: InventoryUnit[];
}

interface Alike extends GearMatch {
  entries: FrequencyEntry[];
}

function customBlockOf({ entries, sibling }: Alike): Block {
  const { maker, series, model, band, rangesKhz } = entries[0].gear ?? {};
  const frequencies = entries.map(({ frequencyKhz }) => frequencyKhz);
  const lowKhz = rangesKhz?.[0][0] ?? Math.min(...frequencies);
  const stepKhz = STEPS_KHZ.find((step) => frequencies.every((khz) => (khz - lowKhz) % step === 0)) ?? 1;
  // A range needs some width, even for a single frequency.
  const spanKhz: RangeKhz = [lowKhz, Math.max(lowKhz + stepKhz, ...frequencies)];
  return {
    maker: sibling?.maker ?? maker ?? '',
    series: sibling?.series ?? series ?? model ?? '',
    blockName: band ?? '',
    rangesKhz: rangesKhz ?? [spanKhz],
    extent: 'tuning',
    stepKhz,
    modulation: sibling?.modulation ?? 'analogue',
    unconfirmed: !rangesKhz,
  };
}

function gatherAlike(entries: readonly FrequencyEntry[], catalogue: readonly CatalogBlock[]): Alike[] {
  const matchGear = gearMatcher(catalogue);
  const groups = new Map<string, Alike>();
  for (const entry of entries) {
    const { gear = {}, frequencyKhz, profile } = entry;
    const match = matchGear(gear);
    // A unit on a frequency that the band can't tune is not of that band, whatever the file calls it.
    const tunes =
      match.block &&
      nominalRangesKhz(match.block).some(([low, high]) => frequencyKhz >= low && frequencyKhz <= high);
    const block = tunes ? match.block : null;
    const reach = gear.rangesKhz ?? DIVIDES_KHZ.findIndex((khz) => frequencyKhz < khz);
    const key = JSON.stringify([
      block?.id ?? [gear.maker, gear.series ?? gear.model, gear.band, reach],
      match.kind,
      profile,
    ]);
    const group = groups.get(key) ?? { ...match, block, entries: [] };
    groups.set(key, group);
    group.entries.push(entry);
  }
  return [...groups.values()];
}

function describe(alike: Alike): Omit<InventoryGroup, 'units'> {
  const {
    block,
    kind,
    entries: [{ profile }],
  } = alike;
  const common = { block, kind, ...(profile && { profile }) };
  if (block) return { ...common, label: blockLabel(block) };
  const customBlock = customBlockOf(alike);
  return {
    ...common,
    customBlock,
    label: `${customBlock.series} ${customBlock.blockName}`.trim() || blockLabel(customBlock),
  };
}

/** The gear in a file, in its order, without the backups. Gear that is not surely in the catalogue is custom. */
export function inventoryOf(
  entries: readonly FrequencyEntry[],
  catalogue: readonly CatalogBlock[],
): InventoryGroup[] {
  const groups: InventoryGroup[] = [];
  const labels: string[] = [];
  for (const alike of gatherAlike(
    entries.filter(({ backup }) => !backup),
    catalogue,
  )) {
    const group = describe(alike);
    const units = alike.entries.map(({ name, frequencyKhz, zone }) => ({
      ...(name && { name }),
      frequencyKhz,
      ...(zone && { zone }),
    }));
    for (let start = 0; start < units.length; start += MAX_UNITS) {
      const label = unusedNickname(group.label.slice(0, MAX_LABEL_LENGTH).trim(), labels);
      labels.push(label);
      groups.push({ ...group, label, units: units.slice(start, start + MAX_UNITS) });
    }
  }
  return groups;
}
