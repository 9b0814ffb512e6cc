import type { RangeKhz } from './ranges';

export const CHANNEL_WIDTH_KHZ = 6000;
export const FIRST_UHF_CHANNEL = 14;
export const LAST_TV_CHANNEL = 36;

/** The first channel of each unbroken run of the US grid, and its low edge in kHz (47 CFR 73.603). */
const RUNS = [
  [14, 470_000],
  [7, 174_000],
  [5, 76_000],
  [2, 54_000],
];

export function channelsBetween(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export const VHF_CHANNELS = channelsBetween(7, 13);
/** UHF channels that still carry television. */
export const TV_CHANNELS = channelsBetween(FIRST_UHF_CHANNEL, LAST_TV_CHANNEL);
/** The UHF grid as it stood before the repack: the advisory has a row for each. */
export const UHF_CHANNELS = channelsBetween(FIRST_UHF_CHANNEL, 51);

export function channelRangeKhz(channel: number): RangeKhz {
  const run = RUNS.find(([first]) => channel >= first);
  if (!run) throw new RangeError(`There is no TV channel ${channel}`);
  const low = run[1] + (channel - run[0]) * CHANNEL_WIDTH_KHZ;
  return [low, low + CHANNEL_WIDTH_KHZ];
}

export const UHF_TV_KHZ: RangeKhz = [
  channelRangeKhz(FIRST_UHF_CHANNEL)[0],
  channelRangeKhz(LAST_TV_CHANNEL)[1],
];

export function channelCentreMHz(channel: number): number {
  return (channelRangeKhz(channel)[0] + CHANNEL_WIDTH_KHZ / 2) / 1000;
}

/** The channel from 7 to 51 that holds a frequency, if any. An edge belongs to the channel above it. */
export function channelAt(frequencyKhz: number): number | undefined {
  return [...VHF_CHANNELS, ...UHF_CHANNELS].find((channel) => {
    const [low, high] = channelRangeKhz(channel);
    return frequencyKhz >= low && frequencyKhz < high;
  });
}

/** Neighbours in frequency, so 13 and 14 are not adjacent. */
export function adjacentChannels(channel: number): number[] {
  const centreMHz = channelCentreMHz(channel);
  return [channel - 1, channel + 1].filter(
    (other) => other >= 2 && Math.abs(channelCentreMHz(other) - centreMHz) * 1000 === CHANNEL_WIDTH_KHZ,
  );
}
