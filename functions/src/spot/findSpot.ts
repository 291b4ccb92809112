import type { Firestore } from 'firebase-admin/firestore';
import { Refusal } from '~/domain/refusal';
import { spotSchema, type Spot } from '~/domain/spot/spot';
import { readDoc } from '../lib/read';

/** Follows merges, so that an old id leads to the spot that replaced it. */
export async function findSpot(db: Firestore, id: string | null): Promise<Spot | null> {
  const spot = id ? await readDoc(db, `spots/${id}`, spotSchema) : null;
  return spot?.mergedInto ? findSpot(db, spot.mergedInto) : spot;
}

export async function requireSpot(db: Firestore, id: string): Promise<Spot> {
  const spot = await findSpot(db, id);
  if (!spot) throw new Refusal('That spot does not exist.');
  return spot;
}
