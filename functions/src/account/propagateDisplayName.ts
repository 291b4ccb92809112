import type { Firestore } from 'firebase-admin/firestore';
import { profileSchema } from '~/domain/profile';
import { updateMatches } from '../lib/batch';
import { readDoc } from '../lib/read';
import { syncRider } from '../logbook/syncRider';
import { getAuthoredQueries, updateJoinedPlans } from './userDocuments';

/** Copies the stored `displayName` to every document that shows it, and repeats if it changed meanwhile. */
export async function propagateDisplayName(
  db: Firestore,
  userId: string,
  propagatedName?: string,
): Promise<void> {
  const displayName = (await readDoc(db, `users/${userId}`, profileSchema))?.displayName;
  if (!displayName || displayName === propagatedName) return;
  const { presences, messages, plans } = getAuthoredQueries(db, userId);
  await Promise.all([
    syncRider(db, userId),
    updateMatches(presences, { displayName }),
    updateMatches(messages, { displayName }),
    updateMatches(plans, { creatorName: displayName }),
    updateMatches(db.collection('reports').where('authorId', '==', userId), {
      authorName: displayName,
    }),
    updateJoinedPlans(db, userId, displayName),
  ]);
  await propagateDisplayName(db, userId, displayName);
}
