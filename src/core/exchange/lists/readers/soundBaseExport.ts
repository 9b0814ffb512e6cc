// SoundBase's site and zone exports: JSON, in Hz. Their form is known only from another open-source reader.
import * as z from 'zod';
import { formatFrequency } from '../../../base/format';
import type { Findings, FrequencyEntry, PassedOver } from '../frequencyFile';
import { checkCount, damaged, FileFault } from '../limits';
import { toKhzBySize } from '../text/figures';
import { saysBackup } from '../text/words';

const text = z.union([z.string(), z.number().transform(String)]).catch('');
const namedSchema = z.object({ _id: text, name: text }).catch({ _id: '', name: '' });
const carrierSchema = z.object({
  freq: z.coerce.number().catch(0),
  name: text,
  identifier: text,
  zoneId: text,
  groupId: text,
  model: z.object({ manufacturer: text, model: text, band: text }).optional().catch(undefined),
});
const siteExportSchema = z.array(z.object({ collectionName: text, value: z.unknown().optional() }));
const zoneExportSchema = z.object({
  zone: z.unknown().optional(),
  groups: z.array(z.unknown()).catch([]),
  freqs: z.array(z.unknown()),
  broadbandFreqs: z.array(z.unknown()).catch([]),
});

type Collections = Record<'sites' | 'zones' | 'groups' | 'carriers' | 'wideband', unknown[]>;

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw damaged('its JSON is cut short or garbled');
  }
}

function readCollections(json: unknown): Collections {
  const zoneExport = zoneExportSchema.safeParse(json).data;
  if (zoneExport) {
    const { zone, groups, freqs, broadbandFreqs } = zoneExport;
    return { sites: [], zones: zone ? [zone] : [], groups, carriers: freqs, wideband: broadbandFreqs };
  }
  const records = siteExportSchema.safeParse(json).data ?? [];
  const named = (name: RegExp): unknown[] =>
    records.filter(({ collectionName }) => name.test(collectionName)).map(({ value }) => value);
  if (named(/^coord/).length === 0) throw new FileFault('is JSON, but not a SoundBase site or zone export.');
  const [sites, zones, groups, carriers] = [/^coordSite$/, /^coordZone$/, /^coordGroup$/, /^coordFreq$/].map(
    named,
  );
  return { sites, zones, groups, carriers, wideband: named(/broadbandFreq/i) };
}

function namesById(records: unknown[]): Map<string, string> {
  return new Map(records.map((record) => namedSchema.parse(record)).map(({ _id, name }) => [_id, name]));
}

export function readSoundBaseExport(json: string): Findings {
  const collections = readCollections(parseJson(json));
  checkCount(collections.carriers.length, 'frequencies');
  const [sites, zones, groups] = [collections.sites, collections.zones, collections.groups].map(namesById);
  const onlyZone = zones.size === 1 ? [...zones.values()][0] : undefined;
  const entries: FrequencyEntry[] = [];
  const passedOver: PassedOver[] = [];
  for (const carrier of collections.carriers.flatMap(
    (record) => carrierSchema.safeParse(record).data ?? [],
  )) {
    const { zoneId, groupId, model } = carrier;
    const [name, frequencyKhz] = [carrier.name || carrier.identifier, toKhzBySize(carrier.freq)];
    if (zoneId && zones.size > 0 && !zones.has(zoneId) && !zones.has('')) {
      passedOver.push({
        frequencyKhz,
        name,
        line: `${name} ${formatFrequency(frequencyKhz)}`,
        reason: 'Its zone was deleted',
      });
      continue;
    }
    const gear = { maker: model?.manufacturer, model: model?.model, band: model?.band };
    entries.push({
      name,
      frequencyKhz,
      zone: zones.get(zoneId) ?? onlyZone,
      backup: saysBackup(groups.get(groupId) ?? ''),
      gear,
    });
  }
  return {
    format: 'SoundBase export',
    entries,
    passedOver,
    warnings:
      collections.wideband.length > 0
        ? ['It also holds wideband systems, which were not read. Ask which TV channels they fill.']
        : [],
    title: [...sites.values()][0] ?? onlyZone,
  };
}
