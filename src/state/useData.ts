import { createContext, use } from 'react';
import type { DataSource } from '@/core/base/dataSource';

export const DataContext = createContext<DataSource | null>(null);

/** The bundled files: stations, terrain, places, gear and notes. */
export function useData(): DataSource {
  const data = use(DataContext);
  if (!data) throw new Error('The app was given no data source');
  return data;
}
