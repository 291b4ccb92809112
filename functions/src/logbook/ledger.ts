import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';
import type { LogEntry } from '~/domain/logbook/entry';
import type { Guide } from '~/domain/rigGuide/guide';
import type { Change } from '../lib/commit';

/** What a rider's sessions last contributed, so that a change is applied exactly once. */
export interface Ledger {
  entries: LogEntry[];
  guideShares: Record<string, Guide>;
  /** A digest of each derived document, by path. */
  digests: Record<string, string>;
}

const storedSchema = z.object({ format: z.literal(1), gzip: z.custom<Buffer>(Buffer.isBuffer) });

export async function readLedger(change: Change, userId: string): Promise<Ledger> {
  const stored = await change.read(`ledgers/${userId}`, storedSchema);
  if (!stored) return { entries: [], guideShares: {}, digests: {} };
  return JSON.parse(gunzipSync(stored.gzip).toString()) as Ledger;
}

export function writeLedger(change: Change, userId: string, ledger: Ledger): void {
  change.write(
    `ledgers/${userId}`,
    ledger.entries.length ? { format: 1, gzip: gzipSync(JSON.stringify(ledger)) } : null,
  );
}
