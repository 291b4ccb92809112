import omit from 'lodash/omit';
import union from 'lodash/union';
import without from 'lodash/without';
import type { InputOf } from '~/domain/callable';
import { getPlanState, joinPlanContract, planSchema, type Plan } from '~/domain/plan';
import { Refusal } from '~/domain/refusal';
import { commit, type Change } from '../lib/commit';
import { requireProfile } from '../lib/read';
import type { Server } from '../server';

const MAX_JOINER_COUNT = 200;

/** Adds or renames a joiner, or removes the joiner if `displayName` is null. */
export function writeJoiner(
  change: Change,
  plan: Plan,
  userId: string,
  displayName: string | null,
): void {
  const fields =
    displayName === null
      ? { joinerIds: without(plan.joinerIds, userId), joinerNames: omit(plan.joinerNames, userId) }
      : {
          joinerIds: union(plan.joinerIds, [userId]),
          joinerNames: { ...plan.joinerNames, [userId]: displayName },
        };
  change.write(`plans/${plan.id}`, fields);
}

export function joinPlan(
  { db, now }: Server,
  { planId, isJoining }: InputOf<typeof joinPlanContract>,
  userId: string,
): Promise<void> {
  return commit(db, async change => {
    const { displayName } = await requireProfile(db, userId);
    const plan = await change.read(`plans/${planId}`, planSchema);
    if (!plan) throw new Refusal('That plan no longer exists.');
    if (!isJoining) return writeJoiner(change, plan, userId, null);
    if (getPlanState(plan, now()) !== 'open')
      throw new Refusal('That plan is over or was cancelled.');
    if (plan.creatorId === userId) throw new Refusal('This is your own plan.');
    if (plan.joinerIds.length >= MAX_JOINER_COUNT)
      throw new Refusal(`A plan holds ${MAX_JOINER_COUNT} riders.`);
    writeJoiner(change, plan, userId, displayName);
  });
}
