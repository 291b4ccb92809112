import type { InputOf } from '~/domain/callable';
import { joinPlanContract } from '~/domain/plan';
import type { Job } from '~/lib/outbox/job';

export const joinPlan: Job<InputOf<typeof joinPlanContract>> = {
  kind: 'joinPlan',
  schema: joinPlanContract.input,
  lane: 'social',
  lapses: true,
  describe: ({ isJoining }) => (isJoining ? 'Join a plan' : 'Leave a plan'),
  async send({ call }, input) {
    await call(joinPlanContract, input);
  },
};
