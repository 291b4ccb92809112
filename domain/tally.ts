import { z } from 'zod';

/** Whole-number sums by key. They can be undone exactly, in any order, which floats cannot. */
export const tallySchema = z.record(z.string(), z.number());
export type Tally = z.infer<typeof tallySchema>;

/** `total` with `removed` taken out and `added` put in. Keys that reach zero go. */
export function swapInTally(total: Tally, removed: Tally, added: Tally): Tally {
  const next = { ...total };
  for (const [key, count] of Object.entries(removed)) next[key] = (next[key] ?? 0) - count;
  for (const [key, count] of Object.entries(added)) next[key] = (next[key] ?? 0) + count;
  return Object.fromEntries(Object.entries(next).filter(([, count]) => count !== 0));
}
