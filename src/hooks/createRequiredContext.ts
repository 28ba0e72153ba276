import { createContext, useContext, type Context } from 'react';

/** Creates a context and the hook that reads it. The hook throws outside a provider. */
export function createRequiredContext<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useContextValue(): Value {
    const value = useContext(context);
    if (value === null) throw new Error(`${name} has no provider above this component`);
    return value;
  }
  return [context, useContextValue];
}
