import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { diskData } from '@/cli/diskData';

export const ROOT = join(__dirname, '../..');

/** A new source over the built data, with nothing read yet. */
const coldData = () => diskData(join(ROOT, 'public/data'));
export const realData = coldData();

/** Other people's reference files, which only `npm run test:reference` may read. */
export const referencePath = (name: string) =>
  join(process.env.MICPLAN_REFERENCE_DIR ?? join(ROOT, '../shared'), name);

export const readCsv = (path: string) =>
  Papa.parse<Record<string, string>>(readFileSync(path, 'utf8'), { header: true, skipEmptyLines: true }).data;
