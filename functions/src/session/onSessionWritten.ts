import { sessionSchema } from '~/domain/session';
import { readDoc } from '../lib/read';
import { syncRider } from '../logbook/syncRider';
import type { Server } from '../server';
import { confirmSpot } from '../spot/confirmSpot';
import { findSpot } from '../spot/findSpot';
import { redirectSpotId } from '../spot/redirectSpotIds';
import { deleteOrphanedTrack } from '../track/trackStore';
import { resolveSessionWind } from './resolveSessionWind';

/** Reads the current state and ignores the event's data, so events may repeat and arrive in any order. */
export async function onSessionWritten(
  server: Server,
  userId: string,
  sessionId: string,
): Promise<void> {
  const { db } = server;
  const path = `sessions/${sessionId}`;
  await syncRider(db, userId, [sessionId]);
  const session = await readDoc(db, path, sessionSchema);
  if (!session?.track) await deleteOrphanedTrack(db, sessionId);
  if (!session) return;
  const spot = await findSpot(db, session.spotId);
  if (spot) await confirmSpot(db, spot, session.discipline);
  // These two may update the session, which triggers this function again.
  if (spot && spot.id !== session.spotId) await redirectSpotId(db, path);
  await resolveSessionWind(server, sessionId);
}
