import type { RangeKhz } from '../base/ranges';
import type { Country } from './countries';

/** How a country numbers its TV channels. */
export interface BandPlan {
  channelWidthKhz: number;
  /** The first channel of each unbroken run and its low edge, highest run first. */
  runs: { firstChannel: number; lowKhz: number }[];
  uhfChannels: number[];
}

export function channelsBetween(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** 47 CFR 73.603, with the UHF grid as it stood before the repack: an advisory has a row for each channel. */
export const US_BAND_PLAN = {
  channelWidthKhz: 6000,
  runs: [
    { firstChannel: 14, lowKhz: 470_000 },
    { firstChannel: 7, lowKhz: 174_000 },
    { firstChannel: 5, lowKhz: 76_000 },
    { firstChannel: 2, lowKhz: 54_000 },
  ],
  vhfChannels: channelsBetween(7, 13),
  vhfKhz: [174_000, 216_000] as RangeKhz,
  uhfChannels: channelsBetween(14, 51),
  uhfKhz: [470_000, 698_000] as RangeKhz,
  /** The UHF channels that still carry television. */
  tvChannels: channelsBetween(14, 36),
  tvKhz: [470_000, 608_000] as RangeKhz,
  /** For radio astronomy and medical telemetry. */
  reservedChannel: 37,
  guardBandChannel: 38,
  /** What is left to mics above television: part of the guard band, and the duplex gap. */
  piecesKhz: [
    [614_000, 616_000],
    [653_000, 663_000],
  ] as RangeKhz[],
  /** Sold to mobile networks. A transmitter able to tune here may be barred on every frequency (FCC 17-95). */
  mobileKhz: [
    [617_000, 652_000],
    [663_000, 806_000],
  ] as RangeKhz[],
  /** Carriers sit on multiples of this (47 CFR 15.236(f)(1), 74.802(c)). */
  carrierGridKhz: 25,
};

const UK_BAND_PLAN: BandPlan = {
  channelWidthKhz: 8000,
  runs: [{ firstChannel: 21, lowKhz: 470_000 }],
  uhfChannels: channelsBetween(21, 49),
};

export const BAND_PLANS: Record<Country, BandPlan> = {
  US: US_BAND_PLAN,
  CA: US_BAND_PLAN,
  MX: US_BAND_PLAN,
  UK: UK_BAND_PLAN,
};
