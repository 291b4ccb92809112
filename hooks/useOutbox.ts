import { notifyManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Job } from '~/lib/outbox/job';
import { itemsOf } from '~/lib/outbox/outbox';
import type { OutboxItem } from '~/lib/outbox/stored';
import { useRider } from './useRider';

export function useOutbox<T extends OutboxItem>(selectItems: (items: OutboxItem[]) => T[]): T[] {
  const { items } = useRider().outbox;
  const selectStableItems = useShallow(selectItems);
  // React is notified in a later task, so that rendering does not delay the sender's request.
  const subscribe = useCallback(
    (onChange: () => void) => items.subscribe(notifyManager.batchCalls(onChange)),
    [items],
  );
  return useSyncExternalStore(subscribe, () => selectStableItems(items.getState()));
}

/** One job's items, pending and failed. */
export function useJobItems<P>(job: Job<P>): OutboxItem<P>[] {
  return useOutbox(items => itemsOf(items, job));
}

/** What is still to be sent for these jobs, in order. */
export function useQueued(...jobs: Job[]): OutboxItem[] {
  return useOutbox(items =>
    items.filter(({ kind, status }) => status === 'pending' && jobs.some(job => job.kind === kind)),
  );
}
