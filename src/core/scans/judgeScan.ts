// The rules, for the points of one instrument:
//   1. The floor is the level of the quietest channels.
//   2. A channel well over the floor, or with a station's edges, is occupied.
//   3. A channel on the floor is clear, if all of it was measured and the floor is known to be noise.
//   4. Anything else is in doubt, and says why.
import { US_BAND_PLAN } from '../regions/bandPlans';
import { isVhf } from '../regions/channels';
import type { Point } from './bins';
import { findCarriers } from './carriers';
import { chanceDb, MAX_GAP_KHZ, measureChannels, type ChannelMeasure } from './measureChannels';
import { findFloor, type Floor } from './noiseFloor';
import type { ChannelReading, ScanReading } from './reading';
import { median, toTenths } from './statistics';
import { CLEAR_DB, LOUD_DB, NEVER_NOISE_DBM, OCCUPIED_DB, SIGNAL_DB } from './thresholds';

/** One instrument's noise differs by less than this from band to band. */
const MAX_BAND_DIFFERENCE_DB = 15;

function stateOf(measure: ChannelMeasure, floor: Floor, under: number): ChannelReading['state'] {
  const isStation = measure.notch !== undefined || floor.madeOf === 'television';
  if (isStation || measure.median >= under + SIGNAL_DB) return 'occupied';
  const heightDb = measure.filledTo - under;
  // In a rough or coarse scan, chance widens the doubtful stretch between clear and occupied, both ways.
  const chance = chanceDb(measure, floor.scatterDb);
  const midwayDb = (CLEAR_DB + OCCUPIED_DB) / 2;
  if (heightDb >= Math.max(OCCUPIED_DB, midwayDb + chance)) return 'occupied';
  if (heightDb > Math.max(CLEAR_DB, chance)) return 'faint';
  if (!measure.whole) return measure.stepKhz > MAX_GAP_KHZ / 2 ? 'coarse' : 'partial';
  if (Math.max(0, heightDb) + chance > midwayDb) return 'coarse';
  return floor.madeOf === 'noise' ? 'clear' : 'noFloor';
}

function judgeChannel(measure: ChannelMeasure, floor: Floor): ChannelReading {
  const { channel } = measure;
  const under = floor.level + floor.tiltDb(channel);
  const overFloorDb = toTenths(measure.median - under);
  return {
    channel,
    state: stateOf(measure, floor, under),
    median: toTenths(measure.median),
    overFloorDb,
    television: overFloorDb >= LOUD_DB || measure.notch !== undefined,
  };
}

/** The floor of each band that was measured. A channel takes the first that holds it. */
function findFloors(
  measures: readonly ChannelMeasure[],
  calibrated: boolean,
): (Floor & { holds(channel: number): boolean })[] {
  const { reservedChannel } = US_BAND_PLAN;
  const isUhf = (channel: number): boolean => !isVhf(channel);
  // A filter may quieten the mobile bands, so they are left out where TV 37 shows the noise below them.
  const isBelowMobile = (channel: number): boolean => isUhf(channel) && channel <= reservedChannel + 1;
  const hasReserved = measures.some(({ channel, whole }) => channel === reservedChannel && whole);
  const floors = [...(hasReserved ? [isBelowMobile] : []), isUhf, isVhf].flatMap((holds) => {
    const band = measures.filter(({ channel }) => holds(channel));
    return band.length > 0 ? { ...findFloor(band, calibrated), holds } : [];
  });
  const lowest = Math.min(...floors.map(({ level }) => level));
  return floors.map((floor) =>
    floor.level > lowest + MAX_BAND_DIFFERENCE_DB ? { ...floor, level: lowest, madeOf: 'television' } : floor,
  );
}

export function judgeScan(points: readonly Point[], calibrated: boolean): ScanReading {
  const measures = measureChannels(points);
  if (measures.length === 0) {
    return {
      calibrated,
      floorDbm: toTenths(median(points.map(({ level }) => level))),
      channels: [],
      carriers: [],
    };
  }
  const floors = findFloors(measures, calibrated);
  const [main] = floors;
  const floorOf = (channel: number): Floor => floors.find(({ holds }) => holds(channel)) ?? main;
  const channels = measures.map((measure) => judgeChannel(measure, floorOf(measure.channel)));
  const occupied = channels.filter(({ state }) => state === 'occupied').map(({ channel }) => channel);
  return {
    calibrated: calibrated && !(main.madeOf === 'noise' && main.level > NEVER_NOISE_DBM),
    floorDbm: toTenths(main.level),
    channels,
    carriers: findCarriers(points, measures, occupied, floorOf),
  };
}
