import type { Firestore } from 'firebase-admin/firestore';
import union from 'lodash/union';
import map from 'p-map';
import { syncQuiver } from '../gear/syncQuiver';
import { commit } from '../lib/commit';
import { readLedger, writeLedger } from './ledger';
import { syncRider } from './syncRider';

const DERIVED = ['rigGuides', 'withheldVotes', 'riderSummaries', 'leaderboardRows', 'feedEntries'];
const AT_ONCE = { concurrency: 8 };

/** Derives everything afresh from sessions and gear. Only each session's weight is kept from the ledgers. */
export async function rebuildDerived(db: Firestore): Promise<number> {
  const idsIn = async (name: string): Promise<string[]> =>
    (await db.collection(name).select().get()).docs.map(({ id }) => id);
  const riders = union(await idsIn('users'), await idsIn('ledgers'));

  const known = await map(
    riders,
    userId =>
      commit(db, async change => {
        const { entries } = await readLedger(change, userId);
        writeLedger(change, userId, { entries, guideShares: {}, digests: {} });
        return entries.map(({ id }) => id);
      }),
    AT_ONCE,
  );
  for (const name of DERIVED) await db.recursiveDelete(db.collection(name));
  await map(
    riders,
    async (userId, index) => {
      await syncQuiver(db, userId);
      const { docs } = await db.collection('sessions').where('userId', '==', userId).select().get();
      await syncRider(
        db,
        userId,
        union(
          known[index],
          docs.map(({ id }) => id),
        ),
      );
    },
    AT_ONCE,
  );
  return riders.length;
}
