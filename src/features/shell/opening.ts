// What the first screen waits for: the database and the fonts.
import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { observable } from '@/core/base/observable';
import { gearItemSchema } from '@/core/gear/gearItem';
import { settingsSchema } from '@/core/outlook/settings';
import { claimDatabase } from '@/services/databaseAccess';
import { keepOfflineCopy } from '@/services/offlineCopy';
import { createQueryClient } from '@/state/query';
import { finishDrafts } from '@/state/unfinished';
import { gearQuery } from '@/state/useGear';
import { settingsQuery } from '@/state/useSettings';
import { withDeadline } from '@/state/withDeadline';
import { openStore } from '@/storage/store';
import { FONTS } from '@/ui/theme';

/** On the web the database is a worker, which says nothing when its script fails to load. */
const OPEN_LIMIT_MS = 30_000;

const FONT_FILES = {
  [FONTS.regular]: require('@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf'),
  [FONTS.medium]: require('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf'),
  [FONTS.bold]: require('@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf'),
};

export const isOpenElsewhere = observable(false);

export const storeQuery = queryOptions({
  queryKey: ['start', 'store'],
  gcTime: Infinity,
  retryOnMount: false,
  async queryFn({ client }) {
    const inMemory = await claimDatabase(() => isOpenElsewhere.set(true));
    isOpenElsewhere.set(false);
    const store = await withDeadline(
      openStore(inMemory),
      OPEN_LIMIT_MS,
      'The database gave no answer. Close the app and open it again.',
    );
    await finishDrafts(store);
    await Promise.all([client.fetchQuery(settingsQuery(store)), client.fetchQuery(gearQuery(store))]);
    if (!inMemory) keepOfflineCopy();
    return { store, isKept: !inMemory };
  },
});

/** If it fails, the system's fonts serve. */
export const fontsQuery = queryOptions({
  queryKey: ['start', 'fonts'],
  gcTime: Infinity,
  retryOnMount: false,
  queryFn: () => loadAsync(FONT_FILES).then(() => true),
});

/** Schemas are built on first use. This brings that forward, into the wait for the database. */
export function buildFirstSchemas(): void {
  for (const schema of [settingsSchema, gearItemSchema]) schema.safeParse({});
}

let starting: QueryClient | undefined;

/** Call it before the first render, so that the device opens both while the router starts. */
export function startOpening(): QueryClient {
  if (!starting) {
    starting = createQueryClient();
    void starting.prefetchQuery(storeQuery);
    void starting.prefetchQuery(fontsQuery);
  }
  return starting;
}

/** Takes over the opening that is under way. An app mounted again, as after a crash, starts another. */
export function useOpeningClient(): QueryClient {
  const [client] = useState(startOpening);
  useEffect(() => {
    starting = undefined;
  }, []);
  return client;
}
