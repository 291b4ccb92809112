import type { Firestore, Query } from 'firebase-admin/firestore';
import { planSchema } from '~/domain/plan';
import { commit } from '../lib/commit';
import { writeJoiner } from '../plan/joinPlan';

/** Returns a query for each kind of document that `userId` authored, keyed by its name in the export. */
export function getAuthoredQueries(
  db: Firestore,
  userId: string,
): Record<
  'gear' | 'sessions' | 'presences' | 'windAlerts' | 'plans' | 'messages' | 'reports',
  Query
> {
  return {
    gear: db.collection('gear').where('userId', '==', userId),
    sessions: db.collection('sessions').where('userId', '==', userId),
    presences: db.collection('livePresence').where('userId', '==', userId),
    windAlerts: db.collection('windAlerts').where('userId', '==', userId),
    plans: db.collection('plans').where('creatorId', '==', userId),
    messages: db.collectionGroup('messages').where('userId', '==', userId),
    reports: db.collection('reports').where('reporterId', '==', userId),
  };
}

export function getJoinedPlansQuery(db: Firestore, userId: string): Query {
  return db.collection('plans').where('joinerIds', 'array-contains', userId);
}

/** Renames the user in every plan that they joined, or removes them if `displayName` is null. */
export async function updateJoinedPlans(
  db: Firestore,
  userId: string,
  displayName: string | null,
): Promise<void> {
  for (const { ref } of (await getJoinedPlansQuery(db, userId).select().get()).docs) {
    await commit(db, async change => {
      const plan = await change.read(ref.path, planSchema);
      if (plan?.joinerIds.includes(userId)) writeJoiner(change, plan, userId, displayName);
    });
  }
}
