import type { Firestore } from 'firebase-admin/firestore';
import { DISCIPLINES, type Discipline } from '~/domain/discipline';
import type { Spot } from '~/domain/spot/spot';
import { editSpots } from './catalogue';

/** A logged session shows that a place is ridden, and in which discipline. */
export async function confirmSpot(
  db: Firestore,
  { id, tier, disciplines }: Spot,
  ridden: Discipline,
): Promise<void> {
  if (tier === 'known' && disciplines.includes(ridden)) return;
  await editSpots(db, catalogue => {
    const spot = catalogue.find(id);
    if (!spot) return [];
    return [
      {
        ...spot,
        tier: 'known',
        disciplines: DISCIPLINES.filter(name => name === ridden || spot.disciplines.includes(name)),
      },
    ];
  });
}
