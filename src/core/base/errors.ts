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
