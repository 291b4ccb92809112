import type { Firestore } from 'firebase-admin/firestore';
import groupBy from 'lodash/groupBy';
import union from 'lodash/union';
import map from 'p-map';
import type { InputOf } from '~/domain/callable';
import { mergeSpotsContract } from '~/domain/moderation';
import { Refusal } from '~/domain/refusal';
import { updateMatches, writeInBatches } from '../lib/batch';
import { syncRider } from '../logbook/syncRider';
import type { Server } from '../server';
import { editSpots } from './catalogue';
import { requireSpot } from './findSpot';
import { redirectProfileSpots } from './redirectSpotIds';

const COLLECTIONS_WITH_SPOT_ID = ['livePresence', 'windAlerts', 'plans', 'reports'];

async function moveSessions(db: Firestore, sourceId: string, targetId: string): Promise<void> {
  const { docs } = await db
    .collection('sessions')
    .where('spotId', '==', sourceId)
    .select('userId')
    .get();
  const docsByUser = groupBy(docs, doc => doc.get('userId'));
  await map(
    Object.entries(docsByUser),
    async ([userId, userDocs]) => {
      // `syncRider` follows merges. It runs first, so that a resumed merge still finds these sessions.
      await syncRider(
        db,
        userId,
        userDocs.map(({ id }) => id),
      );
      await writeInBatches(db, userDocs, (batch, { ref }) =>
        batch.update(ref, { spotId: targetId }),
      );
    },
    { concurrency: 2, stopOnError: false },
  );
}

async function moveMessages(db: Firestore, sourceId: string, targetId: string): Promise<void> {
  const { docs } = await db.collection(`spots/${sourceId}/messages`).get();
  await writeInBatches(db, docs, (batch, doc) =>
    batch
      .set(db.doc(`spots/${targetId}/messages/${doc.id}`), { ...doc.data(), spotId: targetId })
      .delete(doc.ref, { lastUpdateTime: doc.updateTime }),
  );
}

async function moveFollows(db: Firestore, sourceId: string): Promise<void> {
  const users = db.collection('users').select();
  for (const query of [
    users.where('followedSpotIds', 'array-contains', sourceId),
    users.where('homeSpotId', '==', sourceId),
  ]) {
    await map((await query.get()).docs, ({ id }) => redirectProfileSpots(db, id), {
      concurrency: 20,
    });
  }
}

/** Every step is idempotent. `spotMerges/{sourceId}` exists until all steps have succeeded. */
async function completeMerge(db: Firestore, sourceId: string): Promise<void> {
  const targetId = (await requireSpot(db, sourceId)).id;
  for (const name of COLLECTIONS_WITH_SPOT_ID)
    await updateMatches(db.collection(name).where('spotId', '==', sourceId), { spotId: targetId });
  await updateMatches(
    db.collection('reports').where('target.kind', '==', 'spot').where('target.id', '==', sourceId),
    { status: 'dismissed' },
  );
  await moveMessages(db, sourceId, targetId);
  await moveFollows(db, sourceId);
  await moveSessions(db, sourceId, targetId);
  await writeInBatches(db, ['forecastHours', 'openedSpots', 'spotMerges'], (batch, name) =>
    batch.delete(db.doc(`${name}/${sourceId}`)),
  );
}

export async function mergeSpots(
  { db, now }: Server,
  { sourceId, targetId }: InputOf<typeof mergeSpotsContract>,
): Promise<void> {
  await editSpots(db, (catalogue, change) => {
    const source = catalogue.find(sourceId);
    const target = catalogue.find(targetId);
    if (!source || !target) throw new Refusal('That spot does not exist.');
    const isAlreadyMerged = source.id !== sourceId;
    if (isAlreadyMerged && source === target) return [];
    if (isAlreadyMerged)
      throw new Refusal(`That spot has already been merged into ${source.name}.`);
    if (source === target) throw new Refusal('Pick two different spots.');

    change.write(`spotMerges/${sourceId}`, { startedAt: now() });
    const tier = source.tier === 'known' ? 'known' : target.tier;
    return [
      { ...source, mergedInto: target.id },
      { ...target, tier, disciplines: union(target.disciplines, source.disciplines) },
    ];
  });
  await completeMerge(db, sourceId);
}

export async function resumeMerges({ db }: Server): Promise<void> {
  for (const { id } of (await db.collection('spotMerges').get()).docs) await completeMerge(db, id);
}
