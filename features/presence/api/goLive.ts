import { writeBatch } from 'firebase/firestore';
import { withoutId } from '~/domain/id';
import { presenceSchema, type Presence } from '~/domain/presence';
import { Refusal } from '~/domain/refusal';
import { rigName } from '~/domain/rig';
import { isDenied } from '~/lib/errors';
import { dotted } from '~/lib/format';
import type { Job } from '~/lib/outbox/job';
import { pointerRef, presenceRef, readOwnPresence } from './ownPresence';

export const NOT_ACCEPTED =
  'The server did not accept this. You may still be live on another phone.';

export const goLive: Job<Presence> = {
  kind: 'goLive',
  schema: presenceSchema,
  lane: 'outing',
  lapses: true,
  describe: ({ rig }) => dotted('Go live', rigName(rig)),
  async send({ db, userId }, presence) {
    try {
      await writeBatch(db)
        .set(presenceRef(db, presence.id), withoutId(presence))
        .set(pointerRef(db, userId), { presenceId: presence.id })
        .commit();
    } catch (error) {
      if (!isDenied(error)) throw error;
      // After a lost reply it is there already, and the rules refuse to create it twice.
      if (!(await readOwnPresence(db, presence.id))) throw new Refusal(NOT_ACCEPTED);
    }
  },
};
