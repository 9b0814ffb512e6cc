// Factory groups and channels. Each bundled table has one second-hand source, so it is unconfirmed.
import tables from '../../../data/gear-presets.json';
import { groupsOf } from '../base/lists';
import type { GearItem, Preset } from './gearItem';

export interface PresetTable {
  /** The same for every item of one band, whose units then share a group. */
  band: string;
  /** The maker chose each group's channels to work together. */
  groups: Preset[][];
  unconfirmed: boolean;
}

/** The user's own table, or else the bundled one. */
export function presetTableOf({ block, presets }: Pick<GearItem, 'block' | 'presets'>): PresetTable | null {
  const { maker, series, blockName, rangesKhz } = block;
  const bundled = tables.find(
    (table) => table.maker === maker && table.series === series && table.band === blockName,
  );
  const all =
    presets.length > 0
      ? presets
      : bundled?.groups.flatMap(({ group, channels, frequenciesKhz }) =>
          channels
            .split(' ')
            .map((channel, index) => ({ group, channel, frequencyKhz: frequenciesKhz[index] })),
        );
  if (!all) return null;
  return {
    band: [maker, series, blockName, rangesKhz].join(),
    groups: groupsOf(all, ({ group }) => group),
    unconfirmed: presets.length === 0,
  };
}

export function presetIn(group: readonly Preset[], frequencyKhz: number): Preset | undefined {
  return group.find((preset) => preset.frequencyKhz === frequencyKhz);
}

/** The groups that hold the most of these frequencies. With none given, that is every group. */
export function groupsHolding({ groups }: PresetTable, frequenciesKhz: readonly number[]): Preset[][] {
  const counts = groups.map((group) => frequenciesKhz.filter((khz) => presetIn(group, khz)).length);
  return groups.filter((_, index) => counts[index] === Math.max(...counts));
}
