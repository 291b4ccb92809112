import { EMPTY_SUMMARY, summarySchema, type Summary } from '~/domain/logbook/summary';
import { useLive, type Live } from '~/hooks/useLive';
import { useRider } from '~/hooks/useRider';
import { docSource } from '~/lib/live/source';

/** How the rider has used their gear, over all their sessions. */
export function useSummary(): Live<Summary> {
  const stored = useLive(
    docSource(`riderSummaries/${useRider().userId}`, summarySchema, 'essential'),
  );
  return { ...stored, data: stored.data === null ? EMPTY_SUMMARY : stored.data };
}
