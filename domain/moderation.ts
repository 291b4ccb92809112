import { z } from 'zod';
import { noOutputSchema, type Contract } from './callable';
import { idSchema } from './id';
import type { Author } from './profile';
import { instantSchema } from './time';

export const REPORT_REASONS = ['abuse', 'spam', 'incorrect', 'duplicate'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportTargetSchema = z.discriminatedUnion('kind', [
  z.strictObject({ kind: z.literal('message'), id: idSchema, spotId: idSchema }),
  z.strictObject({ kind: z.enum(['plan', 'spot', 'session']), id: idSchema }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** Content that a user can report, and its author, whom the user can block. */
export interface ReportSubject {
  target: ReportTarget;
  author?: Author;
}

/** `reports/{id}`: one per reporter and target. */
export const reportSchema = z.object({
  id: idSchema,
  target: reportTargetSchema,
  reason: z.enum(REPORT_REASONS),
  reporterId: idSchema,
  /** Null for a spot. */
  authorId: idSchema.nullable(),
  authorName: z.string().nullable(),
  /** The public content of the target at the time of the report. */
  excerpt: z.string(),
  spotId: idSchema.nullable(),
  createdAt: instantSchema,
  status: z.enum(['open', 'removed', 'dismissed']),
});
export type Report = z.infer<typeof reportSchema>;

export const reportContentContract = {
  name: 'reportContent',
  input: z.strictObject({ target: reportTargetSchema, reason: z.enum(REPORT_REASONS) }),
  output: noOutputSchema,
} satisfies Contract;

/** `remove` hides a message, strikes a session or cancels a plan. `restore` reverts the first two. */
export const moderateContentContract = {
  name: 'moderateContent',
  input: z.strictObject({
    target: reportTargetSchema,
    action: z.enum(['remove', 'restore', 'dismiss']),
  }),
  output: noOutputSchema,
  moderatorsOnly: true,
} satisfies Contract;

export const mergeSpotsContract = {
  name: 'mergeSpots',
  input: z.strictObject({ sourceId: idSchema, targetId: idSchema }),
  output: noOutputSchema,
  moderatorsOnly: true,
  timeoutSeconds: 540,
} satisfies Contract;
