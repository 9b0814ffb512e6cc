import { formatDistance, type Units } from './format';

const METRES_PER_FOOT = 0.3048;
const CM_PER_INCH = 2.54;

const IN_US_UNITS: Record<string, (length: number) => string> = {
  km: (length) => formatDistance(length, 'mi'),
  m: (length) => `${Math.round(length / METRES_PER_FOOT)} ft`,
  cm: (length) => `${Math.round(length / CM_PER_INCH)} in`,
};

/** Bundled prose is written in km, m and cm, with a unit after every figure. Miles makes those mi, ft and in. */
export function withDistancesIn(text: string, units: Units): string {
  if (units === 'km') return text;
  return text.replace(
    /(\d+(?:,\d{3})*(?:\.\d+)?)(\s)(km|cm|m)\b/g,
    (_, figure: string, space: string, unit: string) =>
      IN_US_UNITS[unit](Number(figure.replace(/,/g, ''))).replace(' ', space),
  );
}
