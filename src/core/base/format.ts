// Figures are formatted by hand so that no device locale can change a frequency's decimal point.
import type { LatLon } from './geo';
import type { RangeKhz } from './ranges';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export type Units = 'km' | 'mi';
export const KM_PER_UNIT: Record<Units, number> = { km: 1, mi: 1.609344 };

/** `−78 dBm`, with a true minus sign. */
export function formatLevel(level: number, unit = 'dBm'): string {
  return `${String(Math.round(level)).replace('-', '−')} ${unit}`;
}

/** `42 km`, with one decimal under ten. */
export function formatDistance(lengthKm: number, units: Units): string {
  const length = lengthKm / KM_PER_UNIT[units];
  return `${length.toFixed(length < 9.95 ? 1 : 0)} ${units}`;
}

/** `476.350`: a frequency to dial in, in MHz. */
export function formatFrequency(frequencyKhz: number): string {
  return (frequencyKhz / 1000).toFixed(3);
}

/** `470–476, 614–616 MHz`. */
export function formatRanges(ranges: readonly RangeKhz[]): string {
  return `${ranges.map(([low, high]) => `${low / 1000}–${high / 1000}`).join(', ')} MHz`;
}

export function formatPower(erpKw: number): string {
  return `${Number(erpKw.toPrecision(4))} kW`;
}

export function formatBearing(degrees: number): string {
  return `${COMPASS_POINTS[Math.round(degrees / 45) % 8]} ${Math.round(degrees) % 360}°`;
}

export function formatCoordinates({ lat, lon }: LatLon): string {
  const part = (degrees: number, letters: string): string =>
    `${Math.abs(degrees).toFixed(4)}° ${letters[degrees < 0 ? 1 : 0]}`;
  return `${part(lat, 'NS')}, ${part(lon, 'EW')}`;
}

/** `15 Nov 2026`. A bare ISO date is that calendar day everywhere; a timestamp is shown in local time. */
export function formatDate(iso: string): string {
  const date = new Date(iso.includes('T') ? iso : `${iso}T12:00:00`);
  return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}

/** `1 station`, `3 stations`. */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `14, 15 and 20`. */
export function listOf(items: readonly (string | number)[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** `Lav 1, Lav 2, Boom and 9 more`. */
export function shortListOf(items: readonly string[], most = 4): string {
  return listOf(
    items.length > most ? [...items.slice(0, most - 1), `${items.length - most + 1} more`] : items,
  );
}

/** `9 Jan 2027 14:05`, in local time. */
export function formatDateTime(iso: string): string {
  const date = new Date(iso);
  return `${formatDate(iso)} ${[date.getHours(), date.getMinutes()].map((part) => String(part).padStart(2, '0')).join(':')}`;
}

/** `9 Jan`, and with its year once that is no longer obvious. */
export function formatRecentDate(iso: string, now: Date): string {
  const ageDays = Math.abs(now.getTime() - Date.parse(iso)) / 86_400_000;
  return ageDays < 180 ? formatDate(iso).replace(/ \d+$/, '') : formatDate(iso);
}

/** `34.052, −118.244`. */
export function formatLatLon({ lat, lon }: LatLon): string {
  return [lat, lon].map((degrees) => degrees.toFixed(3).replace('-', '−')).join(', ');
}
