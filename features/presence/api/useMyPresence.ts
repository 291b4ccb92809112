import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { isOpen, presenceSchema, type Presence } from '~/domain/presence';
import { MINUTE } from '~/domain/time';
import { useLive, type Live } from '~/hooks/useLive';
import { useNow } from '~/hooks/useNow';
import { useQueued } from '~/hooks/useOutbox';
import { useRider } from '~/hooks/useRider';
import { listSource } from '~/lib/live/source';
import type { WithPending } from '~/lib/outbox/documentJobs';
import type { OutboxItem } from '~/lib/outbox/stored';
import { closeOffer } from './closeOffer';
import { endPresence } from './endPresence';
import { goLive } from './goLive';
import { switchRig } from './switchRig';

export interface MyPresence extends WithPending<Presence> {
  /** Known only to this phone. */
  unsent?: boolean;
}

function withStep(
  presence: MyPresence | null | undefined,
  { kind, payload }: OutboxItem,
): MyPresence | null | undefined {
  const step = payload as Presence;
  if (kind === goLive.kind)
    return step.id === presence?.id
      ? { ...presence, pending: true }
      : { ...step, pending: true, unsent: true };
  return step.id === presence?.id ? { ...presence, ...step, pending: true } : presence;
}

/** The rider's newest presence, open or not, with the steps that are still in the outbox. */
export function useLatestPresence(): Live<MyPresence | null> {
  const { userId } = useRider();
  const stored = useLive(
    listSource(
      'latestPresence',
      presenceSchema,
      db =>
        query(
          collection(db, 'livePresence'),
          where('userId', '==', userId),
          orderBy('startedAt', 'desc'),
          limit(1),
        ),
      'essential',
    ),
  );
  const queue = useQueued(goLive, switchRig, endPresence, closeOffer);
  const data = useMemo(
    () => queue.reduce(withStep, stored.data && (stored.data[0] ?? null)),
    [stored.data, queue],
  );
  return { ...stored, data };
}

/** The presence that the rider is out on now. */
export function useMyPresence(): MyPresence | null {
  const latest = useLatestPresence().data;
  const now = useNow(MINUTE);
  return latest && isOpen(latest, now) ? latest : null;
}
