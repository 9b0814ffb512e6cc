import table from '../../../data/gear-names.json';
import type { Block, GearItem } from './gearItem';

/** Set for a series that is one unit and not a whole system. */
export type UnitForm = 'bodypack' | 'handheld' | 'receiver';

/** A transmitter, receiver or kit, by the name printed on it. */
export interface Model {
  name: string;
  /** Set where the series holds both kinds. */
  kind?: GearItem['kind'];
}

export interface SeriesNames {
  maker: string[];
  series: string[];
  models: Model[];
  form?: UnitForm;
}

interface SeriesRow extends Pick<Block, 'maker' | 'series'>, Pick<Model, 'kind'>, Pick<SeriesNames, 'form'> {
  aliases?: string;
  confirmed: string;
  recalled: string;
}

const MAKERS: Record<string, { aliases?: string; bandLabel?: string } | undefined> = table.makers;
const SERIES = table.series as SeriesRow[];

/** Well-known 2.4 GHz and DECT systems. `XSW-D` would otherwise pass for XSW in band D. */
const SELF_TUNING = /\b(xsw-?d\b|glx|avx|mxw|speechline|r[oø]de\b|wireless go|dji|hollyland)/i;

const namesBySeries: Record<string, SeriesNames> = {};

function listed(names = ''): string[] {
  return names.split(', ').filter(Boolean);
}

function readNames(maker: string, series: string): SeriesNames {
  const rows = SERIES.filter((row) => row.maker === maker && row.series === series);
  return {
    maker: [maker, ...listed(MAKERS[maker]?.aliases)],
    series: [series, ...rows.flatMap(({ aliases }) => listed(aliases))],
    models: rows.flatMap(({ confirmed, recalled, kind }) =>
      [...listed(confirmed), ...listed(recalled)].map((name) => ({ name, kind })),
    ),
    form: rows[0]?.form,
  };
}

export function namesOf({ maker, series }: Pick<Block, 'maker' | 'series'>): SeriesNames {
  return (namesBySeries[`${maker} ${series}`] ??= readNames(maker, series));
}

/** Where to read the band on a maker's units, or on anyone's. */
export function whereBandIsPrinted(maker = ''): string {
  return MAKERS[maker]?.bandLabel ?? 'The band is usually on the back or by the batteries.';
}

export function namesSelfTuningGear(text: string): boolean {
  return SELF_TUNING.test(text);
}

/** What to do when a search finds nothing. */
export function adviceOnNoMatch(text: string): string {
  return namesSelfTuningGear(text)
    ? '2.4 GHz and DECT systems pick their own frequencies, so they need no plan.'
    : 'Try the model or band on the unit, or a frequency in MHz.';
}
