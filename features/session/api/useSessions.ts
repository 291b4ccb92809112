import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { sessionSchema, type Session, type SessionEntry } from '~/domain/session';
import { useLive, type Live } from '~/hooks/useLive';
import { useQueued } from '~/hooks/useOutbox';
import { useOwnList } from '~/hooks/useOwnList';
import { usePaged, type Paged } from '~/hooks/usePaged';
import { useRider } from '~/hooks/useRider';
import { docSource, listSource } from '~/lib/live/source';
import { withQueued, type OwnDocuments, type WithPending } from '~/lib/outbox/documentJobs';
import { removeSession, saveSession } from './saveSession';

const PAGE = 25;

const OWN: OwnDocuments<SessionEntry, Session> = {
  save: saveSession,
  remove: removeSession,
  schema: sessionSchema,
  order: (a, b) => b.start - a.start,
};

/** Newest first. */
export function useSessions(): Paged<WithPending<Session>> {
  const { userId } = useRider();
  const stored = usePaged(PAGE, count =>
    listSource(
      `recentSessions/${count}`,
      sessionSchema,
      db =>
        query(
          collection(db, 'sessions'),
          where('userId', '==', userId),
          orderBy('start', 'desc'),
          limit(count),
        ),
      'essential',
    ),
  );
  return useOwnList(stored, OWN);
}

/** Until its own listener answers, a recent session comes from the list. */
export function useSession(id: string | undefined): Live<WithPending<Session> | null> {
  const own = useLive(id ? docSource(`sessions/${id}`, sessionSchema) : null);
  const recent = useSessions();
  const stored =
    own.data === undefined ? recent.data?.find(session => session.id === id) : own.data;
  const queue = useQueued(saveSession, removeSession);
  const data = useMemo(
    () =>
      withQueued(stored ? [stored] : [], queue, OWN).find(session => session.id === id) ??
      (stored && null),
    [stored, queue, id],
  );
  return { ...own, data, staleSince: own.data === undefined ? recent.staleSince : own.staleSince };
}
