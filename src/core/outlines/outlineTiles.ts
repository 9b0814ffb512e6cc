import * as z from 'zod';
import { readData, type DataSource } from '../base/dataSource';
import { tilesAround, type LatLon } from '../base/geo';
import { tileName } from '../base/tileIndex';
import { countrySchema } from '../regions/countries';

export const OUTLINE_TILE_DEG = 5;

const encodedLines = z.array(z.string());
const tileSchema = z.object({
  /** Where rings overlap, the first decides the country. Null is any country that isn't covered. */
  areas: z.array(z.object({ country: countrySchema.nullable(), isLand: z.boolean(), rings: encodedLines })),
  coasts: encodedLines,
  borders: encodedLines,
  states: encodedLines,
  counties: encodedLines,
  cities: z.array(z.tuple([z.string(), z.number(), z.number(), z.number()])),
});
export type OutlineTile = z.infer<typeof tileSchema>;

const indexSchema = z.string();

/** The tiles that a circle touches. Open sea and other countries have none. */
export async function readOutlineTiles(
  data: DataSource,
  centre: LatLon,
  radiusKm: number,
): Promise<OutlineTile[]> {
  const index = await readData(data, 'outlines/index', indexSchema);
  const names = tilesAround(centre, radiusKm, OUTLINE_TILE_DEG)
    .map(tileName)
    .filter((name) => index.includes(` ${name} `));
  return Promise.all(names.map((name) => readData(data, `outlines/${name}`, tileSchema)));
}
