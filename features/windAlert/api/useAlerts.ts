import { collection, limit, query, where } from 'firebase/firestore';
import { alertEntrySchema, MAX_ALERT_COUNT, type AlertEntry } from '~/domain/windAlert/alert';
import { useLive, type Live } from '~/hooks/useLive';
import { useOwnList } from '~/hooks/useOwnList';
import { useRider } from '~/hooks/useRider';
import { listSource } from '~/lib/live/source';
import type { OwnDocuments, WithPending } from '~/lib/outbox/documentJobs';
import { removeAlert, saveAlert } from './saveAlert';

const ALERT_DOCUMENTS: OwnDocuments<AlertEntry, AlertEntry> = {
  save: saveAlert,
  remove: removeAlert,
  schema: alertEntrySchema,
  order: (a, b) => (a.spotId + a.id).localeCompare(b.spotId + b.id),
};

export function useAlerts(): Live<WithPending<AlertEntry>[]> {
  const { userId } = useRider();
  const source = listSource(
    'windAlerts',
    alertEntrySchema,
    db =>
      query(collection(db, 'windAlerts'), where('userId', '==', userId), limit(MAX_ALERT_COUNT)),
    'essential',
  );
  return useOwnList(useLive(source), ALERT_DOCUMENTS);
}
