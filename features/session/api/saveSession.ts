import { doc, getDocFromServer } from 'firebase/firestore';
import omit from 'lodash/omit';
import { rigName } from '~/domain/rig';
import { sessionEntrySchema, type SessionEntry } from '~/domain/session';
import { isDenied } from '~/lib/errors';
import { dotted } from '~/lib/format';
import { removalJob, saveOwnFields } from '~/lib/outbox/documentJobs';
import type { Job } from '~/lib/outbox/job';

export const saveSession: Job<SessionEntry> = {
  kind: 'saveSession',
  schema: sessionEntrySchema,
  lane: 'outing',
  describe: ({ rig }) => dotted('Save session', rigName(rig)),
  async send({ db }, entry) {
    try {
      await saveOwnFields(db, 'sessions', entry);
    } catch (error) {
      if (!isDenied(error) || !(await getDocFromServer(doc(db, 'sessions', entry.id))).get('track'))
        throw error;
      // The watch's track got there first. It decides the times; the rider decides the rest.
      await saveOwnFields(db, 'sessions', omit(entry, 'start', 'end', 'typedDistanceKm', 'source'));
    }
  },
};

export const removeSession = removalJob('removeSession', 'sessions');
