import { z } from 'zod';
import { idSchema } from '~/domain/id';
import { instantSchema, SECOND } from '~/domain/time';
import { NotYet, type Job } from '~/lib/outbox/job';
import { readOwnPresence } from './ownPresence';

/** For a write that the rules let in at the last moment to finish. */
const GRACE = 2 * SECOND;

const attemptSchema = z.object({ id: idSchema, sendBy: instantSchema, extending: z.boolean() });

const OUTCOMES = {
  start: [
    'Your check-in did not start. Nobody has your return time.',
    'Your check-in did start. Others can see your return time.',
  ],
  extend: [
    'Your return time was not extended. The earlier one stands.',
    'Your return time was extended.',
  ],
} as const;

/** Finds out what became of a check-in that got no reply. It only reads: it never starts one. */
export const settleCheckIn: Job<z.infer<typeof attemptSchema>> = {
  kind: 'settleCheckIn',
  schema: attemptSchema,
  lane: 'check',
  describe: () => 'Confirm your safety check-in',
  async send({ db, clock }, { id, sendBy, extending }) {
    if (clock.now() <= sendBy + GRACE) throw new NotYet(sendBy + GRACE + 1);
    const landed = ((await readOwnPresence(db, id))?.sendBy ?? 0) >= sendBy;
    return OUTCOMES[extending ? 'extend' : 'start'][landed ? 1 : 0];
  },
};
