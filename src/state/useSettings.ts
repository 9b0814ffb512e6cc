import { useQueryClient } from '@tanstack/react-query';
import { createContext } from 'react';
import type { Settings } from '@/core/outlook/settings';
import { readSettings, writeSettings } from '@/storage/settings';
import type { Store } from '@/storage/store';
import { notifyError } from '@/ui/toast';
import type { Query } from './query';
import { useProvided } from './useProvided';
import { useStore } from './useStore';

export const settingsQuery = (store: Store): Query<Settings> => ({
  queryKey: ['settings'],
  queryFn: () => store.read(readSettings),
  gcTime: Infinity,
});

export const SettingsContext = createContext<Settings | null>(null);

export function useSettings(): Settings {
  return useProvided(SettingsContext);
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
