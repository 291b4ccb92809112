import { z } from 'zod';
import { idSchema } from '~/domain/id';
import { instantSchema } from '~/domain/time';
import type { Job } from '~/lib/outbox/job';
import { itemsOf, type Outbox } from '~/lib/outbox/outbox';
import type { OutboxItem } from '~/lib/outbox/stored';
import { goLive } from './goLive';
import { updateIfOpen } from './ownPresence';
import { settleCheckIn } from './settleCheckIn';
import { switchRig } from './switchRig';

const endSchema = z.object({ id: idSchema, endedAt: instantSchema });
type End = z.infer<typeof endSchema>;

/** It names its own presence, so however late it is sent it cannot end a newer one. */
export const endPresence: Job<End> = {
  kind: 'endPresence',
  schema: endSchema,
  lane: 'outing',
  describe: () => "I'm back",
  send: ({ db }, { id, endedAt }) => updateIfOpen(db, id, { state: 'ended', endedAt }),
};

/** Queues "I'm back", or withdraws the whole outing if nobody else ever heard of it. */
export async function comeBack(outbox: Outbox, end: End, onServer: boolean): Promise<void> {
  let withdrawn = false;
  await outbox.change(items => {
    const about = <P extends { id: string }>(job: Job<P>): OutboxItem[] =>
      itemsOf(items, job).filter(({ payload }) => payload.id === end.id);
    withdrawn =
      !onServer && about(goLive).some(({ tried }) => !tried) && !about(settleCheckIn).length;
    const unsent = [...about(goLive), ...about(switchRig)];
    return withdrawn ? items.filter(item => !unsent.includes(item)) : items;
  });
  if (!withdrawn) await outbox.add(endPresence, end);
}
