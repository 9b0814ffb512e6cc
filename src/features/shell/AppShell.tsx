import { QueryClientProvider, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { bundledData } from '@/services/bundledData';
import { claimDatabase, retryOpening } from '@/services/databaseAccess';
import { keepOfflineCopy } from '@/services/offlineCopy';
import { openStore } from '@/storage/store';
import { Screen } from '@/ui/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/ui/States';
import { FONTS, PaletteContext, paletteOf, useColors } from '@/ui/theme';
import { ToastHost } from '@/ui/ToastHost';
import { createQueryClient } from '@/state/query';
import { finishDrafts } from '@/state/unfinished';
import { DataContext } from '@/state/useData';
import { gearQuery } from '@/state/useGear';
import { settingsQuery } from '@/state/useSettings';
import { withDeadline } from '@/state/withDeadline';
import { APP_NAME } from './appName';
import { CrashScreen } from './Fallbacks';
import { NotKeptBanner } from './NotKeptBanner';
import { StoreProvider } from './StoreProvider';

/** On the web the database is a worker, which says nothing when its script fails to load. */
const OPEN_LIMIT_MS = 30_000;

const FONT_FILES = {
  [FONTS.regular]: require('@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf'),
  [FONTS.medium]: require('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf'),
  [FONTS.bold]: require('@expo-google-fonts/barlow/700Bold/Barlow_700Bold.ttf'),
};

function OpenedApp(): ReactElement | null {
  const client = useQueryClient();
  const { ground } = useColors();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [waiting, setWaiting] = useState(false);
  const opening = useQuery({
    queryKey: ['store'],
    gcTime: Infinity,
    queryFn: async () => {
      const inMemory = await claimDatabase(() => setWaiting(true));
      setWaiting(false);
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

  if (!fontsLoaded && !fontError) return null;
  if (opening.data) {
    return (
      <StoreProvider store={opening.data.store}>
        {!opening.data.isKept && <NotKeptBanner />}
        <Stack
          unstable_screenErrorBoundary={CrashScreen}
          screenOptions={{ headerShown: false, title: APP_NAME, contentStyle: { backgroundColor: ground } }}
        />
      </StoreProvider>
    );
  }
  if (!opening.error && !waiting) return <LoadingState label="Opening…" />;
  return (
    <Screen title={APP_NAME}>
      {opening.error ? (
        <ErrorState
          title="Your saved data didn’t open"
          error={opening.error}
          onRetry={() => retryOpening(opening.refetch)}
        />
      ) : (
        <EmptyState
          icon="columns"
          title="Open in another tab"
          message="Your saved data can be open in one tab at a time. Close the other tab, and this one carries on by itself."
        />
      )}
    </Screen>
  );
}

export function AppShell(): ReactElement {
  const [client] = useState(createQueryClient);
  const palette = paletteOf(useColorScheme());
  return (
    <PaletteContext value={palette}>
      <View style={{ flex: 1, backgroundColor: palette.ground }}>
        <QueryClientProvider client={client}>
          <DataContext value={bundledData}>
            <OpenedApp />
          </DataContext>
        </QueryClientProvider>
        <ToastHost />
        <StatusBar style="auto" />
      </View>
    </PaletteContext>
  );
}
