import type { Database } from './store';

const VERSION_1 = `
   CREATE TABLE advisories (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     created_at TEXT NOT NULL,
     summary TEXT NOT NULL,
     plan TEXT,
     survey TEXT NOT NULL,
     advisory TEXT NOT NULL
   );
   CREATE TABLE gear_items (id TEXT PRIMARY KEY NOT NULL, created_at TEXT NOT NULL, item TEXT NOT NULL);
   CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`;

const VERSION_2 = `
   ALTER TABLE advisories RENAME TO jobs;
   CREATE TABLE venues (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     surroundings TEXT NOT NULL,
     run_at TEXT NOT NULL,
     edited_at TEXT NOT NULL,
     summary TEXT NOT NULL,
     survey TEXT NOT NULL
   );
   CREATE TABLE advisories (id TEXT PRIMARY KEY NOT NULL, advisory TEXT NOT NULL);
   CREATE TABLE shows (id TEXT PRIMARY KEY NOT NULL, revised_at TEXT NOT NULL, summary TEXT NOT NULL, show TEXT NOT NULL);
   CREATE TABLE lineage (id TEXT PRIMARY KEY NOT NULL, lineage TEXT NOT NULL);`;

async function toVersion2(db: Database): Promise<void> {
  await db.execAsync(VERSION_2);
  const hasRecords = await db.getFirstAsync('SELECT 1 FROM jobs UNION ALL SELECT 1 FROM gear_items LIMIT 1');
  if (hasRecords) await (await import('./fromVersion1')).moveRows(db);
  await db.execAsync(`DROP TABLE jobs; DELETE FROM settings WHERE key = 'indoors';`);
}

/** Entry n takes the database from version n to n + 1. Released entries never change: add a new one. */
export const MIGRATIONS: ((db: Database) => Promise<void>)[] = [(db) => db.execAsync(VERSION_1), toVersion2];
