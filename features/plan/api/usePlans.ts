import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import unionBy from 'lodash/unionBy';
import without from 'lodash/without';
import { createPlan, getPlanState, PLAN_DURATION_MS, planSchema, type Plan } from '~/domain/plan';
import { MINUTE } from '~/domain/time';
import { useProfile } from '~/features/account';
import { useSpots } from '~/features/spot';
import { useLive, type Live } from '~/hooks/useLive';
import { useNow } from '~/hooks/useNow';
import { useQueued } from '~/hooks/useOutbox';
import { listSource, type Source } from '~/lib/live/source';
import type { WithPending } from '~/lib/outbox/documentJobs';
import { itemsOf } from '~/lib/outbox/outbox';
import { cancelPlan } from './cancelPlan';
import { joinPlan } from './joinPlan';
import { savePlan } from './savePlan';

const MAX_UPCOMING_COUNT = 50;
const MAX_PAST_COUNT = 5;

/** Plans that have not ended at `now`, earliest first. `now` is fixed when the listener starts. */
export function getUpcomingPlansSource(
  spotIds: string[],
  count: number,
  now: number,
): Source<Plan[]> {
  const earliestStart = now - PLAN_DURATION_MS;
  return listSource(
    `upcomingPlans/${spotIds.join()}/${count}`,
    planSchema,
    db =>
      query(
        collection(db, 'plans'),
        where('spotId', 'in', spotIds),
        where('startsAt', '>', earliestStart),
        orderBy('startsAt'),
        limit(count),
      ),
    'recent',
  );
}

function getPastPlansSource(spotId: string): Source<Plan[]> {
  return listSource(`pastPlans/${spotId}`, planSchema, db =>
    query(
      collection(db, 'plans'),
      where('spotId', '==', spotId),
      where('state', '==', 'past'),
      orderBy('startsAt', 'desc'),
      limit(MAX_PAST_COUNT),
    ),
  );
}

/** Applies queued joins and cancellations to `plans`, and removes the plans of blocked users. */
export function useQueuedPlanChanges(plans: readonly WithPending<Plan>[]): WithPending<Plan>[] {
  const { id: userId, blockedUserIds } = useProfile();
  const queue = useQueued(joinPlan, cancelPlan);
  return plans
    .filter(({ creatorId }) => !blockedUserIds.includes(creatorId))
    .map(plan => {
      if (itemsOf(queue, cancelPlan).some(({ payload }) => payload.planId === plan.id))
        return { ...plan, state: 'cancelled', pending: true };
      const join = itemsOf(queue, joinPlan)
        .filter(({ payload }) => payload.planId === plan.id)
        .at(-1);
      if (!join) return plan;
      return {
        ...plan,
        joinerIds: join.payload.isJoining
          ? union(plan.joinerIds, [userId])
          : without(plan.joinerIds, userId),
        pending: true,
      };
    });
}

/** Returns upcoming plans, earliest first, followed by recent past ones. */
export function useSpotPlans(spotId: string): Live<WithPending<Plan>[]> {
  const now = useNow(MINUTE);
  const catalogue = useSpots();
  const upcoming = useLive(getUpcomingPlansSource([spotId], MAX_UPCOMING_COUNT, now));
  const past = useLive(getPastPlansSource(spotId)).data ?? [];
  const unsent = itemsOf(useQueued(savePlan), savePlan)
    .filter(({ payload }) => catalogue.find(payload.spotId)?.id === spotId)
    .map(({ payload }) => ({ ...createPlan(payload), pending: true }));
  const plans = useQueuedPlanChanges(unionBy(upcoming.data, unsent, past, 'id'));
  const [ended, current] = partition(
    sortBy(plans, 'startsAt'),
    plan => getPlanState(plan, now) === 'past',
  );
  return {
    ...upcoming,
    data: upcoming.data || plans.length ? [...current, ...ended.reverse()] : undefined,
  };
}
