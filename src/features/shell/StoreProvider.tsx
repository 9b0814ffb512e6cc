import { useSuspenseQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { GearContext, gearQuery } from '@/state/useGear';
import { preferencesOf, SettingsContext, settingsQuery } from '@/state/useSettings';
import { StoreContext } from '@/state/useStore';
import type { Store } from '@/storage/store';

/** Settings and gear are read before it renders, and watched only here, as a watcher in each row of a list is slow. */
export function StoreProvider({ store, children }: { store: Store; children: ReactNode }): ReactElement {
  const { data: settings } = useSuspenseQuery({
    ...settingsQuery(store),
    select: preferencesOf,
    structuralSharing: true,
  });
  const { data: gear } = useSuspenseQuery(gearQuery(store));
  return (
    <StoreContext value={store}>
      <SettingsContext value={settings}>
        <GearContext value={gear}>{children}</GearContext>
      </SettingsContext>
    </StoreContext>
  );
}
