import { z } from 'zod';
import { createMemoryStorage } from '~/test/support/memoryStorage';
import { createCache } from '../live/cache';

const buildEntry = length => ({ value: 'x'.repeat(length), at: 1 });

test('a value and its time survive a restart', async () => {
  const storage = createMemoryStorage();
  await createCache(storage, 'ana').write('quiver', buildEntry(3), 'essential');
  expect(await createCache(storage, 'ana').read('quiver', z.string())).toMatchObject(buildEntry(3));
});

test("another user cannot read the first user's value", async () => {
  const storage = createMemoryStorage();
  await createCache(storage, 'ana').write('quiver', buildEntry(3), 'essential');
  expect(await createCache(storage, 'ben').read('quiver', z.string())).toBeUndefined();
});

test('a corrupt entry reads as missing', async () => {
  const storage = createMemoryStorage({ 'cache:ana:quiver': '{"format":1,"val' });
  expect(await createCache(storage, 'ana').read('quiver', z.string())).toBeUndefined();
});

test('a full cache evicts the oldest non-essential entries', async () => {
  const storage = createMemoryStorage();
  const cache = createCache(storage, 'ana');
  await cache.write('spots', buildEntry(1e6), 'essential');
  for (const key of ['a', 'b', 'c', 'd']) await cache.write(key, buildEntry(1e6), 'recent');
  expect(await storage.getAllKeys()).toEqual([
    'cache-index',
    'cache:ana:spots',
    'cache:ana:c',
    'cache:ana:d',
  ]);
});

test("a value over Android's limit in bytes is not stored", async () => {
  const cache = createCache(createMemoryStorage(), 'ana');
  await cache.write('large', { value: 'ø'.repeat(1e6), at: 1 }, 'essential');
  expect(await cache.read('large', z.string())).toBeUndefined();
});

test('closing the cache keeps the outbox', async () => {
  const storage = createMemoryStorage({ 'outbox:ana': 'queued', 'cache:ana:quiver': 'cached' });
  await createCache(storage, 'ana').close();
  expect(await storage.getAllKeys()).toEqual(['outbox:ana', 'cache-index']);
});
