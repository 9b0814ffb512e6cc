import { tilesAround, type LatLon } from '@/core/base/geo';
import { countryAmong, TERRITORIAL_SEA_KM, type Area } from '@/core/outlines/areas';
import { MEXICO_CELL_DEG } from '@/core/outlines/borders';
import { decodeLine, encodeLine, type Line, type Ring } from '@/core/outlines/lines';
import { OUTLINE_TILE_DEG, type OutlineTile } from '@/core/outlines/outlineTiles';
import { tileName } from '@/core/base/tileIndex';
import { escapeName } from '@/core/places/entry';
import type { Country } from '@/core/regions/countries';
import { REGION_BY_CODE } from '@/core/places/regions';
import type { DataFiles } from '../dataFiles';
import { allCities, type City } from '../places/cities';
import { allAirports } from '../places/sites';
import { allVenues } from '../places/venues';
import { allZips } from '../places/zips';
import { readAtlases } from './atlases';
import { findFrontier, NEIGHBOURS } from './frontier';
import {
  boxAt,
  clipLines,
  clipRings,
  clockwiseArea,
  latLonOf,
  simplifyLine,
  simplifyRing,
  type Box,
} from './geometry';
import { withoutGreatLakes } from './greatLakes';

/** How far from the US a map or a border note can reach. */
const REACH_KM = 350;
/** Land overlaps between tiles, so that no seam shows. */
const OVERLAP_DEG = 0.1;
const MAP_TOLERANCE_KM = 0.4;
const NEIGHBOUR_TOLERANCE_KM = 1.5;
/** Where nothing is drawn, outlines only tell countries apart. The UK has a land border to get right. */
const UNDRAWN_TOLERANCE_KM = 4;
const PATCH_DEG = 0.004;
const CITIES_PER_DEGREE_SQUARE = 5;
const MIN_MAP_POPULATION = 4000;

type Areas = OutlineTile['areas'];
type Spot = LatLon & { region: string };

const tileOf = (point: LatLon, sizeDeg = OUTLINE_TILE_DEG): string =>
  tileName(tilesAround(point, 0, sizeDeg)[0]);

function groupBy<T>(items: T[], groupOf: (item: T) => string): Record<string, T[] | undefined> {
  const groups: Record<string, T[]> = {};
  for (const item of items) (groups[groupOf(item)] ??= []).push(item);
  return groups;
}

function cornersNear(points: LatLon[], radiusKm: number, sizeDeg: number): Map<string, LatLon> {
  const corners = points.flatMap((point) => tilesAround(point, radiusKm, sizeDeg));
  return new Map(corners.map((corner) => [tileName(corner), corner]));
}

/** Rounding can turn a sliver inside out, which d3-geo would draw as the whole Earth. */
function encodeRings(rings: Ring[]): string[] {
  return rings.map(encodeLine).filter((text) => clockwiseArea(decodeLine(text)) > 1e-5);
}

/** A small square of the right country under each known place that the outlines put in the wrong one. */
function patchesFor(spots: Spot[], areas: Areas): Areas {
  const decoded: Area[] = areas.flatMap(({ country, rings }) =>
    rings.map((ring) => ({ country, ring: decodeLine(ring) })),
  );
  return spots.flatMap((spot): Areas => {
    const country = REGION_BY_CODE.get(spot.region)?.country;
    if (!country || countryAmong(decoded, spot) === country) return [];
    const { west, south, east, north } = boxAt(spot, 0, PATCH_DEG);
    const square: Ring = [
      [west, south],
      [west, north],
      [east, north],
      [east, south],
      [west, south],
    ];
    return [{ country, isLand: true, rings: [encodeLine(square)] }];
  });
}

function mapCities(cities: City[]): OutlineTile['cities'] {
  const towns = cities.filter(
    ({ population, isDistrict, region }) =>
      population >= MIN_MAP_POPULATION && !isDistrict && REGION_BY_CODE.has(region),
  );
  return Object.values(groupBy(towns, (city) => tileOf(city, 1)))
    .flatMap((square = []) => square.slice(0, CITIES_PER_DEGREE_SQUARE))
    .map(({ name, lat, lon, population }) => [
      escapeName(name),
      +lat.toFixed(3),
      +lon.toFixed(3),
      population,
    ]);
}

