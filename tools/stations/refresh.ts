// `npm run data:refresh`: rewrites the FCC rows of the transmitter table.
import { readFileSync, statSync } from 'node:fs';
import { Command, Option } from 'commander';
import * as z from 'zod';
import { InputError } from '@/core/base/errors';
import { countOf } from '@/core/base/format';
import { download, MAX_QUERY_BYTES } from './download';
import { readTable, TABLE_PATH, writeTable, type Table } from './table';
import { readTvQuery, type TvQuery } from './tvQuery';
import { changesBetween, updatedRows } from './update';

const TV_QUERY_URL = 'https://transition.fcc.gov/fcc-bin/tvq?list=4&size=9';
const NAMES_SHOWN = 8;
const MS_PER_DAY = 86_400_000;

interface Options {
  from?: string;
  date?: string;
  url: string;
  timeout: string;
  table: string;
}

function snapshotDate({ from, date }: Options): string {
  if (date === undefined) {
    if (from !== undefined)
      throw new InputError('A saved copy carries no date. Give the day it was saved: --date YYYY-MM-DD');
    return new Date().toISOString().slice(0, 10);
  }
  // East of Greenwich, today begins before it does in UTC.
  if (!z.iso.date().safeParse(date).success || Date.parse(date) > Date.now() + MS_PER_DAY) {
    throw new InputError(`--date must be today or earlier, written YYYY-MM-DD, not "${date}"`);
  }
  return date;
}

async function queryBytes({ from, url, timeout }: Options): Promise<Uint8Array> {
  if (from !== undefined) {
    if (statSync(from).size > MAX_QUERY_BYTES)
      throw new InputError(`${from} is over ${MAX_QUERY_BYTES / 1e6} MB`);
    return readFileSync(from);
  }
  const timeoutMs = Math.round(Number(timeout) * 1000);
  if (!(timeoutMs > 0)) throw new InputError(`--timeout must be a number of seconds, not "${timeout}"`);
  console.error(`Downloading ${url}`);
  let shownMb = 0;
  const onProgress = (bytes: number): void => {
    const wholeMb = Math.floor(bytes / 1e6);
    if (wholeMb > shownMb) console.error(`  ${wholeMb} MB`);
    shownMb = wholeMb;
  };
  return download(url, { timeoutMs, onProgress });
}

function report(before: Table, after: Table, query: TvQuery): string[] {
  const changes = Object.entries(changesBetween(before.rows, after.rows)).map(([title, rows]) => {
    const names = rows.slice(0, NAMES_SHOWN).map(({ callsign, channel }) => `${callsign} on ${channel}`);
    const more = rows.length > NAMES_SHOWN ? ', …' : '';
    return `${title}: ${rows.length}${rows.length > 0 ? ` (${names.join(', ')}${more})` : ''}`;
  });
  const unknownServices = new Set(query.rows.map(({ note }) => note).filter(Boolean));
  return [
    `FCC data of ${after.dataSnapshot} (was ${before.dataSnapshot}): ${countOf(after.rows.length, 'row')} (was ${before.rows.length})`,
    ...changes,
    `Left out: ${query.leftOut} (applications, foreign placeholders, channels above 36)`,
    ...[...unknownServices].map((note) => `Unknown ${note}: taken as low power`),
    ...query.unreadable.map(({ problem }) => `${problem}. Skipped; the facility keeps any rows that it had`),
  ];
}

async function refresh(options: Options): Promise<void> {
  const dataSnapshot = snapshotDate(options);
  const before = readTable(options.table);
  const query = readTvQuery(await queryBytes(options));
  const after = { dataSnapshot, rows: updatedRows(before.rows, query) };
  writeTable(options.table, after);
  console.log(report(before, after, query).join('\n'));
}

new Command('npm run data:refresh --')
  .description('Rewrite the transmitter table from the FCC TV Query, keeping Canada’s and Mexico’s stations.')
  .addOption(new Option('--from <file>', 'read a saved copy and download nothing').conflicts('url'))
  .option('--date <YYYY-MM-DD>', 'the date of the data; needed with --from')
  .option('--url <address>', 'where to download it', TV_QUERY_URL)
  .option('--timeout <seconds>', 'time allowed for each of three attempts', '300')
  .option('--table <file>', 'the table to rewrite', TABLE_PATH)
  .action(refresh)
  .parseAsync()
  .catch((error: Error) => {
    console.error(`${error.message}\nThe table is unchanged.`);
    process.exitCode = 1;
  });
