import { createContext, useContext, type Provider } from 'react';

/** Creates a context without a default value. Its hook throws outside of its provider. */
export function createRequiredContext<Value>(
  name: string,
): readonly [Provider<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  context.displayName = name;

  function useRequiredContext(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`context "${name}" is used outside of its provider`);
    }
    return value;
  }

  return [context.Provider, useRequiredContext];
}
