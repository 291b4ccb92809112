import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { useMemo } from 'react';
import { sessionSchema, type Session, type SessionEntry } from '~/domain/session';
import { useLive, type Live } from '~/hooks/useLive';
import { useQueued } from '~/hooks/useOutbox';
import { useOwnList } from '~/hooks/useOwnList';
import { usePaged, type Paged } from '~/hooks/usePaged';
import { useRider } from '~/hooks/useRider';
import { docSource, listSource, type Source } from '~/lib/live/source';
import { withQueued, type OwnDocuments, type WithPending } from '~/lib/outbox/documentJobs';
import { removeSession, saveSession } from './saveSession';

const PAGE_SIZE = 25;
const LATEST_COUNT = 5;

const OWN: OwnDocuments<SessionEntry, Session> = {
  save: saveSession,
  remove: removeSession,
  schema: sessionSchema,
  order: (a, b) => b.start - a.start,
};

function getSessionsSource(userId: string, count: number): Source<Session[]> {
  return listSource(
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
  );
}

/** Returns the newest sessions. They are prefetched at every start, so the count is small. */
export function useLatestSessions(): Live<WithPending<Session>[]> {
  return useOwnList(useLive(getSessionsSource(useRider().userId, LATEST_COUNT)), OWN);
}

/** Returns the paged sessions, newest first. */
export function useSessions(): Paged<WithPending<Session>> {
  const { userId } = useRider();
  const page = usePaged(PAGE_SIZE, count => getSessionsSource(userId, count));
  const latest = useLive(getSessionsSource(userId, LATEST_COUNT));
  // A cached page dates from the last visit to the list, so `latest` replaces its newest part.
  const merged = useMemo(() => {
    const cutoff = latest.data?.[LATEST_COUNT - 1]?.start ?? 0;
    return (
      latest.data && [...latest.data, ...(page.data ?? []).filter(({ start }) => start < cutoff)]
    );
  }, [latest.data, page.data]);
  const isPageCurrent = page.data !== undefined && page.staleSince === undefined;
  return useOwnList(isPageCurrent || !merged ? page : { ...latest, data: merged }, OWN);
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
