// The stops that are about to join a show. Nothing here is stored yet.
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { Surroundings } from '@/core/advisory/venue';
import { groupsOf } from '@/core/base/lists';
import { plainWords } from '@/core/base/text';
import { isCentre, isNear, stopName, type StopMatch } from '@/core/exchange/itinerary/matchStops';
import type { Itinerary } from '@/core/exchange/itinerary/readItinerary';
import type { SavedEntry } from '@/storage/summaries';

export interface DraftStop extends StopMatch {
  /** The saved venue that it uses, in place of a new one. */
  savedId: string | undefined;
}

export interface Found extends Omit<Itinerary, 'stops'> {
  stops: DraftStop[];
}

export interface Draft {
  text: string;
  tickedIds: string[];
  /** Null until the list has been read. */
  found: Found | null;
  /** Of the new venues. */
  surroundings: Surroundings;
  /** Gear that stays at home. */
  leftGearIds: string[];
}

export const EMPTY_DRAFT: Draft = {
  text: '',
  tickedIds: [],
  found: null,
  surroundings: 'open',
  leftGearIds: [],
};

export interface DraftProps {
  draft: Draft;
  change(changes: Partial<Draft>): void;
  entries: SavedEntry[];
}

/** It outlives its screen, so leaving to add gear or to make room in Saved loses nothing. */
export function useDraft(showId = ''): Omit<DraftProps, 'entries'> {
  const client = useQueryClient();
  const key = ['stopsDraft', showId];
  const latest = (): Draft => client.getQueryData(key) ?? EMPTY_DRAFT;
  const [draft, setDraft] = useState(latest);
  return {
    draft,
    change(changes) {
      client.setQueryDefaults(key, { gcTime: Infinity });
      client.setQueryData(key, { ...latest(), ...changes });
      setDraft(latest());
    },
  };
}

export const toggled = (ids: string[], id: string): string[] =>
  ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id];

const plain = (text: string): string => plainWords(text).join(' ');

/** Uses a saved venue of that name or at that very site. Another job at the same town centre is not it. */
export function withSaved(match: StopMatch, entries: readonly SavedEntry[]): DraftStop {
  const { text, venue, place } = match;
  const saved = entries.find(({ name, summary }) => {
    if (!summary) return false;
    const names = [
      text,
      stopName(match),
      ...(!place || isNear(place, summary.place) ? [venue, ...text.split(',', 1)] : []),
    ];
    return (
      names.map(plain).includes(plain(name)) || (place?.id === summary.place.id && !isCentre(summary.place))
    );
  });
  return saved
    ? { ...match, ...stopAtSaved(saved), text, date: match.date }
    : { ...match, savedId: undefined };
}

export function stopAtSaved({ id, name, summary }: SavedEntry): DraftStop {
  return { text: name, venue: '', date: null, place: summary?.place ?? null, problem: null, savedId: id };
}

export function savedOf({ savedId }: DraftStop, entries: readonly SavedEntry[]): SavedEntry | undefined {
  return entries.find(({ id }) => id === savedId);
}

/** For each venue that must be made, its stops: two nights in one place share one. */
export function byNewVenue(stops: readonly DraftStop[], entries: readonly SavedEntry[]): DraftStop[][] {
  const unsaved = stops.filter((stop) => !stop.problem && !savedOf(stop, entries));
  return groupsOf(unsaved, (stop) => `${stop.place?.id} ${stopName(stop)}`);
}
