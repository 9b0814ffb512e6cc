// A plan in words and figures, once for the screen, the sheet, the exports and the command line.
import { powerLimitText } from '../advisory/usableSpectrum';
import { listOf } from '../format';
import { blockLabel } from '../gear/coverage';
import type { GearItem } from '../gear/gearItem';
import { switchCode } from '../gear/switchCode';
import { FIRST_UHF_CHANNEL, LAST_TV_CHANNEL } from '../spectrum/channels';
import type { Plan, Tuning } from './plan';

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

function rowOf(name: string, item: GearItem, tuning: Tuning, spare: boolean): PlanRow {
  const { frequencyKhz, channel, verdict, power, grade } = tuning;
  return {
    name,
    group: item.nickname,
    gear: blockLabel(item.block),
    frequencyKhz,
    switchCode: switchCode(item.block, frequencyKhz),
    channel: channel > LAST_TV_CHANNEL ? null : channel,
    verdict,
    power,
    insideContour: grade === 'inside',
    spare,
  };
}

/** The units that have a frequency, by gear, and then the spares. `channel` is null above the TV band. */
export function planRows({ gear, units, spares }: Plan): PlanRow[] {
  const unitRows = gear.flatMap((item) =>
    units.flatMap(({ gearId, name, tuning }) =>
      gearId === item.id && tuning ? rowOf(name, item, tuning, false) : [],
    ),
  );
  const spareRows = gear.flatMap((item) =>
    spares
      .filter(({ gearId }) => gearId === item.id)
      .map(({ tuning }, index) => rowOf(`${item.nickname} spare ${index + 1}`, item, tuning, true)),
  );
  return [...unitRows, ...spareRows];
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
export function planNotes({ units, spares, licensed, otherSites }: Plan): string[] {
  const tunings = [...units, ...spares].flatMap(({ tuning }) => tuning ?? []);
  const onVhf = tunings.find(({ channel }) => channel < FIRST_UHF_CHANNEL);
  const aboveTv = tunings.find(({ channel }) => channel > LAST_TV_CHANNEL);
  return [
    powerLimitText(licensed),
    aboveTv && `Power limit above 614 MHz: ${aboveTv.power}.`,
    onVhf && `Power limit on VHF: ${onVhf.power}. The contour rule is unchecked there.`,
    tunings.some(({ grade }) => grade === 'inside') &&
      `Frequencies marked “${INSIDE_MARK}” are probably inside a TV station’s service area, where FCC rules bar mics unless a licensee’s exception applies.`,
    otherSites.length > 0 && `Also planned for ${listOf(otherSites.map(({ name }) => name))}.`,
  ].filter((note) => typeof note === 'string');
}
