import { timingSafeEqual } from 'node:crypto';
import type { Response } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';
import { updateMatches } from '../lib/batch';
import { hashToId } from '../lib/hashToId';
import { readDoc } from '../lib/read';
import type { Server } from '../server';
import { findOverlappingPresence } from '../track/findOutings';
import { parseActivity } from './activity';
import { EXPORT_PERMISSION, type GarminSettings } from './garminClient';
import { garminLinkSchema, markRevoked, updateGarminStatus, type GarminLink } from './garminLink';
import { storeInboxItem } from './inbox';

/** Notification types other than these are ignored. */
const deliverySchema = z.object({
  activityDetails: z.array(z.unknown()).default([]),
  deregistrations: z.array(z.object({ userId: z.string() })).default([]),
  userPermissionsChange: z
    .array(z.object({ userId: z.string(), permissions: z.array(z.string()).default([]) }))
    .default([]),
});

function isAuthentic(request: Request, { webhookSecret, clientId }: GarminSettings): boolean {
  const receivedSecret = request.path.split('/').at(-1) ?? '';
  // Hashing gives `timingSafeEqual` the inputs of equal length that it requires.
  const secretMatches = timingSafeEqual(
    Buffer.from(hashToId(receivedSecret)),
    Buffer.from(hashToId(webhookSecret)),
  );
  return secretMatches && request.get('garmin-client-id') === clientId;
}

function readLink(db: Firestore, garminUserId: string): Promise<GarminLink | null> {
  return readDoc(db, `garminLinks/${hashToId(garminUserId)}`, garminLinkSchema);
}

async function storeActivity(server: Server, item: unknown): Promise<void> {
  const activity = parseActivity(item);
  const userId = activity && (await readLink(server.db, activity.garminUserId))?.userId;
  if (!userId) return;
  if (activity.requiresPresence && !(await findOverlappingPresence(server.db, userId, activity)))
    return;
  await storeInboxItem(server, userId, activity);
}

async function storeDelivery(
  server: Server,
  delivery: z.infer<typeof deliverySchema>,
): Promise<void> {
  const { db, now } = server;
  for (const item of delivery.activityDetails) await storeActivity(server, item);
  for (const { userId: garminUserId, permissions } of delivery.userPermissionsChange) {
    const userId = (await readLink(db, garminUserId))?.userId;
    if (!userId) continue;
    if (permissions.includes(EXPORT_PERMISSION)) {
      await updateGarminStatus(db, userId, { garminLinked: true, garminStatus: 'ok' });
      await updateMatches(db.collection('garminInbox').where('userId', '==', userId), {
        nextAttemptAt: now(),
      });
    } else {
      await markRevoked(db, userId);
    }
  }
  for (const { userId: garminUserId } of delivery.deregistrations) {
    const link = await readLink(db, garminUserId);
    if (link?.userId) await markRevoked(db, link.userId);
    if (link) await db.doc(`garminLinks/${link.id}`).delete();
  }
}

/** Responds 200 only after the delivery is stored. Garmin redelivers after any other status. */
export async function handleGarminWebhook(
  server: Server,
  request: Request,
  response: Response,
): Promise<void> {
  if (!server.garmin || !isAuthentic(request, server.garmin.settings))
    return void response.sendStatus(401);
  if (request.method !== 'POST') return void response.sendStatus(405);
  const delivery = deliverySchema.safeParse(request.body).data;
  if (!delivery) return void response.sendStatus(400);
  try {
    await storeDelivery(server, delivery);
    response.sendStatus(200);
  } catch (error) {
    logError('Storing a Garmin delivery failed', error);
    response.sendStatus(503);
  }
}
