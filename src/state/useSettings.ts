import { useQueryClient, useSuspenseQuery } from '@tanstack/react-query';
import { createContext } from 'react';
import type { Settings } from '@/core/outlook/settings';
import type { Place } from '@/core/places/place';
import { readSettings, writeSettings } from '@/storage/settings';
import type { Store } from '@/storage/store';
import { notifyError } from '@/ui/toast';
import type { Query } from './query';
import { useProvided } from './useProvided';
import { useStore } from './useStore';

const MAX_RECENT = 8;

export const settingsQuery = (store: Store): Query<Settings> => ({
  queryKey: ['settings'],
  queryFn: () => store.read(readSettings),
  gcTime: Infinity,
});

/** Recent searches are watched apart, as every run changes them and no other screen should redraw for that. */
export type Preferences = Omit<Settings, 'recentSearches'>;

export const preferencesOf = ({ recentSearches: _, ...preferences }: Settings): Preferences => preferences;

export const SettingsContext = createContext<Preferences | null>(null);

export function useSettings(): Preferences {
  return useProvided(SettingsContext);
}

export function useRecentSearches(): Settings['recentSearches'] {
  return useSuspenseQuery({ ...settingsQuery(useStore()), select: (all) => all.recentSearches }).data;
}

/** A change shows at once. If it cannot be stored the user is told, and it holds until the app closes. */
export function useChangeSettings(): (changes: Partial<Settings>) => void {
  const store = useStore();
  const client = useQueryClient();
  return (changes) => {
    client.setQueryData<Settings>(
      settingsQuery(store).queryKey,
      (settings) => settings && { ...settings, ...changes },
    );
    store.write((db) => writeSettings(db, changes)).catch(notifyError);
  };
}

export function useAddRecentSearch(): (place: Place) => void {
  const { queryKey } = settingsQuery(useStore());
  const client = useQueryClient();
  const changeSettings = useChangeSettings();
  return (place) => {
    const others = client
      .getQueryData<Settings>(queryKey)
      ?.recentSearches.filter(({ id }) => id !== place.id);
    changeSettings({ recentSearches: [place, ...(others ?? [])].slice(0, MAX_RECENT) });
  };
}
