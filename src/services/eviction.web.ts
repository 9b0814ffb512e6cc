import { useSyncExternalStore } from 'react';
import { observable } from '@/core/base/observable';
import type { EvictionRisk, HomeScreenWay } from './storageTypes';

/** Chromium's offer to install the app, good for one use. */
type InstallOffer = Event & { prompt(): Promise<unknown> };

const mayEvict = observable(false);
const installOffer = observable<InstallOffer | undefined>(undefined);

async function askBrowser(): Promise<void> {
  // Firefox puts the question to the user, who may never answer.
  mayEvict.set(!(await navigator.storage.persisted()));
  mayEvict.set(!(await navigator.storage.persist()));
}

export function askToKeepData(): void {
  const ask = (): void => void askBrowser().catch(() => mayEvict.set(true));
  ask();
  addEventListener('appinstalled', ask);
  addEventListener('beforeinstallprompt', (event) => {
    event.preventDefault();
    installOffer.set(event as InstallOffer);
  });
}

function homeScreenWay(offer: InstallOffer | undefined): HomeScreenWay | undefined {
  if (matchMedia('(display-mode: standalone)').matches) return undefined;
  // Only Safari's engine has this property.
  if (!offer) return { by: 'standalone' in navigator ? 'safari' : 'menu' };
  return {
    by: 'prompt',
    async ask() {
      installOffer.set(undefined);
      await offer.prompt();
    },
  };
}

export function useEvictionRisk(): EvictionRisk | null {
  const isAtRisk = useSyncExternalStore(mayEvict.subscribe, mayEvict.get);
  const offer = useSyncExternalStore(installOffer.subscribe, installOffer.get);
  return isAtRisk ? { homeScreen: homeScreenWay(offer) } : null;
}
