import {createContext, useContext} from 'react';

/** Returns a context and its hook, which throws outside a provider. */
export function createRequiredContext<T>(displayName: string) {
  const Context = createContext<T | null>(null);
  Context.displayName = displayName;

  function useRequiredContext(): T {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${displayName} has no provider above this component`);
    }
    return value;
  }

  return [Context, useRequiredContext] as const;
}
