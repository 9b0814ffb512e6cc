import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { DataError } from '@/core/base/dataSource';
import { InputError } from '@/core/base/errors';
import type { Place } from '@/core/places/place';
import { PLACE_NOT_FOUND } from '@/core/places/searchErrors';
import { geocoder } from '@/services/geocoder';

const MIN_LENGTH = 3;
const PAUSE_MS = 300;

interface Suggestions {
  places: Place[] | undefined;
  /** They answer the text as it now stands. */
  isCurrent: boolean;
  problem: string | undefined;
  /** Searches at once, for the Search key and for Retry. */
  searchNow(): void;
}

function describe(error: Error): string {
  if (error instanceof InputError) return error.message;
  return error instanceof DataError ? `${PLACE_NOT_FOUND}\n${error.message}.` : PLACE_NOT_FOUND;
}

export function useSuggestions(typed: string, allowed: boolean): Suggestions {
  const text = typed.trim();
  const [asked, setAsked] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setAsked(text.length >= MIN_LENGTH ? text : ''), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const enabled = allowed && asked !== '' && text !== '';
  const { data, error, refetch, isPlaceholderData } = useQuery({
    queryKey: ['places', asked],
    queryFn: () => geocoder.search(asked, 'US'),
    enabled,
    placeholderData: (previous) => previous,
  });
  return {
    places: enabled && !error ? data : undefined,
    isCurrent: asked === text && !isPlaceholderData,
    problem: enabled && error ? describe(error) : undefined,
    searchNow: () => (asked === text && enabled ? void refetch() : setAsked(text)),
  };
}
