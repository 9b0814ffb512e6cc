import { InputError } from '../base/errors';

const LINK = /(?:https?:\/\/|\bgeo:|\bmaps:|\b(?:www\.|maps\.|goo\.gl\/|google\.com\/|osm\.org\/))\S+/i;
const NUMBER = '(-?\\d+(?:\\.\\d+)?)';
const PAIR = `(?:loc:)?${NUMBER}\\s*[,~]\\s*${NUMBER}(?![\\d.]*\\s*[a-z])`;

/** Where map sites write a position, latitude first. A pin comes before the middle of the view. */
const POSITIONS = [
  `^.*!3d${NUMBER}!4d${NUMBER}`,
  `[?&]mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|coordinate|destination|daddr)=${PAIR}`,
  `/(?:place|search)/${PAIR}`,
  `[?&](?:ll|center|cp)=${PAIR}`,
  `/@${NUMBER},${NUMBER}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
  `^geo:(?!0,0\\b(?!\\.))${NUMBER},${NUMBER}`,
];
const PLACE_TEXT = /(?:[?&](?:address|q|query|destination|daddr)=|\/maps\/(?:place|search)\/)([^&/?#]+)/i;
/** The middle of a route's view is neither of its ends. Its stops are written longitude first. */
const ROUTE_END = /\/maps\/dir\/.*!1d(-?[\d.]+)!2d(-?[\d.]+)/;

const NO_POSITION =
  'That link holds no coordinates, and a short link can’t be opened offline — paste the full link or the address';

function unescaped(link: string): string {
  return link.replace(/\+/g, ' ').replace(/(?:%[0-9a-f]{2})+/gi, (escapes) => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return ' ';
    }
  });
}

/** Swaps a map link for the coordinates or the address in it. Other text comes back as it is. */
export function withoutMapLink(text: string): string {
  const [written] = LINK.exec(text) ?? [];
  if (!written) return text;
  const link = unescaped(written);
  const routeEnd = ROUTE_END.exec(link);
  if (routeEnd) return `${routeEnd[2]}, ${routeEnd[1]}`;
  for (const pattern of POSITIONS) {
    const position = new RegExp(pattern, 'i').exec(link);
    if (position) return `${position[1]}, ${position[2]}`;
  }
  // A shared place is often its name and address, followed by a short link.
  const placeText = PLACE_TEXT.exec(link)?.[1] ?? text.replace(written, '').trim();
  if (!placeText) throw new InputError(NO_POSITION);
  return placeText;
}
