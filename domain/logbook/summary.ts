import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import { z } from 'zod';
import { habitSchema, habitsOf } from '../rigCall/habit';
import { gearIdsOf } from '../rig';
import { tallySchema } from '../tally';
import type { LogEntry } from './entry';

/** A sorted set of gear ids, and how often it was ridden. */
const combinationSchema = z.object({ gearIds: z.array(z.string()), sessions: z.number() });

/** `riderSummaries/{userId}`: what the app needs of all a rider's sessions, in one read. */
export const summarySchema = z.object({
  habits: z.array(habitSchema),
  combinations: z.array(combinationSchema),
  sessionsByGear: tallySchema,
});
export type Summary = z.infer<typeof summarySchema>;

export function summarize(entries: readonly LogEntry[]): Summary {
  const withGear = entries.filter(({ rig }) => gearIdsOf(rig).length);
  return {
    habits: habitsOf(entries),
    combinations: Object.entries(groupBy(withGear, ({ rig }) => gearIdsOf(rig).join())).map(
      ([key, ridden]) => ({ gearIds: key.split(','), sessions: ridden.length }),
    ),
    sessionsByGear: countBy(
      entries.flatMap(({ rig, stretches }) => [
        ...new Set([...gearIdsOf(rig), ...stretches.map(({ gearId }) => gearId)]),
      ]),
    ),
  };
}

export const EMPTY_SUMMARY = summarize([]);
