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

function describeWriteFailure(cause: unknown): Error {
  if (cause instanceof InputError || cause instanceof StorageError) return cause;
  const isFull = /disk is full|SQLITE_FULL|quota/i.test(String(cause));
  const message = isFull
    ? 'This device is out of storage, so that wasn’t saved. Free some space and try again.'
    : 'That couldn’t be saved. What you saved before is unchanged. Try again.';
  return new StorageError(message, { cause });
}

// expo-sqlite's own helper reports the failed ROLLBACK, not the cause, when SQLite has already rolled back.
async function inTransaction<T>(db: Database, work: (db: Database) => Promise<T>): Promise<T> {
  try {
    await db.execAsync('BEGIN IMMEDIATE');
    const result = await work(db);
    await db.execAsync('COMMIT');
    return result;
  } catch (cause) {
    await db.execAsync('ROLLBACK').catch(() => undefined);
    throw describeWriteFailure(cause);
  }
}

async function migrate(db: Database): Promise<void> {
  const version =
    (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new StorageError('Your data was saved by a newer version of this app. Update the app to open it.');
  }
  if (version === MIGRATIONS.length) return;
  const script = `${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`;
  await inTransaction(db, () => db.execAsync(script));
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
