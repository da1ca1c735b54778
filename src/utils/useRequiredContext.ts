import { type Context, useContext } from "react";

/** Returns the value of `context`, and throws if no provider supplies one. */
export function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  name: string
): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error(`${name} has no provider above this component`);
  return value;
}
