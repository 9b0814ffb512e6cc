import type { SQLiteDatabase } from 'expo-sqlite';

export type MemoryDatabase = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getFirstAsync' | 'getAllAsync'>;

/** How this browser adds the app to the Home Screen: at our `ask`, or by the user's own steps. */
export type HomeScreenWay = { by: 'prompt'; ask(): Promise<void> } | { by: 'safari' | 'menu' };

/** The browser has not promised to keep what is saved. */
export interface EvictionRisk {
  /** Absent when the app already runs from the Home Screen. */
  homeScreen?: HomeScreenWay;
}
