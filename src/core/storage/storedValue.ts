import { z } from 'zod';

import { createSerialQueue } from '../createSerialQueue';
import type { KeyValueStorage } from '../device/deviceServices';

/** Raising it requires a migration in `decodeValue` and a new fixture in `test/fixtures`. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.number(), value: z.unknown() });

export interface StoredValueOptions<Value> {
  storage: Pick<KeyValueStorage, 'getItem' | 'setItem' | 'removeItem'>;
  key: string;
  schema: z.ZodType<Value>;
}

/** One validated JSON value under one key. Calls take effect in the order in which they are made. */
export interface StoredValue<Value> {
  /**
   * Resolves to null if the value is absent or corrupt. Rejects if the storage fails or a later
   * release wrote the value; the caller must then not overwrite it.
   */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  remove(): Promise<void>;
}

function parseEnvelope(text: string): z.infer<typeof envelopeSchema> | null {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function createStoredValue<Value>({
  storage,
  key,
  schema,
}: StoredValueOptions<Value>): StoredValue<Value> {
  const enqueue = createSerialQueue();

  function decodeValue(text: string | null): Value | null {
    const envelope = text === null ? null : parseEnvelope(text);
    if (envelope === null) {
      return null;
    }
    if (envelope.version > FORMAT_VERSION) {
      throw new Error(
        `stored value "${key}" has format ${envelope.version}, expected at most ${FORMAT_VERSION}`,
      );
    }
    return schema.safeParse(envelope.value).data ?? null;
  }

  return {
    read: () => enqueue(async () => decodeValue(await storage.getItem(key))),
    write: (value) =>
      enqueue(() => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }))),
    remove: () => enqueue(() => storage.removeItem(key)),
  };
}
