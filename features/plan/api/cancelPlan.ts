import { doc, updateDoc } from 'firebase/firestore';
import { z } from 'zod';
import { idSchema } from '~/domain/id';
import type { Job } from '~/lib/outbox/job';

export const cancelPlan: Job<{ planId: string }> = {
  kind: 'cancelPlan',
  schema: z.object({ planId: idSchema }),
  lane: 'social',
  lapses: true,
  describe: () => 'Cancel a plan',
  send: ({ db }, { planId }) => updateDoc(doc(db, 'plans', planId), { state: 'cancelled' }),
};
