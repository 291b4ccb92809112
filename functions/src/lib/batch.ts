import type { Firestore, Query, WriteBatch } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';

const BATCH_SIZE = 200;

/** Calls `addWrite` for each item and commits in batches. The batches are not atomic together. */
export async function writeInBatches<T>(
  db: Firestore,
  items: readonly T[],
  addWrite: (batch: WriteBatch, item: T) => unknown,
): Promise<void> {
  for (const batchItems of chunk(items, BATCH_SIZE)) {
    const batch = db.batch();
    for (const item of batchItems) addWrite(batch, item);
    await batch.commit();
  }
}

export async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  await writeInBatches(query.firestore, docs, (batch, { ref }) => batch.delete(ref));
}

export async function updateMatches(query: Query, fields: Record<string, unknown>): Promise<void> {
  const { docs } = await query.select().get();
  await writeInBatches(query.firestore, docs, (batch, { ref }) => batch.update(ref, fields));
}
