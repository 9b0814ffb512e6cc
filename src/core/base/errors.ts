/** A problem with what the user typed or picked. Its message is written for them and is shown as it is. */
export class InputError extends Error {
  override name = 'InputError';
}
