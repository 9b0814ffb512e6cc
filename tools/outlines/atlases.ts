import type { Polygon, MultiPolygon } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, GeometryObject, Topology } from 'topojson-specification';
import type { Line, Point, Ring } from '@/core/outlines/lines';
import type { Country } from '@/core/regions/countries';
import { loadPackage } from '../places/packageFiles';
import { clockwiseArea } from './geometry';

/** By ISO 3166 number. The US has its territories. */
const COUNTRY_BY_ID: Record<string, Country> = {
  '840': 'US',
  '630': 'US',
  '850': 'US',
  '316': 'US',
  '016': 'US',
  '580': 'US',
  '124': 'CA',
  '826': 'UK',
  '484': 'MX',
};
const ANTARCTICA = '010';

export type Atlas<Name extends string> = Topology<Record<Name, GeometryCollection>>;

export interface Atlases {
  /** The Census outline of the US, which is the more exact and follows the shores of the Great Lakes. */
  census: Ring[];
  states: Line[];
  counties: Line[];
  /** Natural Earth's outlines, in which lakes belong to a country. */
  world: (country: Country | null) => Ring[];
  foreignCoasts: Line[];
  borders: Line[];
}

const countryOf = ({ id }: { id?: string | number }): Country | null => COUNTRY_BY_ID[String(id)] ?? null;

/** Russia and Fiji cross 180°. Only their side that faces the US is needed, so they continue westward. */
function unwrapped(line: Line): Line {
  let [[previous]] = line;
  const continuous = line.map(([lon, lat]): Point => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return [previous, lat];
  });
  return continuous.some(([lon]) => lon > 180)
    ? continuous.map(([lon, lat]) => [lon - 360, lat])
    : continuous;
}

function outerRings(atlas: Topology, geometries: GeometryObject[]): Ring[] {
  return feature(atlas, { type: 'GeometryCollection', geometries })
    .features.map(({ geometry }) => geometry as Polygon | MultiPolygon)
    .flatMap((shape) => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates))
    .map(([outer]) => unwrapped(outer as Ring))
    .filter((ring) => clockwiseArea(ring) > 0);
}

function linesBetween(
  atlas: Topology,
  shapes: GeometryCollection,
  keeps: (a: GeometryObject, b: GeometryObject) => boolean,
): Line[] {
  return (mesh(atlas, shapes, keeps).coordinates as Line[]).map(unwrapped);
}

export function readAtlases(): Atlases {
  const us = loadPackage<Atlas<'nation' | 'states' | 'counties'>>('us-atlas/counties-10m.json');
  const world = loadPackage<Atlas<'countries'>>('world-atlas/countries-10m.json');
  const { countries } = world.objects;
  const stateOf = ({ id }: GeometryObject): string => String(id).slice(0, 2);
  const shapesOf = (country: Country | null): GeometryObject[] =>
    countries.geometries.filter((shape) => countryOf(shape) === country && shape.id !== ANTARCTICA);
  return {
    census: outerRings(us, us.objects.nation.geometries),
    states: linesBetween(us, us.objects.states, (a, b) => a !== b),
    counties: linesBetween(us, us.objects.counties, (a, b) => a !== b && stateOf(a) === stateOf(b)),
    world: (country) => outerRings(world, shapesOf(country)),
    foreignCoasts: linesBetween(
      world,
      countries,
      (a, b) => a === b && countryOf(a) !== 'US' && a.id !== ANTARCTICA,
    ),
    borders: linesBetween(world, countries, (a, b) => a !== b),
  };
}
