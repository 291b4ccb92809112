import type { Firestore } from 'firebase-admin/firestore';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import type { Discipline } from '~/domain/discipline';
import { PRESENCE_LIFETIME, presenceSchema, type Presence } from '~/domain/presence';
import { EMPTY_RIG, type Rig } from '~/domain/rig';
import {
  draftFromPresence,
  overlaps,
  sessionSchema,
  type Session,
  type Span,
} from '~/domain/session';
import { HOUR } from '~/domain/time';
import { readQuery } from '../lib/read';

export const MAX_RECORDING_MS = 48 * HOUR;

function getOverlapMs(a: Span, b: Span): number {
  return Math.min(a.end, b.end) - Math.max(a.start, b.start);
}

/** Returns the user's sessions that overlap `span`, largest overlap first. */
export async function findOverlappingSessions(
  db: Firestore,
  userId: string,
  span: Span,
): Promise<Session[]> {
  const query = db
    .collection('sessions')
    .where('userId', '==', userId)
    .where('start', '<', span.end)
    .where('start', '>', span.start - MAX_RECORDING_MS)
    .orderBy('start', 'desc');
  const sessions = await readQuery(query, sessionSchema);
  return sortBy(
    sessions.filter(session => overlaps(session, span)),
    session => -getOverlapMs(session, span),
  );
}

function getPresenceSpan({ startedAt, endedAt, returnBy }: Presence): Span {
  const latestEnd = Math.max(startedAt + PRESENCE_LIFETIME, returnBy ?? 0);
  return { start: startedAt, end: Math.min(endedAt ?? latestEnd, latestEnd) };
}

function readPresencesBefore(db: Firestore, userId: string, instant: number): Promise<Presence[]> {
  return readQuery(
    db
      .collection('livePresence')
      .where('userId', '==', userId)
      .where('startedAt', '<', instant)
      .orderBy('startedAt', 'desc')
      .limit(5),
    presenceSchema,
  );
}

export async function findOverlappingPresence(
  db: Firestore,
  userId: string,
  span: Span,
): Promise<Presence | undefined> {
  const presences = await readPresencesBefore(db, userId, span.end);
  return maxBy(
    presences.filter(presence => overlaps(getPresenceSpan(presence), span)),
    presence => getOverlapMs(getPresenceSpan(presence), span),
  );
}

/** Returns the rig of the user's latest session or presence in `discipline` that has gear. */
export async function findRecentRig(
  db: Firestore,
  userId: string,
  discipline: Discipline,
  now: number,
): Promise<Rig> {
  const [sessions, presences] = await Promise.all([
    readQuery(
      db
        .collection('sessions')
        .where('userId', '==', userId)
        .where('discipline', '==', discipline)
        .orderBy('start', 'desc')
        .limit(10),
      sessionSchema,
    ),
    readPresencesBefore(db, userId, now),
  ]);
  const outings = [...sessions, ...presences.map(draftFromPresence)].filter(
    outing => outing.discipline === discipline && outing.gearIds.length,
  );
  return maxBy(outings, 'start')?.rig ?? EMPTY_RIG;
}
