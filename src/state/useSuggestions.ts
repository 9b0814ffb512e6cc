import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { DataError } from '@/core/base/dataSource';
import { InputError, isCodeMissing, messageOf } from '@/core/base/errors';
import type { Suggestion } from '@/core/places/place';
import { PLACE_NOT_FOUND } from '@/core/places/searchErrors';
import { geocoder } from '@/services/geocoder';

const MIN_LENGTH = 3;
const PAUSE_MS = 300;

interface Suggestions {
  places: Suggestion[] | undefined;
  /** They answer the text as it now stands. */
  isCurrent: boolean;
  problem: string | undefined;
  /** Searches at once, for the Search key and for Retry. Gives the places, unless the text changed meanwhile. */
  searchNow(): Promise<Suggestion[] | undefined>;
}

function describe(error: Error): string {
  const isExplained = error instanceof InputError || error instanceof DataError || isCodeMissing(error);
  return isExplained ? messageOf(error) : PLACE_NOT_FOUND;
}

function searchFor(text: string): { queryKey: string[]; queryFn: () => Promise<Suggestion[]> } {
  return { queryKey: ['places', text], queryFn: () => geocoder.search(text, 'US') };
}

export function useSuggestions(typed: string, allowed: boolean): Suggestions {
  const client = useQueryClient();
  const text = typed.trim();
  const latestText = useRef(text);
  const [asked, setAsked] = useState('');
  useEffect(() => {
    latestText.current = text;
    const ask = (earlier: string): string => (text.length >= MIN_LENGTH || earlier === text ? text : '');
    const timer = setTimeout(() => setAsked(ask), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const enabled = allowed && asked !== '' && text !== '';
  const { data, error, isPlaceholderData } = useQuery({
    ...searchFor(asked),
    enabled,
    placeholderData: (previous) => previous,
  });

  async function searchNow(): Promise<Suggestion[] | undefined> {
    if (!allowed || text === '') return [];
    setAsked(text);
    // A failure is shown as `problem`.
    const places = await client.fetchQuery(searchFor(text)).catch(() => []);
    return latestText.current === text ? places : undefined;
  }

  return {
    places: enabled && !error ? data : undefined,
    isCurrent: asked === text && !isPlaceholderData,
    problem: enabled && error ? describe(error) : undefined,
    searchNow,
  };
}
