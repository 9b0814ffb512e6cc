import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import Papa from 'papaparse';

/** Loads a data package's module or JSON file, without the compiler reading its megabytes for a type. */
export function loadPackage<T>(name: string): T {
  return createRequire(resolve('package.json'))(name) as T;
}

export function readTable<Row>(path: string, config: Papa.ParseConfig<Row>): Row[] {
  return Papa.parse<Row>(readFileSync(path, 'utf8'), { skipEmptyLines: true, ...config }).data;
}
