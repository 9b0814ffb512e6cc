/** For `catch`: puts words for the user in place of a native module's, which are written for programmers. */
export function failWith(message: string): (cause: unknown) => never {
  return (cause) => {
    throw new Error(message, { cause });
  };
}
