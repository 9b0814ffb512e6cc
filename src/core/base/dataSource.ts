import type * as z from 'zod';

/** Reads one bundled JSON file by name, such as `stations/33_-120`. Rejects when it is missing. */
export type DataSource = (name: string) => Promise<unknown>;

const CONTENTS: Record<string, string> = {
  stations: 'transmitter data',
  terrain: 'terrain data',
  places: 'list of places',
  outlines: 'map outlines',
  gear: 'gear catalogue',
  notes: 'Field Notes',
};

/** A bundled file is missing or fails validation. */
export class DataError extends Error {
  override name = 'DataError';

  constructor(file: string, cause: unknown) {
    super(`Part of the ${CONTENTS[file.split('/')[0]]} didn’t load, or is damaged.`, { cause });
  }
}

const readBySource = new WeakMap<DataSource, Map<string, Promise<unknown>>>();

/** Reads and validates a file once for each source. A failure is forgotten, so Retry reads it again. */
export function readData<T>(source: DataSource, name: string, schema: z.ZodType<T>): Promise<T> {
  const read = readBySource.get(source) ?? new Map<string, Promise<unknown>>();
  readBySource.set(source, read);
  if (!read.has(name)) {
    const file = source(name)
      .then((json) => schema.parse(json))
      .catch((cause: unknown) => {
        read.delete(name);
        throw new DataError(name, cause);
      });
    read.set(name, file);
  }
  return read.get(name) as Promise<T>;
}
