import { gzipSync } from 'node:zlib';
import type { z } from 'zod';
import { exportAccountContract } from '~/domain/account';
import { requireProfile } from '../lib/read';
import type { Server } from '../server';
import { readCatalogue } from '../spot/catalogue';
import { getAuthoredQueries, getJoinedPlansQuery } from './userDocuments';

export async function exportAccount(
  { db, now }: Server,
  _input: unknown,
  userId: string,
): Promise<z.infer<typeof exportAccountContract.output>> {
  const profile = await requireProfile(db, userId);
  const authored = getAuthoredQueries(db, userId);
  // The projections omit fields that describe other users.
  const queries = {
    ...authored,
    plans: authored.plans.select('spotId', 'startsAt', 'note', 'state'),
    reports: authored.reports.select('target', 'reason', 'createdAt'),
    joinedPlans: getJoinedPlansQuery(db, userId).select('spotId', 'startsAt'),
    addedSpots: db.collection('spots').where('createdBy', '==', userId),
  };
  const catalogue = await readCatalogue(db);
  const collections: Record<string, Record<string, unknown>[]> = {};
  for (const [name, query] of Object.entries(queries)) {
    const { docs } = await query.get();
    collections[name] = docs.map(doc => ({
      id: doc.id,
      ...doc.data(),
      spotName: catalogue.find(doc.get('spotId'))?.name,
    }));
  }
  const json = JSON.stringify({ format: 1, exportedAt: now(), profile, ...collections }, null, 2);
  return {
    gzipBase64: gzipSync(json).toString('base64'),
    trackedSessionIds: (collections.sessions ?? [])
      .filter(({ track }) => track)
      .map(({ id }) => String(id)),
  };
}
