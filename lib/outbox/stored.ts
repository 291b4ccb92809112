import { z } from 'zod';
import { parseStored, type Storage } from '../storage';

const itemSchema = z.object({
  id: z.string(),
  kind: z.string(),
  payload: z.unknown(),
  queuedAt: z.number(),
  /** `failed` and `noted` items have left the queue, and stay until the rider has seen them. */
  status: z.enum(['pending', 'failed', 'noted']),
  message: z.string().optional(),
  /** It may have reached the server. */
  tried: z.boolean(),
  /** Set while the server has asked it to wait. */
  waitUntil: z.number().optional(),
});

export type OutboxItem<P = unknown> = Omit<z.infer<typeof itemSchema>, 'payload'> & { payload: P };

const storedSchema = z.object({ format: z.literal(1), items: z.array(itemSchema) });

const keyOf = (userId: string): string => `outbox:${userId}`;

export async function loadItems(storage: Storage, userId: string): Promise<OutboxItem[]> {
  const text = await storage.getItem(keyOf(userId));
  const stored = parseStored(text, storedSchema);
  // Set aside, so that the next save does not wipe what might still be recovered.
  if (text !== null && !stored) await storage.setItem(`${keyOf(userId)}:unreadable`, text);
  return stored?.items ?? [];
}

export function saveItems(storage: Storage, userId: string, items: OutboxItem[]): Promise<void> {
  return storage.setItem(keyOf(userId), JSON.stringify({ format: 1, items }));
}

export function eraseItems(storage: Storage, userId: string): Promise<void> {
  return storage.multiRemove([keyOf(userId), `${keyOf(userId)}:unreadable`]);
}
