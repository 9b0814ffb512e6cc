// A plan in words and figures, once for the screen, the sheet, the exports and the command line.
import { powerLimitText } from '../regions/usableSpectrum';
import { listOf } from '../base/format';
import { blockLabel } from '../gear/coverage';
import type { GearItem } from '../gear/gearItem';
import { switchCode } from '../gear/switchCode';
import { isAboveTv, isVhf } from '../regions/channels';
import type { Plan, PlanUnit, Tuning } from './plan';

export const INSIDE_MARK = 'inside contour';

export interface PlanRow {
  name: string;
  /** The gear's nickname. */
  group: string;
  /** The block's label. */
  gear: string;
  frequencyKhz: number;
  switchCode: string | null;
  channel: number | null;
  verdict: string;
  power: string;
  insideContour: boolean;
  spare: boolean;
}

export interface Leftover {
  name: string;
  group: string;
  text: string;
}

/** A unit that has a frequency, or a spare. */
export interface PlanEntry {
  name: string;
  item: GearItem;
  tuning: Tuning;
  /** Null for a spare. */
  unit: PlanUnit | null;
}

/** The units that have a frequency, by gear, and then the spares. */
export function entriesOf({ gear, units, spares }: Plan): PlanEntry[] {
  const tuned = gear.flatMap((item) =>
    units.flatMap((unit) =>
      unit.gearId === item.id && unit.tuning ? { name: unit.name, item, tuning: unit.tuning, unit } : [],
    ),
  );
  const held = gear.flatMap((item) =>
    spares
      .filter(({ gearId }) => gearId === item.id)
      .map(({ tuning }, index) => ({
        name: `${item.nickname} spare ${index + 1}`,
        item,
        tuning,
        unit: null,
      })),
  );
  return [...tuned, ...held];
}

/** The entries as flat rows. `channel` is null above the TV band. */
export function planRows(plan: Plan): PlanRow[] {
  return entriesOf(plan).map(
    ({ name, item, unit, tuning: { frequencyKhz, channel, verdict, power, grade } }) => ({
      name,
      group: item.nickname,
      gear: blockLabel(item.block),
      frequencyKhz,
      switchCode: switchCode(item.block, frequencyKhz),
      channel: isAboveTv(channel) ? null : channel,
      verdict,
      power,
      insideContour: grade === 'inside',
      spare: unit === null,
    }),
  );
}

/** The units that have no frequency, each with the reason and what would help, or the channels to use. */
export function planLeftovers({ gear, units }: Plan): Leftover[] {
  return gear.flatMap((item) =>
    units
      .filter(({ gearId, tuning }) => gearId === item.id && !tuning)
      .map(({ name, shortfall }) => ({ name, group: item.nickname, text: shortfall ?? 'Not planned yet.' })),
  );
}

/** What every copy of the plan must say. */
export function planNotes({ gear, units, spares, licensed, otherSites }: Plan): string[] {
  const tunings = [...units, ...spares].flatMap(({ tuning }) => tuning ?? []);
  const onVhf = tunings.find(({ channel }) => isVhf(channel));
  const aboveTv = tunings.find(({ channel }) => isAboveTv(channel));
  const envelopes = gear.filter(({ block }) => block.extent === 'envelope' && block.stepKhz !== null);
  return [
    powerLimitText(licensed),
    aboveTv && `Power limit above the TV band: ${aboveTv.power}.`,
    onVhf &&
      `Power limit on VHF: ${onVhf.power}. Contours are unchecked there, so a channel with strong TV is treated as inside one.`,
    [...tunings, ...units.flatMap(({ suggested }) => suggested)].some(({ grade }) => grade === 'inside') &&
      `Frequencies marked “${INSIDE_MARK}” are probably inside a TV station’s service area, where FCC rules bar mics unless a licensee’s exception applies.`,
    envelopes.length > 0 &&
      `The listed range is an outer limit for ${envelopes.length > 2 ? `${envelopes.length} gear items` : listOf(envelopes.map(({ nickname }) => nickname))}. If a unit tunes less, enter its own range in Gear.`,
    otherSites.length > 0 && `Also planned for ${listOf(otherSites.map(({ name }) => name))}.`,
  ].filter((note) => typeof note === 'string');
}
