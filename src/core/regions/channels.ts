import { intersectRanges, type RangeKhz } from '../base/ranges';
import { BAND_PLANS, US_BAND_PLAN, type BandPlan } from './bandPlans';
import type { Country } from './countries';

const { vhfChannels, uhfChannels, reservedChannel, channelWidthKhz } = US_BAND_PLAN;

/** Carriers keep this far from the edge of a channel or a band. */
export const EDGE_GUARD_KHZ = 250;

export const isVhf = (channel: number): boolean => channel < uhfChannels[0];
export const isAboveTv = (channel: number): boolean => channel >= reservedChannel;
export const isUhfTv = (channel: number): boolean => !isVhf(channel) && !isAboveTv(channel);

function rangeIn(plan: BandPlan, channel: number): RangeKhz {
  const run = plan.runs.find(({ firstChannel }) => channel >= firstChannel);
  if (!run) throw new RangeError(`There is no TV channel ${channel}`);
  const low = run.lowKhz + (channel - run.firstChannel) * plan.channelWidthKhz;
  return [low, low + plan.channelWidthKhz];
}

export function channelRangeKhz(channel: number): RangeKhz {
  return rangeIn(US_BAND_PLAN, channel);
}

export function channelCentreMHz(channel: number): number {
  return (channelRangeKhz(channel)[0] + channelWidthKhz / 2) / 1000;
}

/** The US channel from 7 to 51 that holds a frequency, if any. An edge belongs to the channel above it. */
export function channelAt(frequencyKhz: number): number | undefined {
  const channels = frequencyKhz < US_BAND_PLAN.uhfKhz[0] ? vhfChannels : uhfChannels;
  return channels[Math.floor((frequencyKhz - channelRangeKhz(channels[0])[0]) / channelWidthKhz)];
}

/** Neighbours in frequency, so 13 and 14 are not adjacent. */
export function adjacentChannels(channel: number): number[] {
  const centreMHz = channelCentreMHz(channel);
  return [channel - 1, channel + 1].filter(
    (other) => other >= 2 && Math.abs(channelCentreMHz(other) - centreMHz) * 1000 === channelWidthKhz,
  );
}

/** A country's own UHF channels. */
export function uhfGridOf(country: Country): { channel: number; rangeKhz: RangeKhz }[] {
  const plan = BAND_PLANS[country];
  return plan.uhfChannels.map((channel) => ({ channel, rangeKhz: rangeIn(plan, channel) }));
}

/** `21–29, 31`, from ascending channels. */
export function channelRuns(channels: readonly number[]): string {
  const runs: number[][] = [];
  for (const channel of channels) {
    const run = runs[runs.length - 1];
    if (run?.[1] === channel - 1) run[1] = channel;
    else runs.push([channel, channel]);
  }
  return runs.map(([first, last]) => (first === last ? first : `${first}–${last}`)).join(', ');
}

/** The local UHF channels that the ranges touch, as `channel 38` or `channels 21–29, 31`. Empty if none. */
export function describeChannels(rangesKhz: readonly RangeKhz[], country: Country): string {
  const touched = uhfGridOf(country).flatMap(({ channel, rangeKhz }) =>
    intersectRanges(rangesKhz, [rangeKhz]).length > 0 ? channel : [],
  );
  return touched.length === 0
    ? ''
    : `${touched.length === 1 ? 'channel' : 'channels'} ${channelRuns(touched)}`;
}
