// Instruments differ in floor and scale, so each file is judged alone and only the verdicts are merged.
import { channelRangeKhz } from '../regions/channels';
import { BIN_KHZ, emptyBins, holdInBin, pointsOf, pointsWithin, type Point } from './bins';
import type { Carrier } from './carriers';
import { judgeScan } from './judgeScan';
import type { ChannelReading, ScanReading } from './reading';
import { toTenths } from './statistics';

const SAME_FLOOR_DB = 3;
const NOISE_REACH_DB = 6;
/** A file that could not judge a channel, but measured this much there, stops another calling it clear. */
const TOO_LOUD_DBM = -75;
const STATES_BY_WEIGHT = ['occupied', 'clear', 'unmeasured'] as const;

export interface JudgedScan {
  points: Point[];
  reading: ScanReading;
}

/** Moves relative levels so that their floor lies on `floorDbm`. */
function alignFloor(scan: JudgedScan, floorDbm: number): JudgedScan {
  const { points, reading } = scan;
  if (reading.calibrated) return scan;
  const move = (level: number): number => toTenths(level + floorDbm - reading.floorDbm);
  return {
    points: points.map(({ khz, level }) => ({ khz, level: move(level) })),
    reading: {
      ...reading,
      floorDbm,
      channels: reading.channels.map((row) => ({
        ...row,
        medianDbm: row.medianDbm === null ? null : move(row.medianDbm),
      })),
      carriers: reading.carriers.map((carrier) => ({ ...carrier, levelDbm: move(carrier.levelDbm) })),
    },
  };
}

/** The highest level in each bin, less a noisier file's noise wherever a quieter file judged the channel. */
function overlay(scans: readonly JudgedScan[]): Float64Array {
  const bins = emptyBins();
  for (const { points, reading } of scans) {
    const quieter = scans.filter((other) => other.reading.floorDbm < reading.floorDbm - SAME_FLOOR_DB);
    reading.channels.forEach(({ channel, state }, index) => {
      const outdone =
        state !== 'occupied' && quieter.some((other) => other.reading.channels[index].state !== 'unmeasured');
      for (const { khz, level } of pointsWithin(points, ...channelRangeKhz(channel))) {
        if (!outdone || level > reading.floorDbm + NOISE_REACH_DB) holdInBin(bins, khz, level);
      }
    });
  }
  return bins;
}

/** Files with one floor, judged as one sweep, so that a channel split between two of them is measured. */
function stitchedReadings(scans: readonly JudgedScan[]): ScanReading[] {
  const groups: JudgedScan[][] = [];
  for (const scan of scans) {
    const { calibrated, floorDbm } = scan.reading;
    const group = groups.find(
      ([{ reading }]) =>
        reading.calibrated === calibrated && Math.abs(reading.floorDbm - floorDbm) <= SAME_FLOOR_DB,
    );
    if (group) group.push(scan);
    else groups.push([scan]);
  }
  return groups
    .filter((group) => group.length > 1)
    .map((group) => judgeScan(pointsOf(overlay(group)), group[0].reading.calibrated).reading);
}

/** The weightiest state that any reading gives the channel, at the highest level that came with it. */
function mergeChannel(readings: readonly ScanReading[], index: number): ChannelReading {
  const rows = readings.map(({ channels }) => channels[index]);
  const levelOf = (row: ChannelReading): number => row.medianDbm ?? -Number.MAX_VALUE;
  const [verdict] = [...rows].sort(
    (a, b) =>
      STATES_BY_WEIGHT.indexOf(a.state) - STATES_BY_WEIGHT.indexOf(b.state) || levelOf(b) - levelOf(a),
  );
  const objection = rows.find(
    (row, file) => readings[file].calibrated && row.state === 'unmeasured' && levelOf(row) > TOO_LOUD_DBM,
  );
  return verdict.state === 'clear' && objection ? objection : verdict;
}

/** One entry for a carrier that several files saw, and none inside an occupied channel. */
function mergeCarriers(carriers: readonly Carrier[], channels: readonly ChannelReading[]): Carrier[] {
  const occupied = channels
    .filter((row) => row.state === 'occupied')
    .map((row) => channelRangeKhz(row.channel));
  const merged: Carrier[] = [];
  for (const carrier of [...carriers].sort((a, b) => a.frequencyKhz - b.frequencyKhz)) {
    if (occupied.some(([low, high]) => carrier.frequencyKhz >= low && carrier.frequencyKhz < high)) continue;
    const last = merged[merged.length - 1];
    if (last && carrier.frequencyKhz - last.frequencyKhz <= BIN_KHZ) {
      const stronger = carrier.levelDbm > last.levelDbm ? carrier : last;
      merged[merged.length - 1] = { ...stronger, widthKhz: Math.max(last.widthKhz, carrier.widthKhz) };
    } else merged.push(carrier);
  }
  return merged;
}

export function mergeScans(scans: readonly JudgedScan[]): { reading: ScanReading; bins: Float64Array } {
  const calibrated = scans.filter((scan) => scan.reading.calibrated);
  const floorDbm = Math.min(
    ...(calibrated.length > 0 ? calibrated : scans).map((scan) => scan.reading.floorDbm),
  );
  const aligned = scans.map((scan) => alignFloor(scan, floorDbm));
  const readings = aligned.map((scan) => scan.reading);
  // Aligning relative floors would make a file that lies wholly on television look like the others' noise.
  const stitched = stitchedReadings(scans).map(
    (reading) => alignFloor({ points: [], reading }, floorDbm).reading,
  );
  const channels = readings[0].channels.map((_, index) => {
    const row = mergeChannel(readings, index);
    return row.state === 'unmeasured' ? mergeChannel([...readings, ...stitched], index) : row;
  });
  const carriers = mergeCarriers(
    readings.flatMap((reading) => reading.carriers),
    channels,
  );
  return {
    reading: { calibrated: calibrated.length === scans.length, floorDbm, channels, carriers },
    bins: overlay(aligned),
  };
}
