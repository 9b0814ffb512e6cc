import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type * as z from 'zod';
import { InputError } from '@/core/base/errors';
import { MIGRATIONS } from './migrations';

export type Database = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getFirstAsync' | 'getAllAsync'>;

/** Runs one piece of work at a time, so nothing reads or joins another's transaction. */
export interface Store {
  read<T>(work: (db: Database) => Promise<T>): Promise<T>;
  /** All or nothing. */
  write<T>(work: (db: Database) => Promise<T>): Promise<T>;
}

/** The device could not read or write. The message is for the user. */
export class StorageError extends Error {
  override name = 'StorageError';
}

type Apology = Record<'full' | 'other', string>;

const NOT_SAVED: Apology = {
  full: 'This device is out of storage, so that wasn’t saved. Free some space and try again.',
  other: 'That couldn’t be saved. What you saved before is unchanged. Try again.',
};

const NOT_UPGRADED: Apology = {
  full: 'This device is out of storage, so your data couldn’t be updated. It is unchanged. Free some space and try again.',
  other: 'Your data couldn’t be updated for this version. It is unchanged. Try again.',
};

function describeWriteFailure(cause: unknown, { full, other }: Apology): Error {
  if (cause instanceof InputError || cause instanceof StorageError) return cause;
  return new StorageError(/disk is full|SQLITE_FULL|quota/i.test(String(cause)) ? full : other, { cause });
}

// expo-sqlite's own helper reports the failed ROLLBACK, not the cause, when SQLite has already rolled back.
async function inTransaction<T>(
  db: Database,
  work: (db: Database) => Promise<T>,
  apology = NOT_SAVED,
): Promise<T> {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await work(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (cause) {
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw describeWriteFailure(cause, apology);
  }
}

async function migrate(db: Database): Promise<void> {
  const version =
    (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new StorageError('Your data was saved by a newer version of this app. Update the app to open it.');
  }
  if (version === MIGRATIONS.length) return;
  async function upgrade(): Promise<void> {
    for (const step of MIGRATIONS.slice(version)) await step(db);
    await db.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  }
  await inTransaction(db, upgrade, NOT_UPGRADED);
}

/** Opens the device's database, unless given one in memory. */
export async function openStore(inMemory?: Database): Promise<Store> {
  const db = inMemory ?? (await openDatabaseAsync('micplan.db'));
  await migrate(db);
  let last: Promise<unknown> = Promise.resolve();
  function enqueue<T>(work: () => Promise<T>): Promise<T> {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  }
  return {
    read: (work) => enqueue(() => work(db)),
    write: (work) => enqueue(() => inTransaction(db, work)),
  };
}

/** A JSON column's value, or undefined when it is damaged. */
export function parseColumn<T>(schema: z.ZodType<T>, text: string): T | undefined {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
