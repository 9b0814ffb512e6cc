// What Saved lists.
import { countOf, formatDate } from '@/core/base/format';
import { unique } from '@/core/base/lists';
import { plainWords } from '@/core/base/text';
import { showTitle } from '@/core/plan/review/review';
import { showsAt } from '@/state/useShow';
import type { StopIds } from '@/state/useStopReview';
import type { ShowEntry } from '@/storage/shows';
import type { SavedEntry } from '@/storage/summaries';

interface Listed {
  id: string;
  name: string;
  listedAt: string;
  /** What the filter looks in. */
  searched: string;
}

export interface VenueItem extends Listed {
  kind: 'venue';
  entry: SavedEntry;
  /** The stop that Plan opens there. */
  plan: StopIds | undefined;
}

export interface ShowItem extends Listed {
  kind: 'show';
  /** `8 stops · 12 Jan 2027 to 3 Feb 2027`. */
  extent: string;
  stopNames: string[];
}

export type SavedItem = VenueItem | ShowItem;

/** An unnamed show of one stop is just its venue's plan. */
export function standsAlone({ name, stops }: ShowEntry): boolean {
  return name !== null || stops.length > 1;
}

const searchable = (...texts: string[]): string => plainWords(texts.join(' ')).join(' ');

export function showItemOf(show: ShowEntry, venues: readonly SavedEntry[]): ShowItem {
  const nameOf = ({ venueId, label }: ShowEntry['stops'][number]): string =>
    venues.find(({ id }) => id === venueId)?.name ?? label;
  const name = showTitle(show, nameOf);
  const stopNames = unique(show.stops.map(nameOf));
  const dates = show.stops.flatMap(({ date }) => date ?? []).sort();
  const span = unique([...dates.slice(0, 1), ...dates.slice(-1)]).map(formatDate);
  return {
    kind: 'show',
    id: show.id,
    name,
    listedAt: show.revisedAt,
    searched: searchable(name, ...stopNames),
    extent: [countOf(show.stops.length, 'stop'), span.join(' to ')].filter(Boolean).join(' · '),
    stopNames,
  };
}

function venueItemOf(entry: SavedEntry, shows: readonly ShowEntry[]): VenueItem {
  const { id, name, runAt, summary } = entry;
  const latest = showsAt(shows, id).at(0);
  return {
    kind: 'venue',
    id,
    name,
    listedAt: runAt,
    searched: searchable(name, summary?.place.label ?? ''),
    entry,
    plan: latest && { showId: latest.entry.id, stopId: latest.stopId, venueId: id },
  };
}

/** Newest first. */
export function savedItemsOf(venues: readonly SavedEntry[], shows: readonly ShowEntry[]): SavedItem[] {
  // An import or an upgrade can leave two shows at one venue, where Plan opens only the latest.
  const isHidden = (show: ShowEntry): boolean =>
    showsAt(shows, show.stops[0].venueId ?? '').at(0)?.entry !== show;
  return [
    ...shows.filter((show) => standsAlone(show) || isHidden(show)).map((show) => showItemOf(show, venues)),
    ...venues.map((entry) => venueItemOf(entry, shows)),
  ].sort((a, b) => Date.parse(b.listedAt) - Date.parse(a.listedAt));
}

export function matching(items: readonly SavedItem[], filter: string): SavedItem[] {
  const words = plainWords(filter);
  return items.filter(({ searched }) => words.every((word) => searched.includes(word)));
}
