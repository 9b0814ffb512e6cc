import { randomUUID } from 'expo-crypto';

/** The id and date of a record made now. */
export function newIdentity(): { id: string; createdAt: string } {
  return { id: randomUUID(), createdAt: new Date().toISOString() };
}
