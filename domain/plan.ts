import { z } from 'zod';
import { noOutputSchema, type Contract } from './callable';
import { idSchema } from './id';
import { DAY, HOUR, instantSchema } from './time';

export const MAX_PLAN_LEAD_MS = 90 * DAY;
/** A plan stays open this long after `startsAt`, so that late riders still find it. */
export const PLAN_DURATION_MS = 3 * HOUR;

export const planDraftSchema = z.object({
  id: idSchema,
  spotId: idSchema,
  startsAt: instantSchema,
  note: z.string().trim().max(200, 'Keep it to 200 characters'),
  creatorId: idSchema,
  creatorName: z.string(),
});
export type PlanDraft = z.infer<typeof planDraftSchema>;

/** `plans/{id}`. */
export const planSchema = planDraftSchema.extend({
  joinerIds: z.array(idSchema),
  /** Display names by user id. */
  joinerNames: z.record(z.string(), z.string()),
  state: z.enum(['open', 'cancelled', 'past']),
});
export type Plan = z.infer<typeof planSchema>;

export function createPlan(draft: PlanDraft): Plan {
  return { ...draft, joinerIds: [], joinerNames: {}, state: 'open' };
}

/** The stored `state` can lag this by one run of the schedule. */
export function getPlanState({ state, startsAt }: Plan, now: number): Plan['state'] {
  return state === 'open' && now >= startsAt + PLAN_DURATION_MS ? 'past' : state;
}

export const joinPlanContract = {
  name: 'joinPlan',
  input: z.strictObject({ planId: idSchema, isJoining: z.boolean() }),
  output: noOutputSchema,
} satisfies Contract;
