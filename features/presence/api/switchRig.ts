import { withoutId } from '~/domain/id';
import { rigName } from '~/domain/rig';
import { rigChangeSchema, type RigChange } from '~/domain/rigChange';
import { dotted } from '~/lib/format';
import type { Job } from '~/lib/outbox/job';
import { updateIfOpen } from './ownPresence';

export const switchRig: Job<RigChange> = {
  kind: 'switchRig',
  schema: rigChangeSchema,
  lane: 'outing',
  describe: ({ rig }) => dotted('Change rig', rigName(rig)),
  send: ({ db }, change) => updateIfOpen(db, change.id, withoutId(change)),
};
