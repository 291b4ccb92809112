import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import type { Discipline } from './discipline';
import { idSchema } from './id';
import type { LogEntry } from './logbook/entry';
import { roundTo } from './number';
import type { Author } from './profile';
import { EMPTY_RIG, rigName } from './rig';
import { MAX_SESSION_LENGTH, overlaps } from './session';

export const METRICS = ['topSpeedKn', 'longestSessionMs', 'distanceKm', 'dayCount'] as const;
export type Metric = (typeof METRICS)[number];

export type Scope =
  { kind: 'world' } | { kind: 'season'; year: string } | { kind: 'spot'; spotId: string };

/** `sessionId` is the session that contributes most to `value`. Reports refer to it. */
const scoreSchema = z.object({ value: z.number(), sessionId: idSchema });
type Score = z.infer<typeof scoreSchema>;

/** `leaderboardRows/{userId}_{boardId}`. A metric for which the user has no result is null. */
export const leaderboardRowSchema = z.object({
  id: z.string(),
  boardId: z.string(),
  userId: idSchema,
  displayName: z.string(),
  topSpeedKn: scoreSchema.nullable(),
  topSpeedRigName: z.string(),
  longestSessionMs: scoreSchema.nullable(),
  distanceKm: scoreSchema.nullable(),
  dayCount: scoreSchema.nullable(),
  sessionCount: z.number(),
});
export type LeaderboardRow = z.infer<typeof leaderboardRowSchema>;

export function getBoardId(scope: Scope, discipline: Discipline | 'all'): string {
  switch (scope.kind) {
    case 'world':
      return `${discipline}_world`;
    case 'season':
      return `${discipline}_season_${scope.year}`;
    case 'spot':
      return `${discipline}_spot_${scope.spotId}`;
  }
}

function getBoardIds({ date, spotId, discipline }: LogEntry): string[] {
  const scopes: Scope[] = [{ kind: 'world' }, { kind: 'season', year: date.slice(0, 4) }];
  if (spotId) scopes.push({ kind: 'spot', spotId });
  return scopes.flatMap(scope => [getBoardId(scope, 'all'), getBoardId(scope, discipline)]);
}

/** Of two overlapping entries the earlier one counts, unless only the later one has a track. */
function removeOverlaps(entriesByStart: readonly LogEntry[]): LogEntry[] {
  const counted: LogEntry[] = [];
  for (const entry of entriesByStart) {
    const previous = counted.at(-1);
    if (!previous || !overlaps(previous, entry)) counted.push(entry);
    else if (entry.hasTrack && !previous.hasTrack) counted[counted.length - 1] = entry;
  }
  return counted;
}

function findBestScore(
  entries: readonly LogEntry[],
  getValue: (entry: LogEntry) => number | null,
): Score | null {
  const best = maxBy(entries, getValue);
  const value = best && getValue(best);
  return value ? { value, sessionId: best.id } : null;
}

/** A recording longer than `MAX_SESSION_LENGTH` is a watch that was left on. */
function getRankedDuration({ start, end }: LogEntry): number | null {
  return end - start <= MAX_SESSION_LENGTH ? end - start : null;
}

function buildRow(
  boardId: string,
  { id: userId, displayName }: Author,
  entries: readonly LogEntry[],
): LeaderboardRow {
  const fastest = findBestScore(entries, entry => entry.topSpeedKn);
  const farthest = findBestScore(entries, entry => entry.distanceKm);
  const latest = findBestScore(entries, entry => entry.start);
  return {
    id: `${userId}_${boardId}`,
    boardId,
    userId,
    displayName,
    topSpeedKn: fastest,
    topSpeedRigName: rigName(entries.find(({ id }) => id === fastest?.sessionId)?.rig ?? EMPTY_RIG),
    longestSessionMs: findBestScore(entries, getRankedDuration),
    distanceKm: farthest && {
      ...farthest,
      value: roundTo(
        sumBy(entries, entry => entry.distanceKm ?? 0),
        1,
      ),
    },
    dayCount: latest && { ...latest, value: new Set(entries.map(({ date }) => date)).size },
    sessionCount: entries.length,
  };
}

/** Returns one row per board on which `author` has a public session. */
export function buildLeaderboardRows(
  author: Author,
  entriesByStart: readonly LogEntry[],
): LeaderboardRow[] {
  const ranked = removeOverlaps(
    entriesByStart.filter(({ isPrivate, isStruck }) => !isPrivate && !isStruck),
  );
  const entriesByBoard: Record<string, LogEntry[]> = {};
  for (const entry of ranked) {
    for (const boardId of getBoardIds(entry)) (entriesByBoard[boardId] ??= []).push(entry);
  }
  return Object.entries(entriesByBoard).map(([boardId, entries]) =>
    buildRow(boardId, author, entries),
  );
}
