// What a link from Google, Apple, Waze, Bing or OpenStreetMap, or a geo: URI, points at. A route means its last
// stop and a search its pin. The middle of the map's view is only a last resort.
import type { LatLon } from '../base/geo';
import { findCoordinates } from './coordinates';
import { findPlusCodes, PLUS_CODE } from './plusCodes';

const LINK =
  /\b(?:[a-z]+:\/\/|geo:(?=[\d-])|maps:(?=\?)|google\.navigation:|www\.|(?:[a-z]+\.)+(?:com|org|gl|codes|apple|co)(?=\/|\?))[^\s<>]+/gi;
/** On other sites, `q` and `to` mean other things. */
const MAP_SITE = /^[^?]*map|waze|^geo:|plus\.codes|^google\.navigation|\bosm\./i;
const NUMBER = '(-?\\d+(?:\\.\\d+)?)';
const PAIR = `${NUMBER} ?[,~_] ?${NUMBER}`;
const STOP_AT_POINT = new RegExp(`(?:^(?:loc: ?|ll\\.|pos\\.|point\\.)?|@)${PAIR}(?![\\d.]* ?[a-z])`, 'i');

/** Each gives the stops of a route, and what parts them. */
const ROUTES: [stops: RegExp, separator: RegExp][] = [
  [/[?&](?:destination|daddr|to)=([^&#]*)/, /(?:\+|%20)to(?::|%3A)/i],
  [/\/maps\/dir\/([^?]*?)(?:\/@|\/data=|\/am=|\/?\?|\/?$)/, /\//],
  [/[?&]rtp=([^&#]*)/, /~|%7E/i],
  [/[?&]route=([^&#]*)/, /;|%3B/i],
];
/** Google writes each stop's point after the names, longitude first. A stop that has none is a bare `!1m0`. */
const LAST_STOP_POINT = new RegExp(`!1d${NUMBER}!2d${NUMBER}(?!.*!1[md])`);
const PINS = [
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  `(?=.*[?&]m?lat(?:itude)?=${NUMBER}).*[?&]m?(?:lon|lng|longitude)=${NUMBER}`,
  `[?&](?:coordinate|marker|latlng)=${PAIR}`,
  `^geo:(?!0(?:\\.0+)?,0\\b|.*[?&]q=)${PAIR}`,
  `[?&]sp=point\\.${PAIR}`,
  `(?:apple|waze|^maps:).*[?&]ll=${PAIR}`,
];
const SEARCHES = [
  /[?&]address=([^&#]+)/,
  /[?&](?:q|query|where1)=([^&#]+)/,
  /(?:\/maps\/(?:place|search)|plus\.codes)\/([^/?#]+)/,
];
const VIEWS = [
  `[?&](?:s?ll|center|cp|viewpoint)=${PAIR}`,
  `/@${PAIR}`,
  `[#&]map=[\\d.]+/${NUMBER}/${NUMBER}`,
  `^geo:(?!0(?:\\.0+)?,0\\b)${PAIR}`,
];
const EMBEDDED_VIEW = new RegExp(`!2d${NUMBER}!3d${NUMBER}`);
const WAZE_GEOHASH = /waze\.com\/ul\/h([\db-hjkmnp-z]{6,12})\b/;
const GEOHASH_DIGITS = '0123456789bcdefghjkmnpqrstuvwxyz';
const ZOOM = /,([\d.]+)z\b|[?&#](?:z|zoom|lvl|map)=([\d.]+)/;

export interface MapLink {
  /** Coordinates, a plus code, an address or a name. */
  target?: string;
  view?: LatLon & { zoom?: number };
}

function unescaped(text: string): string {
  return text
    .replace(PLUS_CODE, encodeURIComponent)
    .replace(/\+/g, ' ')
    .replace(/(?:%[0-9a-f]{2})+/gi, (escapes) => {
      try {
        return decodeURIComponent(escapes);
      } catch {
        return ' ';
      }
    });
}

function firstPoint(patterns: string[], link: string): LatLon | undefined {
  const match = patterns.map((pattern) => new RegExp(pattern, 'i').exec(link)).find(Boolean);
  return match ? { lat: Number(match[1]), lon: Number(match[2]) } : undefined;
}

function lonFirstPoint(pattern: RegExp, link: string): LatLon | undefined {
  const match = pattern.exec(link);
  return match ? { lat: Number(match[2]), lon: Number(match[1]) } : undefined;
}

/** Waze shares a geohash, whose bits halve the longitude and the latitude in turn. */
function geohashPoint(link: string): LatLon | undefined {
  const hash = WAZE_GEOHASH.exec(link)?.[1];
  if (!hash) return undefined;
  const bits = [...hash].flatMap((digit) => [...GEOHASH_DIGITS.indexOf(digit).toString(2).padStart(5, '0')]);
  const along = (axis: number, span: number): number => {
    const own = bits.filter((_, at) => at % 2 === axis).join('');
    return ((parseInt(own, 2) + 0.5) / 2 ** own.length - 0.5) * span;
  };
  return { lat: along(1, 180), lon: along(0, 360) };
}

const written = ({ lat, lon }: LatLon): string => `${lat}, ${lon}`;

function stopText(stop: string): string | undefined {
  const text = unescaped(stop);
  const point = STOP_AT_POINT.exec(text);
  if (point) return `${point[1]}, ${point[2]}`;
  return /^place(?:\.|_id:)/.test(text) ? undefined : text.replace(/^adr\./, '') || undefined;
}

/** A site that we don't know may still spell out a position. The last in its path is where a route would end. */
function readUnknownLink(plain: string): MapLink {
  const point = findCoordinates(plain.split('?')[0]).pop() ?? findCoordinates(plain).pop();
  return { target: point ? written(point) : findPlusCodes(plain).find(({ isShort }) => !isShort)?.code };
}

function readLink(link: string): MapLink {
  const plain = unescaped(link);
  if (!MAP_SITE.test(link)) return readUnknownLink(plain);
  const pin = firstPoint(PINS, plain) ?? geohashPoint(link);
  for (const [pattern, separator] of ROUTES) {
    const stops = pattern.exec(link)?.[1].split(separator);
    if (!stops) continue;
    const stop = stopText(stops[stops.length - 1]);
    const point = lonFirstPoint(LAST_STOP_POINT, plain) ?? (stop ? undefined : pin);
    return { target: point ? written(point) : stop };
  }
  if (pin) return { target: written(pin) };

  const search = SEARCHES.map((pattern) => pattern.exec(link)?.[1]).find(Boolean);
  const middle = firstPoint(VIEWS, plain) ?? lonFirstPoint(EMBEDDED_VIEW, plain);
  if (!search && !middle) return readUnknownLink(plain);
  const zoom = ZOOM.exec(plain)?.slice(1).find(Boolean);
  return {
    target: search && stopText(search),
    view: middle && { ...middle, zoom: Number(zoom) || undefined },
  };
}

/** Mail scanners and redirects carry the real link, escaped, as a parameter. */
function unwrapped(link: string): string {
  const inner = /[?&]\w+=(https?(?::|%3A)[^&]+)/i.exec(link)?.[1];
  return inner ? unwrapped(unescaped(inner)) : link.replace(/&amp;/g, '&');
}

/** The text's links, and the text without them. */
export function findLinks(text: string): { links: MapLink[]; rest: string } {
  const links = (text.match(LINK) ?? []).map((link) => readLink(unwrapped(link.replace(/[.,;!)\]"]+$/, ''))));
  return { links, rest: text.replace(LINK, '\n').trim() };
}
