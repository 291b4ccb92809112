import type { Firestore } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import { z } from 'zod';
import { idSchema } from '~/domain/id';
import { profileSchema } from '~/domain/profile';
import { commit } from '../lib/commit';
import { readCatalogue } from './catalogue';
import { findSpot } from './findSpot';

const spotReferenceSchema = z.object({ spotId: idSchema.nullable() });

/** Replaces a merged `spotId` in the document at `path`. A phone's outbox can send one after the merge. */
export function redirectSpotId(db: Firestore, path: string): Promise<void> {
  return commit(db, async change => {
    const spotId = (await change.read(path, spotReferenceSchema))?.spotId ?? null;
    const spot = await findSpot(db, spotId);
    if (spot && spot.id !== spotId) change.write(path, { spotId: spot.id });
  });
}

/** Replaces merged ids in `homeSpotId` and `followedSpotIds`. */
export async function redirectProfileSpots(db: Firestore, userId: string): Promise<void> {
  const catalogue = await readCatalogue(db);
  const resolveId = (id: string): string => catalogue.find(id)?.id ?? id;
  await commit(db, async change => {
    const profile = await change.read(`users/${userId}`, profileSchema);
    if (!profile) return;
    const { homeSpotId, followedSpotIds } = profile;
    const resolved = {
      homeSpotId: homeSpotId && resolveId(homeSpotId),
      followedSpotIds: uniq(followedSpotIds.map(resolveId)),
    };
    if (!isEqual(resolved, { homeSpotId, followedSpotIds }))
      change.write(`users/${userId}`, resolved);
  });
}
