import type { Query } from 'firebase-admin/firestore';
import isString from 'lodash/isString';
import union from 'lodash/union';
import { z } from 'zod';
import { OPEN_STATES } from '~/domain/presence';
import { DAY } from '~/domain/time';
import { readDoc } from '../lib/read';
import type { Server } from '../server';
import { readCatalogue } from '../spot/catalogue';

const SUBSCRIPTIONS_PATH = 'jobState/subscribedSpots';
const OPENED_SPOT_ACTIVE_MS = 7 * DAY;

const subscriptionsSchema = z.object({ scannedAt: z.number(), spotIds: z.array(z.string()) });

/** Returns the string values of `fields`, which may be arrays, in the documents of `query`. */
async function readSpotIds(query: Query, ...fields: string[]): Promise<string[]> {
  const { docs } = await query.select(...fields).get();
  return docs.flatMap(doc => Object.values<unknown>(doc.data()).flat()).filter(isString);
}

/** The scan reads every user, so its result is reused for a day. A newly followed spot counts as opened. */
async function readSubscribedSpotIds({ db, now }: Server): Promise<string[]> {
  const cached = await readDoc(db, SUBSCRIPTIONS_PATH, subscriptionsSchema);
  if (cached && now() - cached.scannedAt < DAY) return cached.spotIds;
  const catalogue = await readCatalogue(db);
  const storedIds = union(
    await readSpotIds(db.collection('users'), 'homeSpotId', 'followedSpotIds'),
    await readSpotIds(db.collection('windAlerts').where('enabled', '==', true), 'spotId'),
  );
  const spotIds = storedIds.flatMap(id => catalogue.find(id)?.id ?? []);
  await db.doc(SUBSCRIPTIONS_PATH).set({ scannedAt: now(), spotIds });
  return spotIds;
}

/** Returns the ids of spots that are home, followed, alerted, planned, live or opened this week. */
export async function readActiveSpotIds(server: Server): Promise<Set<string>> {
  const { db, now } = server;
  const idLists = await Promise.all([
    readSubscribedSpotIds(server),
    readSpotIds(db.collection('plans').where('state', '==', 'open'), 'spotId'),
    readSpotIds(db.collection('livePresence').where('state', 'in', OPEN_STATES), 'spotId'),
    readSpotIds(
      db.collection('openedSpots').where('openedAt', '>', now() - OPENED_SPOT_ACTIVE_MS),
      'spotId',
    ),
  ]);
  return new Set(idLists.flat());
}
