// What one gear item can tune of a plan's spectrum.
import { adviseOn, EDGE_GUARD_KHZ, type GearAdvice } from '../outlook/gearOutlook';
import type { Outlook } from '../outlook/outlook';
import type { Block, GearItem } from '../gear/gearItem';
import { needsWholeChannel } from '../gear/profiles';
import { intersectRanges, type RangeKhz } from '../base/ranges';
import type { Spectrum, Stretch } from './sites';

/** US carriers sit on multiples of this (47 CFR 15.236(f)(1), 74.802(c)). */
const US_GRID_KHZ = 25;

interface Grid {
  /** Each range starts on a frequency that the unit may take. */
  tuningKhz: RangeKhz[];
  stepKhz: number;
}

export interface Room {
  item: GearItem;
  advice: GearAdvice;
  /** Null for gear that gets channels, because its frequencies aren't known. */
  grid: Grid | null;
  /** Best first, with those inside a contour last. */
  stretches: Stretch[];
}

/** The unit's own steps that are also on the US grid. A listed edge may be nominal, so none is near one. */
function gridOf(block: Block): Grid | null {
  const { stepKhz: ownStepKhz, rangesKhz } = block;
  if (ownStepKhz === null || needsWholeChannel(block)) return null;
  let stepKhz = ownStepKhz;
  while (stepKhz % US_GRID_KHZ !== 0) stepKhz += ownStepKhz;
  const tuningKhz = rangesKhz.flatMap(([low, high]): RangeKhz[] => {
    const fromKhz = low + Math.ceil(EDGE_GUARD_KHZ / ownStepKhz) * ownStepKhz;
    const toKhz = high - EDGE_GUARD_KHZ;
    for (let khz = fromKhz; khz < fromKhz + stepKhz && khz <= toKhz; khz += ownStepKhz) {
      if (khz % US_GRID_KHZ === 0) return [[khz, toKhz]];
    }
    return [];
  });
  return { tuningKhz, stepKhz };
}

export function roomFor(item: GearItem, outlook: Outlook, { stretches }: Spectrum): Room {
  const advice = adviseOn(item, outlook);
  // An envelope is trusted in the UHF TV band only: beyond it, the model and its country setting decide.
  const isEnvelope = item.block.extent === 'envelope';
  const suggested = new Set(
    [...advice.ranked, ...(isEnvelope ? [] : advice.rankedVhf)].map(({ channel }) => channel),
  );
  const fallbackKhz =
    isEnvelope || needsWholeChannel(item.block) ? [] : advice.fallbacks.flatMap(({ rangesKhz }) => rangesKhz);
  return {
    item,
    advice,
    grid: gridOf(item.block),
    stretches: stretches.filter(({ grade, channel, rangeKhz }) =>
      grade === 'lowPower' ? intersectRanges([rangeKhz], fallbackKhz).length > 0 : suggested.has(channel),
    ),
  };
}

export function keepStretches(room: Room, keeps: (stretch: Stretch) => boolean): Room {
  return { ...room, stretches: room.stretches.filter(keeps) };
}

export function outsideContours(room: Room): Room {
  return keepStretches(room, ({ grade }) => grade !== 'inside');
}

/** Whether the channels inside the contours could serve a unit that the others did not. */
export function wouldGainInside(room: Room): boolean {
  const outsideCount = outsideContours(room).stretches.length;
  return outsideCount < room.stretches.length && (room.grid !== null || outsideCount === 0);
}
