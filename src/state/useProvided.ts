import { use, type Context } from 'react';

export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (!value) throw new Error('This screen is outside the app’s shell');
  return value;
}
