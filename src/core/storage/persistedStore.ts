import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '../createSerialQueue';
import { createStoredList, type StoredListOptions } from './storedList';
import { createStoredValue, type StoredValue, type StoredValueOptions } from './storedValue';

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

function createStoreFor<Value>(
  storedValue: Pick<StoredValue<Value>, 'read' | 'write'>,
  defaultValue: Value,
): PersistedStore<Value> {
  const enqueue = createSerialQueue();
  const { setState, ...store } = createStore<PersistedState<Value>>(() => ({
    status: 'loading',
    value: defaultValue,
  }));

  async function getLoadedValue(): Promise<Value> {
    if (store.getState().status !== 'ready') {
      setState({ status: 'ready', value: (await storedValue.read()) ?? defaultValue });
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

export function createPersistedStore<Value>(
  options: StoredValueOptions<Value> & { defaultValue: Value },
): PersistedStore<Value> {
  return createStoreFor(createStoredValue(options), options.defaultValue);
}

/** For a list whose loss the member would have to repair. See `createStoredList`. */
export function createPersistedListStore<Entry>(
  options: StoredListOptions<Entry>,
): PersistedStore<Entry[]> {
  return createStoreFor(createStoredList(options), []);
}
