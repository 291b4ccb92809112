import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Job } from '~/lib/outbox/job';
import { itemsOf } from '~/lib/outbox/outbox';
import type { OutboxItem } from '~/lib/outbox/stored';
import { useRider } from './useRider';

export function useOutbox<T extends OutboxItem>(pick: (items: OutboxItem[]) => T[]): T[] {
  return useStore(useRider().outbox.items, useShallow(pick));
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
