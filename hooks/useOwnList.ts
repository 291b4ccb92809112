import { useMemo } from 'react';
import { withQueued, type OwnDocuments, type WithPending } from '~/lib/outbox/documentJobs';
import { useOnline } from './useOnline';
import { useQueued } from './useOutbox';
import type { Paged } from './usePaged';

/** A list of the rider's own documents, with what is still in the outbox laid over it. */
export function useOwnList<P extends { id: string }, T extends P>(
  stored: Paged<T>,
  own: OwnDocuments<P, T>,
): Paged<WithPending<T>> {
  const queue = useQueued(own.save, own.remove);
  const online = useOnline();
  const data = useMemo(
    () =>
      stored.data || (queue.length && !online)
        ? withQueued(stored.data ?? [], queue, own)
        : undefined,
    [stored.data, queue, online, own],
  );
  return { ...stored, data };
}
