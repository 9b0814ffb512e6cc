import { createContext } from 'react';
import type { Store } from '@/storage/store';
import { useProvided } from './useProvided';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  return useProvided(StoreContext);
}
