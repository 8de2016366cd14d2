import {use, type Context} from 'react';

/** Reads a context that has no default value. `name` identifies it in the error. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  name: string,
) {
  const value = use(context);
  if (!value) {
    throw new Error(`${name} has no provider above this component`);
  }
  return value;
}
