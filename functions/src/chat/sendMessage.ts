import { chatMessageSchema, MESSAGES_PER_MINUTE, type MessageDraft } from '~/domain/chat';
import { MINUTE } from '~/domain/time';
import { commit } from '../lib/commit';
import { consumeRateLimit, type RateLimit } from '../lib/rateLimit';
import { requireProfile } from '../lib/read';
import type { Server } from '../server';
import { requireSpot } from '../spot/findSpot';

const MESSAGE_LIMIT: RateLimit = {
  action: 'sendMessage',
  maxCount: MESSAGES_PER_MINUTE,
  windowMs: MINUTE,
};

/** Repeating a call with the same `id` stores nothing and does not count against the rate limit. */
export function sendMessage(
  { db, now }: Server,
  { id, spotId, text }: MessageDraft,
  userId: string,
): Promise<{ retryAt: number | null }> {
  return commit(db, async change => {
    const [{ displayName }, spot] = await Promise.all([
      requireProfile(db, userId),
      requireSpot(db, spotId),
    ]);
    const path = `spots/${spot.id}/messages/${id}`;
    if (await change.read(path, chatMessageSchema)) return { retryAt: null };
    const sentAt = now();
    const retryAt = await consumeRateLimit(change, userId, MESSAGE_LIMIT, sentAt);
    if (!retryAt)
      change.write(path, { spotId: spot.id, userId, displayName, text, sentAt, hidden: false });
    return { retryAt };
  });
}
