import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import { deriveFromLog } from '~/domain/logbook/derive';
import { splitVotes } from '~/domain/rigCall/votes';
import { EMPTY_GUIDE } from '~/domain/rigGuide/guide';
import { swapInTally } from '~/domain/tally';
import { buildLogEntry } from './builders';
import { listDocuments } from './project';

/** Returns all derived documents by path. */
export async function readDerivedData(db) {
  const snapshots = await Promise.all(
    ['rigGuides', 'riderSummaries', 'leaderboardRows', 'feedEntries'].map(name =>
      db.collection(name).get(),
    ),
  );
  return Object.fromEntries(
    snapshots.flatMap(({ docs }) => docs.map(doc => [doc.ref.path, doc.data()])),
  );
}

/** Computes the same documents from the stored sessions alone, without the ledgers. */
export async function recomputeDerivedData(db) {
  const sessions = await listDocuments(db, 'sessions');
  const documents = {};
  const totalsBySpot = {};
  for (const user of await listDocuments(db, 'users')) {
    const entries = sessions
      .filter(({ userId }) => userId === user.id)
      .map(session => buildLogEntry({ ...session, weightKg: user.weightKg }));
    const derived = deriveFromLog(user, entries);
    Object.assign(documents, derived.documents);
    for (const [spotId, share] of Object.entries(derived.guideShares)) {
      totalsBySpot[spotId] = mapValues(totalsBySpot[spotId] ?? EMPTY_GUIDE, (tally, field) =>
        swapInTally(tally, {}, share[field]),
      );
    }
  }
  for (const [spotId, { sizes, votes }] of Object.entries(totalsBySpot)) {
    if (!isEmpty(sizes))
      documents[`rigGuides/${spotId}`] = { sizes, votes: splitVotes(votes).published };
  }
  return documents;
}

/** Makes every batch commit after the first `allowedCount` fail. Returns a function that undoes this. */
export function failCommitsAfter(db, allowedCount) {
  const createBatch = db.batch.bind(db);
  let commitCount = 0;
  const spy = jest.spyOn(db, 'batch').mockImplementation(() => {
    const batch = createBatch();
    const commitBatch = batch.commit.bind(batch);
    batch.commit = () =>
      ++commitCount > allowedCount ? Promise.reject(new Error('Injected failure')) : commitBatch();
    return batch;
  });
  return () => spy.mockRestore();
}
