// Zones keep their spacing from each other and share no intermodulation. Those that are far apart share nothing.
import { InputError } from '../../base/errors';
import { countOf } from '../../base/format';
import type { Show } from '../show';
import { areApart } from '../slots';
import { readPartName, reposted } from './posts';

const MAX_ZONES = 24;

export function addZone(show: Show, text: string): Show {
  if (show.zones.length >= MAX_ZONES) throw new InputError(`A plan holds ${MAX_ZONES} zones`);
  return { ...show, zones: [...show.zones, readPartName(text, 'zone', show.zones)] };
}

function emptiedInto(show: Show, from: string, zone: string): Show {
  const acts = show.acts.map((act) => (act.zone === from ? { ...act, zone } : act));
  return reposted({ ...show, acts }, (post) => post.zone === from, { zone });
}

export function renameZone(show: Show, zone: string, text: string): Show {
  const name = readPartName(
    text,
    'zone',
    show.zones.filter((other) => other !== zone),
  );
  const renamed = (each: string): string => (each === zone ? name : each);
  return {
    ...emptiedInto(show, zone, name),
    zones: show.zones.map(renamed),
    apart: show.apart.map(([a, b]) => [renamed(a), renamed(b)]),
  };
}

/** All that was in it goes to `heir`, and is then as far from the other zones as that is. */
export function removeZone(show: Show, zone: string, heir: string): Show {
  const zones = show.zones.filter((other) => other !== zone);
  if (!zones.includes(heir)) throw new InputError('Choose another zone for what is in it.');
  return {
    ...emptiedInto(show, zone, heir),
    zones,
    apart: show.apart.filter((pair) => !pair.includes(zone)),
  };
}

export function setApart(show: Show, a: string, b: string, isApart: boolean): Show {
  const rest = show.apart.filter((pair) => !areApart({ apart: [pair] }, a, b));
  return { ...show, apart: isApart && a !== b ? [...rest, [a, b]] : rest };
}

/** `10 units`, `6 acts` and so on. Empty for a zone that holds nothing at any stop. */
export function contentsOf({ units, acts, stops }: Show, zone: string): string[] {
  const kinds: [{ zone: string }[], one: string, many?: string][] = [
    [units, 'unit'],
    [acts, 'act'],
    [stops.flatMap(({ others }) => others), 'frequency of another crew', 'frequencies of other crews'],
  ];
  return kinds.flatMap(([all, one, many]) => {
    const { length } = all.filter((each) => each.zone === zone);
    return length > 0 ? countOf(length, one, many) : [];
  });
}
