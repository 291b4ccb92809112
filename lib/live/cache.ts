import { z } from 'zod';
import { readStored, type Storage } from '../storage';

const PREFIX = 'cache:';
const INDEX = 'cache-index';

// Android reads no value over 2 MB and holds 6 MB in all. The outbox and SQLite need their share.
const MAX_ENTRY_BYTES = 1_900_000;
const MAX_CACHE_BYTES = 3_500_000;

export interface Cached<T> {
  value: T;
  /** When the server last confirmed the value. */
  at: number;
}

/** `essential` entries are the last to go when the cache is full. */
export type Keep = 'essential' | 'recent';

export interface Cache {
  read<T>(key: string, schema: z.ZodType<T>): Promise<Cached<T> | undefined>;
  write(key: string, entry: Cached<unknown>, keep: Keep): Promise<void>;
  /** Forgets everything, and takes no more writes. */
  close(): Promise<void>;
}

/** Oldest write first. */
const indexSchema = z.array(
  z.object({ key: z.string(), bytes: z.number(), essential: z.boolean() }),
);
type Index = z.infer<typeof indexSchema>;

export function createCache(storage: Storage, userId: string): Cache {
  const own = `${PREFIX}${userId}:`;
  let closed = false;

  async function keepOnly(listed: Index): Promise<Index> {
    const keys = new Set(listed.map(({ key }) => key));
    await storage.multiRemove(
      (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX) && !keys.has(key)),
    );
    await storage.setItem(INDEX, JSON.stringify(listed));
    return listed;
  }

  // Each step waits for the one before. A step that fails costs a cached value and nothing more.
  let index = readStored(storage, INDEX, indexSchema).then((listed = []) =>
    listed.filter(({ key }) => key.startsWith(own)),
  );
  async function step(change: (listed: Index) => Promise<Index>): Promise<void> {
    await (index = index.then(listed => change(listed).catch(() => listed)));
  }

  return {
    read: (key, schema) =>
      readStored(
        storage,
        own + key,
        z.object({ format: z.literal(1), at: z.number(), value: schema }),
      ),
    write: (name, { value, at }, keep) =>
      step(async listed => {
        const key = own + name;
        const text = JSON.stringify({ format: 1, at, value });
        const bytes = new TextEncoder().encode(key + text).length;
        if (closed || bytes > MAX_ENTRY_BYTES) return listed;

        const all = [
          ...listed.filter(entry => entry.key !== key),
          { key, bytes, essential: keep === 'essential' },
        ];
        const dearestFirst = [
          ...all.filter(entry => !entry.essential),
          ...all.filter(entry => entry.essential),
        ].reverse();
        let total = 0;
        const kept = await keepOnly(
          dearestFirst.filter(entry => (total += entry.bytes) <= MAX_CACHE_BYTES).reverse(),
        );
        if (kept.some(entry => entry.key === key)) await storage.setItem(key, text);
        return kept;
      }),
    close() {
      closed = true;
      return step(() => keepOnly([]));
    },
  };
}
