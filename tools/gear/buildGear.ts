import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { catalogBlockSchema, type CatalogBlock } from '@/core/gear/catalogue';
import { toKhz } from '@/core/base/ranges';
import type { DataFiles } from '../dataFiles';

function catalogBlockOf(row: Record<string, string>): CatalogBlock {
  const rangesMHz = row.ranges_mhz.split(';').map((range) => range.split('-').map(Number));
  return catalogBlockSchema.parse({
    id: row.id,
    maker: row.maker,
    series: row.series,
    blockName: row.band,
    rangesKhz: rangesMHz.map((range) => range.map(toKhz)),
    lowMHz: Math.min(...rangesMHz.flat()),
    highMHz: Math.max(...rangesMHz.flat()),
    extent: row.extent,
    kind: row.kind,
    stepKhz: row.step_khz === '' ? null : Number(row.step_khz),
    modulation: row.modulation,
    unconfirmed: row.confirmed !== 'true',
    currentInUs: row.markets.split(';').includes('US'),
    note: row.note,
  });
}

export function buildGear(): DataFiles {
  const text = readFileSync('data/gear-bands.csv', 'utf8');
  const { data } = Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true });
  return { catalogue: data.map(catalogBlockOf) };
}
