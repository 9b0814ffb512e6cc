import * as z from 'zod';
import { placeSchema } from '../places/place';
import { transmitterSchema } from '../stations/transmitter';

export const RATINGS = ['Recommended', 'Caution', 'Avoid'] as const;
export type Rating = (typeof RATINGS)[number];

export const ESTIMATES = ['worstCase', 'terrain', 'indoors'] as const;
export type Estimate = (typeof ESTIMATES)[number];

export const ESTIMATE_NAMES: Record<Estimate, string> = {
  worstCase: 'Worst case',
  terrain: 'Terrain',
  indoors: 'Terrain, indoors',
};

const fromPlace = { distanceKm: z.number(), bearingDeg: z.number() };

const stationSchema = transmitterSchema.extend({
  ...fromPlace,
  service: z.enum(['TV', 'LPTV']),
  levelsDbm: z.object({ worstCase: z.number(), terrain: z.number(), indoors: z.number() }),
});
/** A TV transmitter as seen from the place. */
export type Station = z.infer<typeof stationSchema>;

const publicSafetyUserSchema = transmitterSchema
  .pick({ id: true, callsign: true, channel: true, freqLowMHz: true, freqHighMHz: true })
  .extend({
    ...fromPlace,
    service: z.literal('Other'),
    status: z.literal('licensed'),
    erpKw: z.literal(0),
    haatM: z.null(),
    lat: z.number(),
    lon: z.number(),
    area: z.string(),
    radiusKm: z.number(),
  });
/** The two-way radio users of one channel in one area. They have a zone, not a mast or a known power. */
export type PublicSafetyUser = z.infer<typeof publicSafetyUserSchema>;

const signal = { callsign: z.string(), distanceKm: z.number(), levelDbm: z.number(), permit: z.boolean() };

const causeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['reserved', 'mobile', 'hawaii', 'guardBand', 'duplexGap']) }),
  z.object({ kind: z.enum(['publicSafety', 'publicSafetyFringe']), area: z.string() }),
  z.object({ kind: z.literal('coChannel'), ...signal, others: z.int() }),
  z.object({ kind: z.literal('adjacent'), ...signal, channel: z.int() }),
  z.object({ kind: z.literal('contour'), callsign: z.string() }),
  z.object({ kind: z.enum(['border', 'offshore', 'quiet', 'empty']) }),
]);
/** Why a channel has its rating. Kept beside the reason so that the reason can be worded in the user's units. */
export type Cause = z.infer<typeof causeSchema>;

const channelResultSchema = z.object({
  channel: z.int().min(7).max(51),
  freqLowMHz: z.number(),
  freqHighMHz: z.number(),
  rating: z.enum(RATINGS),
  reason: z.string(),
  cause: causeSchema,
  /** The strongest station on the channel itself. */
  worstSignalDbm: z.number().nullable(),
  /** The level that was rated: the strongest station in the worst case, and the sum of all under Terrain. */
  levelDbm: z.number().nullable(),
  nearestTransmitterId: z.string().nullable(),
  /** The station whose service area the place is probably inside. */
  insideContourOf: z.string().nullable(),
});
export type ChannelResult = z.infer<typeof channelResultSchema>;

const channelRun = (first: number, count: number): z.ZodType<ChannelResult[]> =>
  z
    .array(channelResultSchema)
    .length(count)
    .refine((rows) => rows.every((row, index) => row.channel === first + index), 'Channels are out of order');

const ratedChannelsSchema = z.object({ channels: channelRun(14, 38), vhfChannels: channelRun(7, 7) });
export type RatedChannels = z.infer<typeof ratedChannelsSchema>;

/** One run, whole. `channels` holds the worst case; `terrain` and `indoors` hold the other estimates. */
export const advisorySchema = ratedChannelsSchema.extend({
  id: z.uuid(),
  place: placeSchema,
  createdAt: z.iso.datetime(),
  dataSnapshot: z.iso.date(),
  radiusKm: z.number(),
  transmitters: z.array(z.discriminatedUnion('service', [stationSchema, publicSafetyUserSchema])),
  /** Neighbours within the radius whose stations this run lists only in part. Canada is in older runs alone. */
  borders: z.array(z.enum(['CA', 'MX'])),
  terrain: ratedChannelsSchema,
  indoors: ratedChannelsSchema,
});
export type Advisory = z.infer<typeof advisorySchema>;

export function stationsOf({ transmitters }: Pick<Advisory, 'transmitters'>): Station[] {
  return transmitters.filter((transmitter) => transmitter.service !== 'Other');
}

export function publicSafetyUsersOf({ transmitters }: Pick<Advisory, 'transmitters'>): PublicSafetyUser[] {
  return transmitters.filter((transmitter) => transmitter.service === 'Other');
}

/** VHF and UHF results of one estimate, in channel order. */
export function resultsOf(advisory: Advisory, estimate: Estimate): ChannelResult[] {
  const { vhfChannels, channels } = estimate === 'worstCase' ? advisory : advisory[estimate];
  return [...vhfChannels, ...channels];
}
