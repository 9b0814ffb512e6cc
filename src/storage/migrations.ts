/** Entry n takes the schema from version n to n + 1. Released entries never change: add a new one. */
export const MIGRATIONS = [
  // The large JSON columns come last, so that listing advisories never reads their pages.
  `CREATE TABLE advisories (
     id TEXT PRIMARY KEY NOT NULL,
     name TEXT NOT NULL,
     created_at TEXT NOT NULL,
     summary TEXT NOT NULL,
     plan TEXT,
     survey TEXT NOT NULL,
     advisory TEXT NOT NULL
   );
   CREATE TABLE gear_items (id TEXT PRIMARY KEY NOT NULL, created_at TEXT NOT NULL, item TEXT NOT NULL);
   CREATE TABLE settings (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`,
  `ALTER TABLE advisories RENAME TO jobs;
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
   CREATE TABLE shows (id TEXT PRIMARY KEY NOT NULL, revised_at TEXT NOT NULL, summary TEXT NOT NULL, show TEXT NOT NULL);`,
];
