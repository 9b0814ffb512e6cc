import { createContext } from 'react';
import type { DataSource } from '@/core/base/dataSource';
import { useProvided } from './useProvided';

export const DataContext = createContext<DataSource | null>(null);

/** The bundled files: stations, terrain, places, gear and notes. */
export function useData(): DataSource {
  return useProvided(DataContext);
}
