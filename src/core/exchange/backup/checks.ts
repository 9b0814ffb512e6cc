import type * as z from 'zod';
import { InputError } from '../../base/errors';
import type { Steps } from '../../base/steps';

export const damaged = (cause: string): InputError => new InputError(`This backup is damaged: ${cause}.`);

export function checked<T>(schema: z.ZodType<T>, value: unknown, part: string): T {
  const { data, error } = schema.safeParse(value);
  if (!error) return data;
  const field = error.issues[0].path.join('.');
  throw damaged(field ? `${part} has a bad “${field}”` : `${part} can’t be read`);
}

export function* checkedEach<T>(
  schemaFor: (value: unknown) => z.ZodType<T>,
  values: unknown[],
  noun: string,
): Steps<T[]> {
  const records: T[] = [];
  for (const value of values) {
    yield records.push(checked(schemaFor(value), value, `${noun} ${records.length + 1}`)) / values.length;
  }
  return records;
}
