import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import map from 'p-map';
import { z } from 'zod';
import { idSchema, withoutId } from '~/domain/id';
import { Refusal } from '~/domain/refusal';
import { HOUR, instantSchema, MINUTE } from '~/domain/time';
import { analyzeTrack } from '~/domain/track/analyze';
import type { Sample } from '~/domain/track/recording';
import { commit } from '../lib/commit';
import { readDoc, readQuery } from '../lib/read';
import type { Server } from '../server';
import { importRecording } from '../track/importRecording';
import { deleteTrack, readTrack, writeTrack } from '../track/trackStore';
import type { GarminActivity } from './activity';
import { AccessRevokedError, EXPORT_PERMISSION } from './garminClient';
import {
  findLinks,
  getAccessToken,
  markRevoked,
  requireGarmin,
  updateGarminStatus,
} from './garminLink';

const FIRST_RETRY_DELAY_MS = 5 * MINUTE;
const MAX_RETRY_DELAY_MS = 6 * HOUR;
/** Garmin allows an app 100 requests a minute. */
const RETRIES_PER_RUN = 40;

/** `garminInbox/{id}`. The samples are in `tracks` under the same id, as a trigger event holds 512 KB. */
const inboxItemSchema = z.object({
  id: idSchema,
  userId: idSchema,
  externalId: z.string(),
  start: instantSchema,
  end: instantSchema,
  description: z.string(),
  deviceName: z.string().nullable(),
  attemptCount: z.number(),
  /** Null while access is revoked. */
  nextAttemptAt: z.number().nullable(),
});
type InboxItem = z.infer<typeof inboxItemSchema>;

export function storeInboxItem(
  { db, now }: Server,
  userId: string,
  activity: GarminActivity,
): Promise<void> {
  const item = inboxItemSchema.parse({
    ...activity,
    id: randomUUID(),
    userId,
    attemptCount: 0,
    nextAttemptAt: now() + FIRST_RETRY_DELAY_MS,
  });
  return commit(db, async change => {
    change.write(`garminInbox/${item.id}`, withoutId(item));
    writeTrack(change, item.id, userId, activity.samples);
  });
}

export function deleteInboxItem(db: Firestore, itemId: string): Promise<void> {
  return commit(db, async change => {
    change.write(`garminInbox/${itemId}`, null);
    deleteTrack(change, itemId);
  });
}

async function importInboxItem(server: Server, item: InboxItem, samples: Sample[]): Promise<void> {
  const { userId, externalId, description, deviceName } = item;
  // Deliveries are unsigned and can be days late, so the user's consent is confirmed first.
  const [link] = await findLinks(server.db, userId);
  if (
    !link ||
    !(await requireGarmin(server).hasExportPermission(await getAccessToken(server, link.id)))
  ) {
    throw new AccessRevokedError(`Inbox item ${item.id} has no link with ${EXPORT_PERMISSION}`);
  }
  const analysis = analyzeTrack(samples);
  const { start, end } = analysis ?? item;
  try {
    await importRecording(server, {
      userId,
      externalId,
      source: 'garmin',
      span: { start, end },
      recording: { samples, description, deviceName },
      analysis,
    });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    warn(`Discarding Garmin activity ${externalId}: ${error.message}`);
  }
}

export async function processInboxItem(server: Server, itemId: string): Promise<void> {
  const { db, now } = server;
  const path = `garminInbox/${itemId}`;
  // The samples are read first: if the item still exists afterwards, they were complete.
  const samples = await readTrack(db, itemId);
  const item = await readDoc(db, path, inboxItemSchema);
  if (!item) return;
  const { userId, attemptCount } = item;
  try {
    await importInboxItem(server, item, samples);
    await deleteInboxItem(db, itemId);
  } catch (error) {
    warn(
      `Import of Garmin activity ${item.externalId} failed on attempt ${attemptCount + 1}`,
      error,
    );
    const isRevoked = error instanceof AccessRevokedError;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
    await db.doc(path).update({
      attemptCount: attemptCount + 1,
      nextAttemptAt: isRevoked ? null : now() + delayMs,
    });
    if (isRevoked) return markRevoked(db, userId);
  }
  const remaining = await readQuery(
    db.collection('garminInbox').where('userId', '==', userId),
    inboxItemSchema,
  );
  await updateGarminStatus(db, userId, {
    garminStatus: remaining.some(other => other.attemptCount > 0) ? 'retrying' : 'ok',
  });
}

export async function retryInboxItems(server: Server): Promise<void> {
  const { docs } = await server.db
    .collection('garminInbox')
    .where('nextAttemptAt', '<=', server.now())
    .select()
    .limit(RETRIES_PER_RUN)
    .get();
  await map(docs, ({ id }) => processInboxItem(server, id), { concurrency: 4, stopOnError: false });
}
