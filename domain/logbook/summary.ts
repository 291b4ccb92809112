import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import union from 'lodash/union';
import { z } from 'zod';
import { EMPTY_RIG, gearIdsOf, rigName } from '../rig';
import { habitSchema, habitsOf } from '../rigCall/habit';
import { tallySchema } from '../tally';
import { getWeekdayIndex } from '../time';
import type { LogEntry } from './entry';

/** A sorted set of gear ids. `name` comes from the latest session, so it outlives deleted gear. */
const combinationSchema = z.object({
  gearIds: z.array(z.string()),
  name: z.string(),
  sessions: z.number(),
  topSpeedKn: z.number().nullable(),
  alpha500Kn: z.number().nullable(),
});
export type Combination = z.infer<typeof combinationSchema>;

/** `riderSummaries/{userId}`: aggregates over all sessions of a user, in one read. */
export const summarySchema = z.object({
  habits: z.array(habitSchema),
  combinations: z.array(combinationSchema),
  sessionsByGear: tallySchema,
  /** Keys are month indexes, 0 for January. */
  sessionsByMonth: tallySchema,
  /** Keys are indexes in `WEEKDAY_NAMES`. */
  sessionsByWeekday: tallySchema,
  trackCount: z.number(),
  hasGarminData: z.boolean(),
});
export type Summary = z.infer<typeof summarySchema>;

function buildCombination(entries: LogEntry[]): Combination {
  const rig = entries.at(-1)?.rig ?? EMPTY_RIG;
  return {
    gearIds: gearIdsOf(rig),
    name: rigName(rig),
    sessions: entries.length,
    topSpeedKn: max(entries.map(entry => entry.topSpeedKn)) ?? null,
    alpha500Kn: max(entries.map(entry => entry.alpha500Kn)) ?? null,
  };
}

export function buildSummary(entries: readonly LogEntry[]): Summary {
  const withGear = entries.filter(({ rig }) => gearIdsOf(rig).length);
  return {
    habits: habitsOf(entries),
    combinations: Object.values(groupBy(withGear, ({ rig }) => gearIdsOf(rig).join())).map(
      buildCombination,
    ),
    sessionsByGear: countBy(
      entries.flatMap(({ rig, stretches }) =>
        union(
          gearIdsOf(rig),
          stretches.map(({ gearId }) => gearId),
        ),
      ),
    ),
    sessionsByMonth: countBy(entries, ({ date }) => new Date(date).getUTCMonth()),
    sessionsByWeekday: countBy(entries, ({ date }) => getWeekdayIndex(date)),
    trackCount: entries.filter(({ hasTrack }) => hasTrack).length,
    hasGarminData: entries.some(({ deviceName }) => deviceName),
  };
}

export const EMPTY_SUMMARY = buildSummary([]);
