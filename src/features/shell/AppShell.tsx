import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { bundledData } from '@/services/bundledData';
import { retryOpening } from '@/services/databaseAccess';
import { Screen } from '@/ui/Screen';
import { EmptyState, ErrorState, LoadingState } from '@/ui/States';
import { PaletteContext, paletteOf, useColors } from '@/ui/theme';
import { ToastHost } from '@/ui/ToastHost';
import { useHasLasted } from '@/ui/useHasLasted';
import { DataContext } from '@/state/useData';
import { APP_NAME } from './appName';
import { CrashScreen } from './Fallbacks';
import { NotKeptBanner } from './NotKeptBanner';
import { buildFirstSchemas, fontsQuery, isOpenElsewhere, storeQuery, useOpeningClient } from './opening';
import { StoreProvider } from './StoreProvider';

/** The first screen nearly always comes sooner, and words that only flashed would delay it. */
const SAY_OPENING_AFTER_MS = 600;

function StillOpening(): ReactElement | null {
  useEffect(buildFirstSchemas, []);
  return useHasLasted(SAY_OPENING_AFTER_MS) ? <LoadingState label="Opening…" /> : null;
}

function OpenedApp(): ReactElement | null {
  const { ground } = useColors();
  const fonts = useQuery(fontsQuery);
  const opening = useQuery(storeQuery);
  const waiting = useSyncExternalStore(isOpenElsewhere.subscribe, isOpenElsewhere.get);

  if (fonts.isPending) return null;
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
  if (!opening.error && !waiting) return <StillOpening />;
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
  const client = useOpeningClient();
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
