import { z } from 'zod';

import { createFakeStorage } from '../../../dev/device/fakeStorage';
import { createPersistedStore } from './persistedStore';

const KEY = 'names';

function createNameStore(storage) {
  return createPersistedStore({ storage, key: KEY, schema: z.array(z.string()), defaultValue: [] });
}

function createStorageWith(text) {
  const storage = createFakeStorage();
  storage.items.set(KEY, text);
  return storage;
}

const STORED_TEXT = '{"version":1,"value":["Anna"]}';
const appendName = (name) => (names) => [...names, name];

test('loads the value that an earlier instance stored', async () => {
  const storage = createFakeStorage();
  await createNameStore(storage).update(appendName('Anna'));
  const store = createNameStore(storage);

  await store.load();

  expect(store.getState()).toEqual({ status: 'ready', value: ['Anna'] });
});

test.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a value without an envelope', '["Anna"]'],
  ['a value that violates the schema', '{"version":1,"value":[1]}'],
])('uses the default value in place of %s', async (_description, text) => {
  const store = createNameStore(createStorageWith(text));

  await store.load();

  expect(store.getState()).toEqual({ status: 'ready', value: [] });
});

test('reports a read failure in its status', async () => {
  const storage = createStorageWith(STORED_TEXT);
  storage.failNext('read');
  const store = createNameStore(storage);

  await store.load();

  expect(store.getState().status).toBe('failed');
});

test('reads again before the first update after a read failure', async () => {
  const storage = createStorageWith(STORED_TEXT);
  storage.failNext('read');
  const store = createNameStore(storage);
  await store.load();

  await store.update(appendName('Ben'));

  expect(store.getState().value).toEqual(['Anna', 'Ben']);
});

test('does not overwrite a value that it cannot read', async () => {
  const storage = createStorageWith(STORED_TEXT);
  storage.failNext('read');

  await expect(createNameStore(storage).update(appendName('Ben'))).rejects.toThrow('read failure');

  expect(storage.items.get(KEY)).toBe(STORED_TEXT);
});

test('does not overwrite a value of a later format', async () => {
  const text = '{"version":2,"value":{"names":["Anna"]}}';
  const storage = createStorageWith(text);

  await expect(createNameStore(storage).update(appendName('Ben'))).rejects.toThrow('format 2');

  expect(storage.items.get(KEY)).toBe(text);
});

test('keeps its state if the write fails', async () => {
  const storage = createStorageWith(STORED_TEXT);
  storage.failNext('write');
  const store = createNameStore(storage);

  await expect(store.update(appendName('Ben'))).rejects.toThrow('write failure');

  expect(store.getState().value).toEqual(['Anna']);
});

test('applies concurrent updates in order', async () => {
  const store = createNameStore(createFakeStorage());

  await Promise.all([store.update(appendName('Anna')), store.update(appendName('Ben'))]);

  expect(store.getState().value).toEqual(['Anna', 'Ben']);
});
