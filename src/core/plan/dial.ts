// The frequencies that a gear item can be set to.
import { isWithin, type RangeKhz } from '../base/ranges';
import type { Block, GearItem } from '../gear/gearItem';
import { presetIn, presetTableOf, type PresetTable } from '../gear/presets';
import { needsWholeChannel } from '../gear/profiles';
import { EDGE_GUARD_KHZ } from '../regions/channels';
import { US_BAND_PLAN } from '../regions/bandPlans';

export type Dial =
  /** Each range starts on a frequency that the unit may take. */
  | { kind: 'steps'; tuningKhz: RangeKhz[]; stepKhz: number }
  | { kind: 'presets'; table: PresetTable }
  /** Its presets aren't known, or it fills a TV channel, so it gets channels and no frequency. */
  | { kind: 'channels'; fillsChannel: boolean };

/** The unit's own steps that are also on the US grid. A listed edge may be nominal, so none is near one. */
function stepsOf({ rangesKhz }: Block, ownStepKhz: number): Dial {
  const { carrierGridKhz } = US_BAND_PLAN;
  let stepKhz = ownStepKhz;
  while (stepKhz % carrierGridKhz !== 0) stepKhz += ownStepKhz;
  const tuningKhz = rangesKhz.flatMap(([low, high]): RangeKhz[] => {
    const fromKhz = low + Math.ceil(EDGE_GUARD_KHZ / ownStepKhz) * ownStepKhz;
    const toKhz = high - EDGE_GUARD_KHZ;
    for (let khz = fromKhz; khz < fromKhz + stepKhz && khz <= toKhz; khz += ownStepKhz) {
      if (khz % carrierGridKhz === 0) return [[khz, toKhz]];
    }
    return [];
  });
  return { kind: 'steps', tuningKhz, stepKhz };
}

export function dialOf(item: GearItem): Dial {
  const { block } = item;
  if (needsWholeChannel(block)) return { kind: 'channels', fillsChannel: true };
  const table = presetTableOf(item);
  if (table) return { kind: 'presets', table };
  return block.stepKhz === null ? { kind: 'channels', fillsChannel: false } : stepsOf(block, block.stepKhz);
}

/** Whether a plan could give the item any frequency in the ranges. */
export function tunesAnyOf(
  dial: Dial,
  { rangesKhz: ownKhz }: Block,
  rangesKhz: readonly RangeKhz[],
): boolean {
  if (dial.kind === 'presets') {
    return dial.table.groups.some((group) =>
      group.some(({ frequencyKhz }) => isWithin(rangesKhz, frequencyKhz)),
    );
  }
  const { tuningKhz, stepKhz } = dial.kind === 'steps' ? dial : { tuningKhz: ownKhz, stepKhz: 1 };
  return tuningKhz.some(([first, last]) =>
    rangesKhz.some(
      ([low, high]) =>
        first + Math.max(0, Math.ceil((low - first) / stepKhz)) * stepKhz <= Math.min(high, last),
    ),
  );
}

/** Why the unit cannot be set to a frequency, if it cannot. Its owner knows its true edges, so they count here. */
export function whyUntunable(dial: Dial, { rangesKhz, stepKhz }: Block, frequencyKhz: number): string | null {
  const range = rangesKhz.find((each) => isWithin([each], frequencyKhz));
  if (!range) return 'Outside the gear’s band';
  if (dial.kind === 'presets' && dial.table.groups.some((group) => presetIn(group, frequencyKhz)))
    return null;
  if (stepKhz === null) return dial.kind === 'presets' ? 'Not one of the gear’s presets' : null;
  return (frequencyKhz - range[0]) % stepKhz === 0 ? null : `Not on the gear’s ${stepKhz} kHz steps`;
}
