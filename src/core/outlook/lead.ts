// Which channels an answer names. The advisory, the sheet and Saved all choose them here.
import { listOf } from '../base/format';
import { intersectRanges, type RangeKhz } from '../base/ranges';
import { remembered } from '../base/remembered';
import { coverage } from '../gear/coverage';
import type { GearItem } from '../gear/gearItem';
import { needsWholeChannel, profileOf } from '../gear/profiles';
import { isBarredInUs } from '../gear/usStanding';
import { channelRangeKhz, EDGE_GUARD_KHZ, isVhf } from '../regions/channels';
import type { Prospect } from './prospects';

/** How many channels a screen or sheet suggests. */
export const BEST_COUNT = 3;

export type Tuner = Pick<GearItem, 'block' | 'kind' | 'profile' | 'usCompliant'>;

/** What the item tunes of the ranges, less any sliver too narrow for two of its carriers. */
export function usableParts(item: Tuner, rangesKhz: readonly RangeKhz[]): RangeKhz[] {
  if (needsWholeChannel(item.block)) return [];
  const neededKhz = 2 * EDGE_GUARD_KHZ + profileOf(item).profile.spacingKhz;
  return intersectRanges(item.block.rangesKhz, rangesKhz).filter(([low, high]) => high - low >= neededKhz);
}

/** An envelope is trusted in UHF only: beyond it, the model decides. */
function tunes(item: Tuner, channel: number): boolean {
  if (item.block.extent === 'envelope' && isVhf(channel)) return false;
  const whole = [channelRangeKhz(channel)];
  const covers = coverage(item.block, whole);
  return covers === 'partial' ? usableParts(item, whole).length > 0 : covers === 'full';
}

/** It is the same at every venue, and an edited item is a new object. */
const tunedBy = new WeakMap<Tuner, (channel: number) => boolean>();

function worksIn(item: Tuner): (channel: number) => boolean {
  return remembered(tunedBy, item, () => {
    const known: boolean[] = [];
    return isBarredInUs(item) ? () => false : (channel) => (known[channel] ??= tunes(item, channel));
  });
}

/** The TV channels in which the item can work. */
export function usableBy<Channel extends { channel: number }>(
  item: Tuner,
  channels: readonly Channel[],
): Channel[] {
  const works = worksIn(item);
  return channels.filter(({ channel }) => works(channel));
}

/** Those that any of the gear can use. With no gear, those in UHF. */
export function usableByAny<Channel extends { channel: number }>(
  gear: readonly Tuner[],
  channels: readonly Channel[],
): Channel[] {
  const each = gear.map(worksIn);
  return channels.filter(({ channel }) =>
    gear.length === 0 ? !isVhf(channel) : each.some((works) => works(channel)),
  );
}

/** The best channels, and how good they are. */
export interface Lead extends Pick<Prospect, 'reach' | 'permission' | 'busy'> {
  /** Up to three, ascending. */
  channels: number[];
  /** How many further channels are as good. */
  moreCount: number;
}

export function leadOf(ranked: readonly Prospect[]): Lead | null {
  if (ranked.length === 0) return null;
  const [{ reach, permission, busy, channel }] = ranked;
  const alike = ranked.filter(
    (each) =>
      each.reach === reach && each.permission === permission && isVhf(each.channel) === isVhf(channel),
  );
  const channels = alike.slice(0, BEST_COUNT).map((each) => each.channel);
  return {
    reach,
    permission,
    busy,
    channels: channels.sort((a, b) => a - b),
    moreCount: alike.length - channels.length,
  };
}

/** `TV 17 and 19`, for a sentence. A receiver's "channel 17" is something else, so the TV is never left off. */
export function tvPhrase(channels: readonly number[]): string {
  return `TV ${listOf(channels)}`;
}

/** `TV 17, 19`, for a line of a list. */
export function tvList(channels: readonly number[]): string {
  return `TV ${channels.join(', ')}`;
}