function neighbourCells(rings: Ring[], cells: Map<string, LatLon>): string {
  const rows = [...cells].flatMap(([name, corner]) => {
    const lines = clipLines(rings, boxAt(corner, MEXICO_CELL_DEG));
    const encoded = lines.map((line) => encodeLine(simplifyLine(line, NEIGHBOUR_TOLERANCE_KM)));
    return lines.length > 0 ? [[name, ...encoded].join(' ')] : [];
  });
  return `\n${rows.join('\n')}\n`;
}

export function buildOutlines(): DataFiles {
  const atlases = readAtlases();
  const [us, canada, mexico, uk, others] = (['US', 'CA', 'MX', 'UK', null] as const).map(atlases.world);
  const dryCanada = withoutGreatLakes(canada);
  const frontier = findFrontier(atlases, { CA: dryCanada.land, MX: mexico });
  const coasts = [...frontier.coasts, ...dryCanada.shores, ...atlases.foreignCoasts];
  const cities = allCities().filter(({ region }) => REGION_BY_CODE.has(region));
  const spots: Spot[] = [...cities, ...allZips(cities), ...allVenues(), ...allAirports()];
  const [citiesByTile, spotsByTile] = [
    groupBy(cities, (city) => tileOf(city)),
    groupBy(spots, (spot) => tileOf(spot)),
  ];

  const usPoints = [...atlases.census, ...atlases.counties].flat().map(latLonOf);
  const drawn = cornersNear(usPoints, REACH_KM, OUTLINE_TILE_DEG);
  const shores = cornersNear(
    [...us, ...canada, ...mexico, ...uk].flat().map(latLonOf),
    TERRITORIAL_SEA_KM,
    OUTLINE_TILE_DEG,
  );

  const buildTile = (corner: LatLon): OutlineTile | undefined => {
    const name = tileName(corner);
    const isDrawn = drawn.has(name);
    const box: Box = boxAt(corner, OUTLINE_TILE_DEG, OVERLAP_DEG);
    const toleranceKm = isDrawn || clipRings(uk, box).length > 0 ? MAP_TOLERANCE_KM : UNDRAWN_TOLERANCE_KM;
    const area = (country: Country | null, rings: Ring[], km: number, isLand = true): Areas[number] => ({
      country,
      isLand,
      rings: encodeRings(clipRings(rings, box).map((ring) => simplifyRing(ring, km))),
    });
    const covered = [
      area('US', atlases.census, 0),
      ...NEIGHBOURS.map((neighbour) => area(neighbour, frontier.strips[neighbour], 0)),
      area('CA', dryCanada.land, toleranceKm),
      area('MX', mexico, toleranceKm),
      area('UK', uk, toleranceKm),
    ];
    if (
      !isDrawn &&
      !shores.has(name) &&
      !spotsByTile[name] &&
      covered.every(({ rings }) => rings.length === 0)
    )
      return undefined;
    // Whole territories add each country's side of the Great Lakes, and islets that the Census outline drops.
    const areas = [
      ...covered,
      area(null, others, toleranceKm),
      area('CA', clipLines(dryCanada.shores, box).length > 0 ? canada : [], toleranceKm, false),
      area('US', us, UNDRAWN_TOLERANCE_KM, false),
    ].filter(({ rings }) => rings.length > 0);
    if (areas.length === 0 && !spotsByTile[name]) return undefined;
    const layer = (lines: Line[], km = 0): string[] =>
      (isDrawn ? clipLines(lines, boxAt(corner, OUTLINE_TILE_DEG)) : []).map((line) =>
        encodeLine(simplifyLine(line, km)),
      );
    return {
      areas: [...patchesFor(spotsByTile[name] ?? [], areas), ...areas],
      coasts: layer(coasts, MAP_TOLERANCE_KM),
      borders: layer(frontier.borders),
      states: layer(atlases.states),
      counties: layer(atlases.counties, MAP_TOLERANCE_KM),
      cities: isDrawn ? mapCities(citiesByTile[name] ?? []) : [],
    };
  };

  const tiles: DataFiles = {};
  for (let lat = -90; lat < 90; lat += OUTLINE_TILE_DEG) {
    for (let lon = -180; lon < 180; lon += OUTLINE_TILE_DEG) {
      const tile = buildTile({ lat, lon });
      if (tile) tiles[tileName({ lat, lon })] = tile;
    }
  }
  const cells = cornersNear(usPoints, REACH_KM, MEXICO_CELL_DEG);
  return {
    ...tiles,
    index: ` ${Object.keys(tiles).join(' ')} `,
    mexico: neighbourCells(mexico, cells),
  };
}
