import type { KeyValueStorage } from '../../src/core/device/deviceServices';

type Operation = 'read' | 'write';

export interface FakeStorage extends KeyValueStorage {
  readonly items: Map<string, string>;
  /** Rejects the next `count` operations on `key`, or on any key. `write` includes removal. */
  failNext(operation: Operation, options?: { key?: string; count?: number }): void;
  clearFailures(): void;
}

export function createFakeStorage(keyPattern = /./): FakeStorage {
  const items = new Map<string, string>();
  let failures: { operation: Operation; key?: string; count: number }[] = [];

  function run<Result>(operation: Operation, key: string, action: () => Result): Promise<Result> {
    if (!keyPattern.test(key)) {
      return Promise.reject(new Error(`key "${key}" does not match ${keyPattern}`));
    }
    const failure = failures.find(
      (candidate) =>
        candidate.operation === operation && candidate.count > 0 && (candidate.key ?? key) === key,
    );
    if (failure) {
      failure.count -= 1;
      return Promise.reject(new Error(`injected ${operation} failure for key "${key}"`));
    }
    return Promise.resolve(action());
  }

  return {
    items,
    getItem: (key) => run('read', key, () => items.get(key) ?? null),
    setItem: (key, value) => run('write', key, () => void items.set(key, value)),
    removeItem: (key) => run('write', key, () => void items.delete(key)),
    getAllKeys: () => run('read', 'all', () => [...items.keys()]),
    failNext(operation, { key, count = 1 } = {}) {
      failures.push({ operation, key, count });
    },
    clearFailures() {
      failures = [];
    },
  };
}

/** Accepts the same keys as expo-secure-store. */
export function createFakeSecretStore(): FakeStorage {
  return createFakeStorage(/^[\w.-]+$/);
}
