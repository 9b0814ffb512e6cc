import type { Country } from '../places/place';
import { channelRangeKhz, channelsBetween, UHF_CHANNELS } from '../spectrum/channels';
import { intersectRanges, type RangeKhz } from '../spectrum/ranges';

export interface GridChannel {
  channel: number;
  rangeKhz: RangeKhz;
}

const UK = { first: 21, last: 49, lowKhz: 470_000, widthKhz: 8000 };

const AMERICAN_GRID = UHF_CHANNELS.map((channel): GridChannel => ({
  channel,
  rangeKhz: channelRangeKhz(channel),
}));
const UK_GRID = channelsBetween(UK.first, UK.last).map((channel): GridChannel => {
  const lowKhz = UK.lowKhz + (channel - UK.first) * UK.widthKhz;
  return { channel, rangeKhz: [lowKhz, lowKhz + UK.widthKhz] };
});

/** A country's own UHF channel numbers: 8 MHz wide in the UK, and 6 MHz in North America. */
export function uhfGridOf(country: Country): GridChannel[] {
  return country === 'UK' ? UK_GRID : AMERICAN_GRID;
}

/** The local UHF channels that the ranges touch, as `channel 38` or `channels 21–29, 31`. Empty if none. */
export function describeChannels(rangesKhz: readonly RangeKhz[], country: Country): string {
  const touched = uhfGridOf(country).filter(
    ({ rangeKhz }) => intersectRanges(rangesKhz, [rangeKhz]).length > 0,
  );
  const runs: number[][] = [];
  for (const { channel } of touched) {
    const run = runs[runs.length - 1];
    if (run?.[1] === channel - 1) run[1] = channel;
    else runs.push([channel, channel]);
  }
  const numbers = runs.map(([first, last]) => (first === last ? first : `${first}–${last}`)).join(', ');
  return numbers && `${touched.length === 1 ? 'channel' : 'channels'} ${numbers}`;
}
