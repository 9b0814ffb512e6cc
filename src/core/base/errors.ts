/** A problem with what the user typed or picked. Its message is written for them and is shown as it is. */
export class InputError extends Error {
  override name = 'InputError';
}

export type Attempt<Value> = { value: Value; error?: undefined } | { value?: undefined; error: InputError };

/** For a preview, where bad input is an answer like any other. Other failures are still thrown. */
export function attempt<Value>(work: () => Value): Attempt<Value> {
  try {
    return { value: work() };
  } catch (error) {
    if (error instanceof InputError) return { error };
    throw error;
  }
}

/** The web app's code comes in parts. A host that lacks one may answer with a page, which then defines no module. */
export function isCodeMissing(error: Error): boolean {
  return error.name === 'AsyncRequireError' || error.message.startsWith('Requiring unknown module');
}

export function messageOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return isCodeMissing(error)
    ? 'Part of the app didn’t load. Check the connection, or reload the page.'
    : error.message;
}
