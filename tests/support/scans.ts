// Synthetic scans. Browser tests use this too, so it imports nothing through an alias.
import { channelRangeKhz } from '../../src/core/regions/channels';

export interface ScanOptions {
  /** Channels that carry television: a list, or each channel's height above the floor in dB. */
  occupied?: number[] | Record<number, number>;
  /** Narrow carriers, 200 kHz wide and 40 dB above the floor. */
  carriersKhz?: number[];
  lowKhz?: number;
  highKhz?: number;
  stepKhz?: number;
  floorDbm?: number;
  /** How much higher the floor is at the top of the scan. */
  slopeDb?: number;
  /** Standard deviation of each point. */
  noiseDb?: number;
  /** False gives square plateaus, with no pilot, skirt or notch. */
  shaped?: boolean;
  seed?: number;
}

/** An ATSC signal's height at a distance above its channel's low edge. */
function televisionDb(offsetKhz: number, heightDb: number): number {
  if (Math.abs(offsetKhz - 310) < 30) return heightDb + 8;
  const insideKhz = Math.min(offsetKhz, 6000 - offsetKhz);
  if (insideKhz >= 300) return heightDb;
  return insideKhz >= 0 ? heightDb - (300 - insideKhz) / 12 : heightDb - 25 + insideKhz / 40;
}

/** Seeded noise with a standard deviation of 1. */
export function noiseSource(seed: number): () => number {
  let state = (seed * 7919 + 1) % 2147483647;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  return () => (random() + random() + random() - 1.5) * 2;
}

/** Pairs of kHz and dBm. By default, noise from 470 to 608 MHz in 25 kHz steps. */
export function scanPoints(options: ScanOptions = {}): [number, number][] {
  const { lowKhz = 470_000, highKhz = 608_000, stepKhz = 25, floorDbm = -105, slopeDb = 0 } = options;
  const { occupied = [], carriersKhz = [], noiseDb = 1, shaped = true } = options;
  const heights = Array.isArray(occupied)
    ? occupied.map((channel) => [channel, 35])
    : Object.entries(occupied);
  const stations = heights.map(([channel, heightDb]) => [
    channelRangeKhz(Number(channel))[0],
    Number(heightDb),
  ]);
  const noise = noiseSource(options.seed ?? 1);

  return Array.from({ length: Math.floor((highKhz - lowKhz) / stepKhz + 1e-6) + 1 }, (_, index) => {
    const khz = lowKhz + index * stepKhz;
    let aboveDb = carriersKhz.some((carrier) => Math.abs(carrier - khz) <= 100) ? 40 : 0;
    for (const [edgeKhz, heightDb] of stations) {
      const square = khz >= edgeKhz && khz < edgeKhz + 6000 ? heightDb : 0;
      aboveDb = Math.max(aboveDb, shaped ? televisionDb(khz - edgeKhz, heightDb) : square);
    }
    const level = floorDbm + (slopeDb * (khz - lowKhz)) / (highKhz - lowKhz) + aboveDb + noise() * noiseDb;
    return [khz, Math.round(level * 10) / 10 || 0];
  });
}

/** The same scan as a Workbench CSV: MHz and dBm. */
export function scanCsv(options: ScanOptions = {}): string {
  return scanPoints(options)
    .map(([khz, level]) => `${(khz / 1000).toFixed(Number.isInteger(khz) ? 3 : 6)},${level.toFixed(1)}\n`)
    .join('');
}
