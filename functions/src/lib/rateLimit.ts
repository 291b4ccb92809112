import { z } from 'zod';
import type { Change } from './commit';

export interface RateLimit {
  action: 'addSpot' | 'sendMessage' | 'report';
  maxCount: number;
  windowMs: number;
}

const timestampsSchema = z.array(z.number()).optional();
const rateLimitsSchema = z.object({
  addSpot: timestampsSchema,
  sendMessage: timestampsSchema,
  report: timestampsSchema,
});

/**
 * Counts one use in a rolling window, atomically with the other writes of `change`. Returns null if
 * the use is allowed, else the time at which the next use will be.
 */
export async function consumeRateLimit(
  change: Change,
  userId: string,
  { action, maxCount, windowMs }: RateLimit,
  now: number,
): Promise<number | null> {
  const path = `rateLimits/${userId}`;
  const stored = await change.read(path, rateLimitsSchema);
  const recentUses = (stored?.[action] ?? []).filter(usedAt => usedAt > now - windowMs);
  if (recentUses.length >= maxCount) return Math.min(...recentUses) + windowMs;
  change.write(path, { [action]: [...recentUses, now] });
  return null;
}
