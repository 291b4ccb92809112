import { z } from 'zod';
import { idSchema, withoutId } from '~/domain/id';
import type { Job } from '~/lib/outbox/job';
import { updateIfOpen } from './ownPresence';

const schema = z.object({ id: idSchema, offerClosed: z.literal(true) });

export const closeOffer: Job<z.infer<typeof schema>> = {
  kind: 'closeOffer',
  schema,
  lane: 'outing',
  describe: () => 'Close an expired outing',
  send: ({ db }, offer) => updateIfOpen(db, offer.id, withoutId(offer)),
};
