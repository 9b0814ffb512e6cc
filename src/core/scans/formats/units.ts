const HZ_PER_PREFIX: Record<string, number> = { '': 1, k: 1e3, m: 1e6, g: 1e9 };
const LOWEST_LIKELY_HZ = 1e6;
const HIGHEST_LIKELY_HZ = 1e11;
/** At 50 ohms. */
const DBM_AT_ZERO_DBUV = -107;
const DBM_AT_ZERO_DBMV = -47;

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

/** Hertz in one unit of a file's frequencies: as its label says if that is credible, or else by their size. */
export function hzPerUnit(label: string, typical: number): number {
  const prefix = /([kmg]?)hz/i.exec(label)?.[1].toLowerCase();
  const labelled = prefix === undefined ? NaN : HZ_PER_PREFIX[prefix];
  if (typical * labelled >= LOWEST_LIKELY_HZ && typical * labelled <= HIGHEST_LIKELY_HZ) return labelled;
  if (typical >= 1e7) return 1;
  return typical >= 2e4 ? 1e3 : 1e6;
}
