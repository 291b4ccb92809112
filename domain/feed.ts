import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { disciplineSchema } from './discipline';
import { idSchema } from './id';
import type { LogEntry } from './logbook/entry';
import type { Author } from './profile';
import { rigSchema } from './rig';
import { instantSchema } from './time';

const ENTRIES_PER_USER = 20;

/** `feedEntries/{userId}_{sessionId}`: the public fields of a recent session. */
export const feedEntrySchema = z.object({
  id: z.string(),
  userId: idSchema,
  displayName: z.string(),
  spotId: idSchema,
  discipline: disciplineSchema,
  rig: rigSchema,
  start: instantSchema,
  end: instantSchema,
  windKn: z.number().nullable(),
  topSpeedKn: z.number().nullable(),
  /** Set for Garmin devices only, whose data requires attribution. */
  deviceName: z.string().nullable(),
});
export type FeedEntry = z.infer<typeof feedEntrySchema>;

export function buildFeedEntries(
  { id: userId, displayName }: Author,
  entriesByStart: readonly LogEntry[],
): FeedEntry[] {
  return entriesByStart
    .filter(({ spotId, isPrivate, isStruck }) => spotId && !isPrivate && !isStruck)
    .slice(-ENTRIES_PER_USER)
    .map(entry =>
      feedEntrySchema.parse({ ...entry, id: `${userId}_${entry.id}`, userId, displayName }),
    );
}

/**
 * Merges the results of several queries, each sorted by ascending `getSortKey` and cut at `limit`.
 * Items after the earliest cut are omitted, because unread items could precede them.
 */
export function mergeLimitedResults<T>(
  results: readonly T[][],
  limit: number,
  getSortKey: (item: T) => number,
): T[] {
  const cutKeys = results
    .filter(items => items.length >= limit)
    .flatMap(items => items.slice(-1).map(getSortKey));
  const lastCompleteKey = Math.min(...cutKeys);
  return sortBy(results.flat(), getSortKey).filter(item => getSortKey(item) <= lastCompleteKey);
}
