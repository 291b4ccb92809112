import { createHash } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { deriveFromLog } from '~/domain/logbook/derive';
import { toLogEntry, type LogEntry } from '~/domain/logbook/entry';
import { profileSchema, type Profile } from '~/domain/profile';
import { sessionSchema, type Session } from '~/domain/session';
import { commit, type Change } from '../lib/commit';
import { readDoc, readDocs } from '../lib/read';
import { findSpot } from '../spot/findSpot';
import { readLedger, writeLedger } from './ledger';
import { swapGuideShare } from './swapGuideShare';

const digest = (fields: object): string =>
  createHash('sha1').update(JSON.stringify(fields)).digest('base64').slice(0, 12);

function changedKeys(before: Record<string, unknown>, after: Record<string, unknown>): string[] {
  return Object.keys({ ...before, ...after }).filter(key => !isEqual(before[key], after[key]));
}

/** Replaces the entries in `sessionIds` with `sessions`. An id without a session is removed. */
async function updateEntries(
  db: Firestore,
  rider: Profile,
  previous: LogEntry[],
  sessionIds: string[],
  sessions: Session[],
): Promise<LogEntry[]> {
  const entries = new Map(previous.map(entry => [entry.id, entry]));
  const removedIds = new Set(sessionIds);
  const getSpot = memoize((id: string | null) => findSpot(db, id));
  for (const session of sessions.filter(({ userId }) => userId === rider.id)) {
    const weightKg = entries.get(session.id)?.weightKg ?? rider.weightKg;
    const spot = await getSpot(session.spotId);
    const timeZone = (spot ?? (await getSpot(rider.homeSpotId)))?.timeZone ?? 'UTC';
    entries.set(session.id, toLogEntry(session, { spotId: spot?.id ?? null, timeZone, weightKg }));
    removedIds.delete(session.id);
  }
  return [...entries.values()].filter(({ id }) => !removedIds.has(id));
}

async function reconcile(
  db: Firestore,
  change: Change,
  userId: string,
  ids: string[],
): Promise<boolean> {
  // The ledger is read first: sessions read after it are at least as new as what it holds.
  const before = await readLedger(change, userId);
  const [rider, sessions] = await Promise.all([
    readDoc(db, `users/${userId}`, profileSchema),
    readDocs(
      db,
      ids.map(id => `sessions/${id}`),
      sessionSchema,
    ),
  ]);
  const entries = rider ? await updateEntries(db, rider, before.entries, ids, sessions) : [];
  const { guideShares, documents } = deriveFromLog(rider, entries);
  const after = { entries, guideShares, digests: mapValues(documents, digest) };
  if (isEqual(before, after)) return false;

  await Promise.all(
    changedKeys(before.guideShares, guideShares).map(spotId =>
      swapGuideShare(change, spotId, before.guideShares[spotId], guideShares[spotId]),
    ),
  );
  for (const path of changedKeys(before.digests, after.digests))
    change.write(path, documents[path] ?? null);
  writeLedger(change, userId, after);
  return true;
}

/**
 * Brings everything derived from a rider's sessions up to date with the named ones. It reads what
 * is stored now and ignores what an event said, so events may repeat and come in any order.
 */
export async function syncRider(
  db: Firestore,
  userId: string,
  sessionIds: string[] = [],
): Promise<void> {
  // Once more after each write: a session may have changed back while this one was under way.
  while (await commit(db, change => reconcile(db, change, userId, sessionIds)));
}
