import { randomUUID } from 'node:crypto';
import { venueOf } from '@/core/advisory/venue';
import { gazetteerGeocoder } from '@/core/places/gazetteerGeocoder';
import { outlookOf } from '@/core/outlook/outlook';
import { runAdvisory } from '@/core/advisory/runAdvisory';
import { gearFromSpec, loadCatalogue } from '@/core/gear/catalogue';
import { destination } from '@/core/base/geo';
import { readScan } from '@/core/scans/readScan';
import { toScanFile } from '@/core/scans/toScanFiles';
import { channelCentreMHz } from '@/core/regions/channels';
import { finish } from '@/core/base/steps';
import { EMPTY_SURVEY } from '@/core/survey/survey';
import { realData } from './data';
import { scanCsv } from './scans';

export const NOW = '2027-01-06T12:00:00.000Z';
export const WICHITA = { lat: 37.69, lon: -97.34 };
export const LOS_ANGELES = { lat: 34.05, lon: -118.24 };

export const advisoryAt = ({ lat, lon }, data = realData) =>
  runAdvisory(
    data,
    { id: 'test', label: 'Test', lat, lon, country: 'US', source: 'geocoder', kind: 'coordinates' },
    { id: '00000000-0000-4000-8000-000000000000', createdAt: NOW },
  );

/** The venue that a search for the text, or a run at the point, would save. */
export async function venueAt(where, fields = {}, data = realData) {
  if (typeof where !== 'string') return { ...venueOf(await advisoryAt(where, data)), ...fields };
  const [place] = await gazetteerGeocoder(realData).search(where, 'US');
  return { ...venueOf(await runAdvisory(data, place, { id: randomUUID(), createdAt: NOW })), ...fields };
}

export const surveyed = (venue, survey) => ({ ...venue, survey: { ...EMPTY_SURVEY, ...survey } });
export const marked = (state, ...channels) => channels.map((channel) => ({ channel, state, markedAt: NOW }));

export const view = (venue, viewpoint = {}, gear = []) =>
  outlookOf(venue, { model: 'worstCase', licensed: false, units: 'km', ...viewpoint }, gear);

export const rowOf = ({ rows, vhfRows }, channel) =>
  [...rows, ...vhfRows].find((row) => row.channel === channel);

export const gearOf = async (spec) => gearFromSpec(await loadCatalogue(realData), spec);

/** A station north of `from`, with the power that the spec's formula turns into this level. */
export function stationAt(from, channel, levelDbm, lengthKm = 42) {
  const lossDb = 32.44 + 20 * Math.log10(lengthKm) + 20 * Math.log10(channelCentreMHz(channel)) + 10;
  return { channel, erpKw: 10 ** ((levelDbm + lossDb) / 10) / 1e6, ...destination(from, 0, lengthKm) };
}

/** A scan file, from its text or the options of a synthetic one. */
export const scanOf = (file, fields = {}) => ({
  ...toScanFile(finish(readScan(typeof file === 'string' ? file : scanCsv(file), 'scan.csv')), NOW),
  ...fields,
});
