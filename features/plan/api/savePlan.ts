import { doc, getDocFromServer, setDoc } from 'firebase/firestore';
import { withoutId } from '~/domain/id';
import { createPlan, planDraftSchema, type PlanDraft } from '~/domain/plan';
import { dotted } from '~/lib/format';
import type { Job } from '~/lib/outbox/job';

export const savePlan: Job<PlanDraft> = {
  kind: 'savePlan',
  schema: planDraftSchema,
  lane: 'social',
  lapses: true,
  describe: ({ note }) => dotted('Add plan', note),
  async send({ db, userId }, draft) {
    const ref = doc(db, 'plans', draft.id);
    // The plan exists already if the response to an earlier attempt was lost.
    if ((await getDocFromServer(ref)).get('creatorId') === userId) return;
    // The rules require the current name, which may have changed since the plan was queued.
    const creatorName: string = (await getDocFromServer(doc(db, 'users', userId))).get(
      'displayName',
    );
    await setDoc(ref, withoutId(createPlan({ ...draft, creatorName })));
  },
};
