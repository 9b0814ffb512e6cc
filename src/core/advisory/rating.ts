import type { LatLon } from '../base/geo';
import { adjacentChannels, channelRangeKhz, isAboveTv } from '../regions/channels';
import { US_BAND_PLAN } from '../regions/bandPlans';
import type {
  Cause,
  ChannelResult,
  Estimate,
  PublicSafetyUser,
  RatedChannels,
  Rating,
  Station,
} from './advisory';
import { sumDbm } from '../base/decibels';
import { isClosedInHawaii, isSharedWithGulfRadio } from './localUsers';
import { describeCause } from './reasons';
import { usablePieces } from '../regions/usableSpectrum';

const AVOID_DBM = -85;
const CAUTION_DBM = -100;
const ADJACENT_DBM = -70;
/** A microphone must stay this far outside a station's contour (47 CFR 15.236(e), 74.802(b)). */
export const CONTOUR_MARGIN_KM = 4;

/** All that the rating of a place rests on. */
export interface Locality {
  place: LatLon;
  /** Nearest first. */
  stations: Station[];
  publicSafety: PublicSafetyUser[];
  nearBorder: boolean;
}

interface Signal {
  strongest: Station;
  levelDbm: number;
  others: number;
}

type Finding = [Rating, Cause];

export function isInsideContour(station: Station): boolean {
  return station.contourKm !== null && station.distanceKm <= station.contourKm + CONTOUR_MARGIN_KM;
}

/** The worst case takes the strongest station alone; Terrain adds the stations' powers. */
function signalOf(stations: Station[], estimate: Estimate): Signal | undefined {
  if (stations.length === 0) return undefined;
  const strongest = stations.reduce((a, b) => (b.levelsDbm[estimate] > a.levelsDbm[estimate] ? b : a));
  if (estimate === 'worstCase') return { strongest, levelDbm: strongest.levelsDbm.worstCase, others: 0 };
  const levelDbm = sumDbm(stations.map((station) => station.levelsDbm[estimate]));
  const othersShow = Math.round(levelDbm) !== Math.round(strongest.levelsDbm[estimate]);
  return { strongest, levelDbm, others: othersShow ? stations.length - 1 : 0 };
}

function signalCause(kind: 'coChannel' | 'adjacent', { strongest, levelDbm, others }: Signal): Cause {
  const { callsign, distanceKm, channel } = strongest;
  const figures = { callsign, distanceKm, levelDbm, permit: strongest.status === 'cp' };
  return kind === 'coChannel' ? { kind, ...figures, others } : { kind, ...figures, channel };
}

/** What the rule tables say, whatever the signal. */
function ruleFinding(channel: number, { place, publicSafety }: Locality): Finding | undefined {
  if (channel === US_BAND_PLAN.reservedChannel) return ['Avoid', { kind: 'reserved' }];
  if (isAboveTv(channel)) {
    if (usablePieces(channel).length === 0) return ['Avoid', { kind: 'mobile' }];
    return ['Caution', { kind: channel === US_BAND_PLAN.guardBandChannel ? 'guardBand' : 'duplexGap' }];
  }
  if (isClosedInHawaii(channel, place)) return ['Avoid', { kind: 'hawaii' }];
  const users = publicSafety.filter((user) => user.channel === channel);
  const inZone = users.find((user) => user.distanceKm <= user.radiusKm);
  if (inZone) return ['Avoid', { kind: 'publicSafety', area: inZone.area }];
  return users.length > 0 ? ['Caution', { kind: 'publicSafetyFringe', area: users[0].area }] : undefined;
}

function rateChannel(
  channel: number,
  locality: Locality,
  stationsOn: (channel: number) => Station[],
  estimate: Estimate,
): ChannelResult {
  const knowsTerrain = estimate !== 'worstCase';
  const stations = stationsOn(channel);
  const all = signalOf(stations, estimate);
  const contour = signalOf(stations.filter(isInsideContour), 'terrain')?.strongest.callsign ?? null;

  // First match wins.
  const [rating, cause] = ((): Finding => {
    const rule = ruleFinding(channel, locality);
    if (rule?.[0] === 'Avoid') return rule;
    const built = stations.filter((station) => station.status === 'licensed');
    const onAir = knowsTerrain ? signalOf(built, estimate) : all;
    if (onAir && onAir.levelDbm >= AVOID_DBM) return ['Avoid', signalCause('coChannel', onAir)];
    if (rule) return rule;
    if (knowsTerrain && contour) return ['Caution', { kind: 'contour', callsign: contour }];
    const weak = [onAir, all].find((signal) => signal && signal.levelDbm >= CAUTION_DBM);
    if (weak) return ['Caution', signalCause('coChannel', weak)];
    const [neighbour] = adjacentChannels(channel)
      .flatMap((other) => signalOf(stationsOn(other), estimate) ?? [])
      .sort((a, b) => b.levelDbm - a.levelDbm);
    if (neighbour?.levelDbm >= ADJACENT_DBM) return ['Caution', signalCause('adjacent', neighbour)];
    if (knowsTerrain && locality.nearBorder) return ['Caution', { kind: 'border' }];
    if (knowsTerrain && isSharedWithGulfRadio(channel, locality.place))
      return ['Caution', { kind: 'offshore' }];
    return ['Recommended', { kind: all ? 'quiet' : 'empty' }];
  })();

  const pieces = isAboveTv(channel) ? usablePieces(channel) : [];
  const edgesKhz = pieces.length > 0 ? pieces.flatMap((piece) => piece.rangeKhz) : channelRangeKhz(channel);
  return {
    channel,
    freqLowMHz: Math.min(...edgesKhz) / 1000,
    freqHighMHz: Math.max(...edgesKhz) / 1000,
    rating,
    reason: describeCause(cause, estimate, 'km'),
    cause,
    worstSignalDbm: all?.strongest.levelsDbm[estimate] ?? null,
    levelDbm: all?.levelDbm ?? null,
    nearestTransmitterId: stations[0]?.id ?? null,
    insideContourOf: contour,
  };
}

/** Looks up a channel's stations, in the order given. */
function byChannel(stations: Station[]): (channel: number) => Station[] {
  const groups: Station[][] = [];
  for (const station of stations) (groups[station.channel] ??= []).push(station);
  return (channel) => groups[channel] ?? [];
}

/** The one rating function, for every estimate. */
export function rateChannels(locality: Locality, estimate: Estimate): RatedChannels {
  const stationsOn = byChannel(locality.stations);
  const rate = (channel: number): ChannelResult => rateChannel(channel, locality, stationsOn, estimate);
  return { channels: US_BAND_PLAN.uhfChannels.map(rate), vhfChannels: US_BAND_PLAN.vhfChannels.map(rate) };
}
