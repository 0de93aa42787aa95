import { z } from 'zod';

import { createStoredValue, type StoredValue, type StoredValueOptions } from './storedValue';

export interface StoredListOptions<Entry> extends Omit<StoredValueOptions<Entry[]>, 'schema'> {
  entrySchema: z.ZodType<Entry>;
}

/**
 * A list that no server can restore. It is stored under `key` and again under `<key>.backup`, and
 * an invalid entry does not affect the other entries.
 */
export function createStoredList<Entry>({
  storage,
  key,
  entrySchema,
}: StoredListOptions<Entry>): Pick<StoredValue<Entry[]>, 'read' | 'write'> {
  const schema = z.array(z.unknown());
  const original = createStoredValue({ storage, key, schema });
  const backup = createStoredValue({ storage, key: `${key}.backup`, schema });

  function parseValidEntries(values: unknown[] | null): Entry[] {
    return (values ?? []).flatMap((value) => {
      const result = entrySchema.safeParse(value);
      return result.success ? [result.data] : [];
    });
  }

  return {
    async read() {
      const values = await original.read();
      const entries = parseValidEntries(values);
      if (entries.length === values?.length) {
        return entries;
      }
      const backupEntries = parseValidEntries(await backup.read());
      return backupEntries.length > entries.length ? backupEntries : entries;
    },
    /** Rejects a list with an invalid entry, which the next read would drop. */
    async write(entries) {
      z.array(entrySchema).parse(entries);
      // The backup comes first, so that the original is unchanged if either write fails.
      await backup.write(entries);
      await original.write(entries);
    },
  };
}
