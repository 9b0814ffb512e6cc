// Turns the table and a new TV Query into the next table, or refuses a query that looks incomplete.
import { InputError } from '@/core/base/errors';
import { countOf } from '@/core/base/format';
import { rowId, type Row } from './table';
import type { TvQuery } from './tvQuery';

const MIN_SHARE_OF_ROWS = 0.9;
const MAX_SHARE_UNREADABLE = 0.02;
/** A copy that lost its tail can pass on its total, yet lack most of a channel or of a state. */
const MIN_SHARE_OF_GROUP = 0.5;
const MIN_GROUP_ROWS = 20;

function groupBy(rows: readonly Row[], keyOf: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) groups.set(keyOf(row), [...(groups.get(keyOf(row)) ?? []), row]);
  return groups;
}

function refuseIfIncomplete(before: readonly Row[], { rows, unreadable }: TvQuery): void {
  if (unreadable.length > MAX_SHARE_UNREADABLE * rows.length) {
    throw new InputError(`${countOf(unreadable.length, 'row')} could not be read. ${unreadable[0].problem}`);
  }
  if (rows.length < MIN_SHARE_OF_ROWS * before.length) {
    throw new InputError(`Far too few rows: ${rows.length}, where the table has ${before.length}`);
  }
  const isUs = (row: Row): boolean => row.country === 'US';
  for (const keyOf of [(row: Row) => `on channel ${row.channel}`, (row: Row) => `in ${row.state}`]) {
    const groups = groupBy(rows.filter(isUs), keyOf);
    for (const [key, { length: had }] of groupBy(before.filter(isUs), keyOf)) {
      const has = groups.get(key)?.length ?? 0;
      if (had >= MIN_GROUP_ROWS && has < MIN_SHARE_OF_GROUP * had) {
        throw new InputError(`Far too few rows ${key}: ${has}, where the table has ${had}`);
      }
    }
  }
}

/** Rows from elsewhere stay, as do those of a facility that can't be read, and heights no longer given. */
export function updatedRows(before: readonly Row[], query: TvQuery): Row[] {
  refuseIfIncomplete(
    before.filter(({ source }) => source === 'fcc'),
    query,
  );
  const beforeById = groupBy(before, rowId);
  const fresh = query.rows.map((row) => {
    const sameHeight = beforeById.get(rowId(row))?.find(({ haatM }) => haatM === row.haatM);
    return { ...row, antennaM: row.antennaM ?? sameHeight?.antennaM ?? null };
  });
  const freshIds = new Set(fresh.map(rowId));
  const inDoubt = new Set(query.unreadable.map(({ facility }) => facility));
  const kept = before.filter(
    (row) => row.source !== 'fcc' || (inDoubt.has(row.facility) && !freshIds.has(rowId(row))),
  );
  return [...fresh, ...kept];
}

function figuresOf(rows: readonly Row[]): string {
  const figures = rows.map(({ callsign, erpKw, haatM, antennaM }) =>
    [callsign, erpKw, haatM, antennaM].join(),
  );
  return figures.sort().join();
}

/** One row for each station, channel and site that came, went, or has a new call sign, power or height. */
export function changesBetween(
  before: readonly Row[],
  after: readonly Row[],
): Record<'Added' | 'Removed' | 'Changed', Row[]> {
  const [old, fresh] = [before, after].map((rows) => groupBy(rows, rowId));
  const firstOfEach = (groups: typeof old, keep: (id: string, rows: Row[]) => boolean): Row[] =>
    [...groups].filter(([id, rows]) => keep(id, rows)).map(([, rows]) => rows[0]);
  return {
    Added: firstOfEach(fresh, (id) => !old.has(id)),
    Removed: firstOfEach(old, (id) => !fresh.has(id)),
    Changed: firstOfEach(fresh, (id, rows) => figuresOf(old.get(id) ?? rows) !== figuresOf(rows)),
  };
}
