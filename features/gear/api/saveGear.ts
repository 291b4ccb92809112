import { gearSchema, pieceName, type Gear } from '~/domain/gear';
import { removalJob, saveOwnFields } from '~/lib/outbox/documentJobs';
import type { Job } from '~/lib/outbox/job';

export const saveGear: Job<Gear> = {
  kind: 'saveGear',
  schema: gearSchema,
  lane: 'outing',
  describe: gear => `Save ${pieceName(gear)}`,
  send: ({ db }, gear) => saveOwnFields(db, 'gear', gear),
};

export const removeGear = removalJob('removeGear', 'gear');
