import { createContext, use } from 'react';
import type { Store } from '@/storage/store';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (!store) throw new Error('The database is not open');
  return store;
}
