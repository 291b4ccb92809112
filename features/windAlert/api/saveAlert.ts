import { alertEntrySchema, type AlertEntry } from '~/domain/windAlert/alert';
import { removalJob, saveOwnFields } from '~/lib/outbox/documentJobs';
import type { Job } from '~/lib/outbox/job';

export const saveAlert: Job<AlertEntry> = {
  kind: 'saveAlert',
  schema: alertEntrySchema,
  lane: 'outing',
  describe: () => 'Save wind alert',
  send: ({ db }, alert) => saveOwnFields(db, 'windAlerts', alert),
};

export const removeAlert = removalJob('removeAlert', 'windAlerts');
