export const HZ_PER_PREFIX: Record<string, number> = { '': 1, k: 1e3, m: 1e6, g: 1e9 };
const LOWEST_LIKELY_HZ = 1e6;
const HIGHEST_LIKELY_HZ = 1e11;
/** At 50 ohms. */
const DBM_AT_ZERO_DBUV = -107;
const DBM_AT_ZERO_DBMV = -47;
const DBM_AT_ONE_VOLT = 13;
const DBM_AT_ONE_WATT = 30;
/** Any other prefix is a way of writing micro. */
const DECADES_PER_PREFIX: Record<string, number> = { '': 0, m: -3, n: -9, p: -12, f: -15 };
const MICRO_DECADES = -6;
const LINEAR_UNIT =
  /(?:^|[\s([_/,:])(milli|micro|nano|pico|[munpf]|[^ -~]{1,2})?(w|v)(?:atts?|olts?)?(?:\s?rms)?(\/[^\s)\]]+)?[\s)\]]*$/i;

export interface LevelUnit {
  calibrated: boolean;
  /** Added to a level to make it dBm. */
  offsetDb: number;
}

export const DBM: LevelUnit = { calibrated: true, offsetDb: 0 };
export const RELATIVE: LevelUnit = { calibrated: false, offsetDb: 0 };

/** The unit of level that a heading or a value names, if any. */
export function levelUnitIn(text: string): LevelUnit | undefined {
  if (/db[^/]{0,3}\/(m|hz)/i.test(text)) return RELATIVE;
  if (/dbmv/i.test(text)) return { calibrated: true, offsetDb: DBM_AT_ZERO_DBMV };
  if (/dbm/i.test(text)) return DBM;
  if (/db ?\(?(u|[^ -~]{1,2})v/i.test(text)) return { calibrated: true, offsetDb: DBM_AT_ZERO_DBUV };
  return /(^|[^a-z])db(fs|c|r)?($|[^a-z])|%/i.test(text) ? RELATIVE : undefined;
}

/** Watts or volts, which are turned into decibels as they are read. */
export interface LinearUnit extends LevelUnit {
  dbPerDecade: number;
}

/** The linear unit that a heading ends with, if any. One per metre or hertz is only relative. */
export function linearUnitIn(text: string): LinearUnit | undefined {
  const match = /db/i.test(text) ? null : LINEAR_UNIT.exec(text.toLowerCase());
  if (!match) return undefined;
  const [, prefix = '', base, per] = match;
  const decades = DECADES_PER_PREFIX[prefix.replace('micro', 'u').slice(0, 1)] ?? MICRO_DECADES;
  const [dbPerDecade, dbmAtOne] = base === 'w' ? [10, DBM_AT_ONE_WATT] : [20, DBM_AT_ONE_VOLT];
  return { calibrated: !per, offsetDb: dbmAtOne + dbPerDecade * decades, dbPerDecade };
}

/** Hertz in one unit of a file's frequencies: as its label says if that is credible, or else by their size. */
export function hzPerUnit(label: string, typical: number): number {
  const prefix = /([kmg]?)hz/i.exec(label)?.[1].toLowerCase();
  const labelled = prefix === undefined ? NaN : HZ_PER_PREFIX[prefix];
  if (typical * labelled >= LOWEST_LIKELY_HZ && typical * labelled <= HIGHEST_LIKELY_HZ) return labelled;
  if (typical >= 1e7) return 1;
  return typical >= 2e4 ? 1e3 : 1e6;
}
