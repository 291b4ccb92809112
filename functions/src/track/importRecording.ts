import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { withoutId } from '~/domain/id';
import type { Profile } from '~/domain/profile';
import { Refusal } from '~/domain/refusal';
import {
  draftFromPresence,
  newSession,
  sessionSchema,
  type Session,
  type SessionEntry,
  type Span,
} from '~/domain/session';
import { AT_SPOT_KM } from '~/domain/spot/spot';
import { HOUR, MINUTE } from '~/domain/time';
import type { TrackAnalysis } from '~/domain/track/analyze';
import type { ImportResult } from '~/domain/track/contracts';
import { inferDiscipline } from '~/domain/track/inferDiscipline';
import { buildTrackPreview } from '~/domain/track/preview';
import type { Recording } from '~/domain/track/recording';
import { commit } from '../lib/commit';
import { requireProfile } from '../lib/read';
import type { Server } from '../server';
import { readCatalogue } from '../spot/catalogue';
import {
  findOverlappingPresence,
  findOverlappingSessions,
  findRecentRig,
  MAX_RECORDING_MS,
} from './findOutings';
import { buildTrackFields } from './trackFields';
import { writeTrack } from './trackStore';

const EARLIEST_START = Date.UTC(2000, 0, 1);
const MAX_CLOCK_SKEW_MS = 15 * MINUTE;

/** `imports/{userId}`. Every import rewrites it, which serializes the imports of one user. */
const importsSchema = z.object({ sessionIdByExternalId: z.record(z.string(), z.string()) });

export interface ImportRequest {
  userId: string;
  externalId: string;
  source: Session['source'];
  span: Span;
  recording: Recording;
  /** Null for a Garmin activity without GPS. */
  analysis: TrackAnalysis | null;
  restoreDeleted?: boolean;
}

function assertPlausibleSpan({ start, end }: Span, now: number): void {
  if (start < EARLIEST_START)
    throw new Refusal('This recording is dated before 2000. Check the date on the device.');
  if (end > now + MAX_CLOCK_SKEW_MS)
    throw new Refusal('This recording is dated in the future. Check the time on the device.');
  if (end - start > MAX_RECORDING_MS)
    throw new Refusal(
      `This recording spans more than ${MAX_RECORDING_MS / HOUR} hours. Export one session per file.`,
    );
}

async function buildSession(
  { db, now }: Server,
  { span, source, recording }: ImportRequest,
  profile: Profile,
  nearestSpotId: string | null,
): Promise<SessionEntry> {
  const presence = await findOverlappingPresence(db, profile.id, span);
  if (presence) {
    // With the presence's id, the save after "I'm back" updates this session and creates no second one.
    const isIdTaken = (await db.doc(`sessions/${presence.id}`).get()).exists;
    return {
      ...draftFromPresence(presence),
      ...span,
      source,
      id: isIdTaken ? randomUUID() : presence.id,
      spotId: nearestSpotId ?? presence.spotId,
    };
  }
  const discipline = inferDiscipline(recording.description, profile);
  const rig = await findRecentRig(db, profile.id, discipline, now());
  return newSession({
    ...span,
    source,
    id: randomUUID(),
    userId: profile.id,
    spotId: nearestSpotId,
    discipline,
    rig,
  });
}

/** The single pipeline for Garmin activities and imported files. */
export async function importRecording(
  server: Server,
  request: ImportRequest,
): Promise<ImportResult> {
  const { db, now } = server;
  const { userId, externalId, span, recording, analysis } = request;
  assertPlausibleSpan(span, now());
  const catalogue = await readCatalogue(db);
  const nearestSpotId =
    (analysis && catalogue.nearest(analysis.firstPoint, 1, AT_SPOT_KM)[0]?.id) ?? null;

  return commit(db, async (change): Promise<ImportResult> => {
    const imported =
      (await change.read(`imports/${userId}`, importsSchema))?.sessionIdByExternalId ?? {};
    const profile = await requireProfile(db, userId);
    const importedId = imported[externalId];
    if (importedId) {
      if ((await db.doc(`sessions/${importedId}`).get()).exists)
        return { outcome: 'duplicate', sessionId: importedId };
      if (!request.restoreDeleted) return { outcome: 'deleted', sessionId: importedId };
    }

    const overlapping = await findOverlappingSessions(db, userId, span);
    const existing = overlapping.find(({ track }) => track) ?? overlapping[0];
    const session = existing ?? (await buildSession(server, request, profile, nearestSpotId));
    const sessionId = session.id;
    const current = await change.read(`sessions/${sessionId}`, sessionSchema);
    change.write(`imports/${userId}`, {
      sessionIdByExternalId: { ...imported, [externalId]: sessionId },
    });
    if (current && (current.track || !analysis)) return { outcome: 'duplicate', sessionId };

    const ownerFields = current ? { spotId: current.spotId ?? nearestSpotId } : withoutId(session);
    const trackFields = analysis && buildTrackFields(analysis, analysis, recording.deviceName);
    change.write(`sessions/${sessionId}`, {
      ...ownerFields,
      ...trackFields,
      externalId,
      source: request.source,
    });
    if (analysis) {
      writeTrack(change, sessionId, userId, recording.samples);
      change.write(`trackPreviews/${sessionId}`, {
        userId,
        ...buildTrackPreview(analysis, analysis),
      });
    }
    return { outcome: current ? 'attached' : 'created', sessionId };
  });
}
