import * as z from 'zod';
import type { LatLon } from './geo';

/** The tiles that exist, as one string: far quicker to load and check than a thousand. */
export const tileIndexSchema = z.string().regex(/^ [-\d_ ]*$/);

/** A tile is named after its south-west corner, as in `33_-120`. */
export function tileName({ lat, lon }: LatLon): string {
  return `${lat}_${lon}`;
}

export function tileIndexOf(names: readonly string[]): string {
  return ` ${names.join(' ')} `;
}

export function isListed(index: string, corner: LatLon): boolean {
  return index.includes(` ${tileName(corner)} `);
}
