import { z } from 'zod';
import { DAY, floorToInterval, HOUR, MINUTE } from '~/domain/time';
import { commit } from '../lib/commit';
import { readDoc } from '../lib/read';
import type { Server } from '../server';

const BUDGET_PATH = 'jobState/forecastBudget';

// Fractions of the daily budget per UTC window. They keep the default budget below the free
// host's 600 calls a minute and 5,000 an hour, with room for one batch that crosses a boundary.
const WINDOWS = [
  { name: 'minute', durationMs: MINUTE, budgetFraction: 0.05 },
  { name: 'hour', durationMs: HOUR, budgetFraction: 0.5 },
  { name: 'day', durationMs: DAY, budgetFraction: 1 },
] as const;

/** The hourly job leaves the remaining fraction for opened spots and past sessions. */
const SCHEDULED_FRACTION = 0.95;

const counterSchema = z.object({ windowStart: z.number(), callCount: z.number() });
const usageSchema = z.object({ minute: counterSchema, hour: counterSchema, day: counterSchema });

function getCallCount(
  counter: z.infer<typeof counterSchema> | undefined,
  windowStart: number,
): number {
  return counter && counter.windowStart >= windowStart ? counter.callCount : 0;
}

/** Atomically reserves up to `requestedCount` provider calls, and returns the number reserved. */
export function reserveForecastCalls(
  { db, now, weather }: Server,
  requestedCount: number,
): Promise<number> {
  return commit(db, async change => {
    const usage = await change.read(BUDGET_PATH, usageSchema);
    const counters = WINDOWS.map(({ name, durationMs, budgetFraction }) => {
      const windowStart = floorToInterval(now(), durationMs);
      return {
        name,
        windowStart,
        callCount: getCallCount(usage?.[name], windowStart),
        limit: Math.ceil(weather.dailyBudget * budgetFraction),
      };
    });
    const reservedCount = Math.min(
      requestedCount,
      ...counters.map(({ limit, callCount }) => limit - callCount),
    );
    if (reservedCount <= 0) return 0;
    const updated = counters.map(({ name, windowStart, callCount }) => [
      name,
      { windowStart, callCount: callCount + reservedCount },
    ]);
    change.write(BUDGET_PATH, Object.fromEntries(updated));
    return reservedCount;
  });
}

/** Returns the unspent budget divided by the hourly runs that remain in the UTC day. */
export async function getHourlyCallAllowance({ db, now, weather }: Server): Promise<number> {
  const usage = await readDoc(db, BUDGET_PATH, usageSchema);
  const unspentCount =
    weather.dailyBudget * SCHEDULED_FRACTION -
    getCallCount(usage?.day, floorToInterval(now(), DAY));
  const remainingRunCount = 24 - new Date(now()).getUTCHours();
  return Math.max(0, Math.floor(unspentCount / remainingRunCount));
}
