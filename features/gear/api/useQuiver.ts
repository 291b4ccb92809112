import { collection, limit, query, where } from 'firebase/firestore';
import { gearSchema, MAX_GEAR_COUNT, type Gear } from '~/domain/gear';
import { useLive, type Live } from '~/hooks/useLive';
import { useOwnList } from '~/hooks/useOwnList';
import { useRider } from '~/hooks/useRider';
import { listSource } from '~/lib/live/source';
import type { OwnDocuments, WithPending } from '~/lib/outbox/documentJobs';
import { removeGear, saveGear } from './saveGear';

const OWN: OwnDocuments<Gear, Gear> = {
  save: saveGear,
  remove: removeGear,
  schema: gearSchema,
  order: (a, b) => b.size - a.size,
};

/** Largest first, retired items included. */
export function useQuiver(): Live<WithPending<Gear>[]> {
  const { userId } = useRider();
  const stored = useLive(
    listSource(
      'quiver',
      gearSchema,
      db => query(collection(db, 'gear'), where('userId', '==', userId), limit(MAX_GEAR_COUNT)),
      'essential',
    ),
  );
  return useOwnList(stored, OWN);
}
