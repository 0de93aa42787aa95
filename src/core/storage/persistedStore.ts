import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '../createSerialQueue';
import { createStoredValue, type StoredValueOptions } from './storedValue';

export interface PersistedState<Value> {
  /** `value` is the default value unless the status is `ready`. */
  status: 'loading' | 'ready' | 'failed';
  value: Value;
}

/** A read-only zustand store whose state is a stored value. Pass it to `useStore`. */
export interface PersistedStore<Value> extends Omit<StoreApi<PersistedState<Value>>, 'setState'> {
  /** Reads the value unless it is loaded already. A read failure sets the status to `failed`. */
  load(): Promise<void>;
  /**
   * Stores the result of `transform` and then publishes it. Updates run one at a time. Rejects and
   * changes nothing if the stored value cannot be read or written, or if `transform` throws.
   */
  update(transform: (value: Value) => Value): Promise<void>;
}

export function createPersistedStore<Value>(
  options: StoredValueOptions<Value> & { defaultValue: Value },
): PersistedStore<Value> {
  const storedValue = createStoredValue(options);
  const enqueue = createSerialQueue();
  const { setState, ...store } = createStore<PersistedState<Value>>(() => ({
    status: 'loading',
    value: options.defaultValue,
  }));

  async function getLoadedValue(): Promise<Value> {
    if (store.getState().status !== 'ready') {
      setState({ status: 'ready', value: (await storedValue.read()) ?? options.defaultValue });
    }
    return store.getState().value;
  }

  return {
    ...store,
    load: () =>
      enqueue(async () => {
        await getLoadedValue().catch(() => setState({ status: 'failed' }));
      }),
    update: (transform) =>
      enqueue(async () => {
        const currentValue = await getLoadedValue();
        const value = transform(currentValue);
        if (value !== currentValue) {
          await storedValue.write(value);
          setState({ value });
        }
      }),
  };
}
