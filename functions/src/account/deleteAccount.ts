import { FieldValue } from 'firebase-admin/firestore';
import { disconnectGarmin } from '../garmin/disconnect';
import { deleteMatches, updateMatches, writeInBatches } from '../lib/batch';
import { logFailure } from '../lib/logFailure';
import { syncRider } from '../logbook/syncRider';
import type { Server } from '../server';
import { getAuthoredQueries, updateJoinedPlans } from './userDocuments';

const SERVER_COLLECTIONS_WITH_USER_ID = ['tracks', 'trackPreviews'];
const COLLECTIONS_KEYED_BY_USER_ID = [
  'presencePointers',
  'quivers',
  'imports',
  'rateLimits',
  'garminAuthorizations',
];

/** Every step is idempotent. `accountDeletions/{userId}` exists until all steps have succeeded. */
async function completeDeletion(server: Server, userId: string): Promise<void> {
  const { db, auth } = server;
  // Unlike `deleteUser`, this succeeds if the user does not exist.
  const { errors } = await auth.deleteUsers([userId]);
  if (errors[0]) throw errors[0].error;
  await disconnectGarmin(server, {}, userId);
  // Without a profile this removes the user's guide shares, leaderboard rows and feed entries.
  await syncRider(db, userId);
  for (const query of Object.values(getAuthoredQueries(db, userId))) await deleteMatches(query);
  for (const name of SERVER_COLLECTIONS_WITH_USER_ID)
    await deleteMatches(db.collection(name).where('userId', '==', userId));
  await deleteMatches(db.collection('reports').where('authorId', '==', userId));
  await updateJoinedPlans(db, userId, null);
  await updateMatches(db.collection('users').where('blockedUserIds', 'array-contains', userId), {
    blockedUserIds: FieldValue.arrayRemove(userId),
  });
  await updateMatches(db.collection('spots').where('createdBy', '==', userId), {
    createdBy: 'deleted',
  });
  await writeInBatches(db, [...COLLECTIONS_KEYED_BY_USER_ID, 'accountDeletions'], (batch, name) =>
    batch.delete(db.doc(`${name}/${userId}`)),
  );
}

export async function deleteAccount(
  server: Server,
  _input: unknown,
  userId: string,
): Promise<void> {
  const { db, now } = server;
  // The profile is deleted first, because rules and callables create nothing for a user without one.
  await db
    .batch()
    .set(db.doc(`accountDeletions/${userId}`), { startedAt: now() })
    .delete(db.doc(`users/${userId}`))
    .commit();
  await logFailure('Account deletion', completeDeletion(server, userId));
}

export async function resumeDeletions(server: Server): Promise<void> {
  for (const { id } of (await server.db.collection('accountDeletions').get()).docs) {
    await logFailure('Account deletion', completeDeletion(server, id));
  }
}
