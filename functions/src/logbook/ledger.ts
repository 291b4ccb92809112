import type { LogEntry } from '~/domain/logbook/entry';
import type { Guide } from '~/domain/rigGuide/guide';
import type { Change } from '../lib/commit';
import { decodeGzipJson, encodeGzipJson, gzipJsonSchema } from '../lib/gzipJson';

/** What a rider's sessions last contributed, so that a change is applied exactly once. */
export interface Ledger {
  entries: LogEntry[];
  guideShares: Record<string, Guide>;
  /** A digest of each derived document, by path. */
  digests: Record<string, string>;
}

export async function readLedger(change: Change, userId: string): Promise<Ledger> {
  const stored = await change.read(`ledgers/${userId}`, gzipJsonSchema);
  if (!stored) return { entries: [], guideShares: {}, digests: {} };
  return decodeGzipJson<Ledger>(stored);
}

export function writeLedger(change: Change, userId: string, ledger: Ledger): void {
  change.write(`ledgers/${userId}`, ledger.entries.length ? encodeGzipJson(ledger) : null);
}
