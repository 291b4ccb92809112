import type { InputOf } from '~/domain/callable';
import { Refusal } from '~/domain/refusal';
import { sessionSchema } from '~/domain/session';
import { analyzeTrack } from '~/domain/track/analyze';
import { trimSessionContract } from '~/domain/track/contracts';
import { buildTrackPreview } from '~/domain/track/preview';
import { trimSamples } from '~/domain/track/recording';
import { commit } from '../lib/commit';
import type { Server } from '../server';
import { requireTrackedSession } from './requireTrackedSession';
import { buildTrackFields } from './trackFields';
import { readTrack } from './trackStore';

/** Recomputes the session from the samples within the span. The stored track is not modified. */
export function trimSession(
  { db }: Server,
  { sessionId, ...span }: InputOf<typeof trimSessionContract>,
  userId: string,
): Promise<void> {
  return commit(db, async change => {
    const { track } = requireTrackedSession(
      await change.read(`sessions/${sessionId}`, sessionSchema),
      userId,
    );
    const samples = await readTrack(db, sessionId);
    const untrimmed = analyzeTrack(samples);
    const trimmed = analyzeTrack(trimSamples(samples, span, track));
    if (!trimmed || !untrimmed) throw new Refusal('There is no track between those times.');
    change.write(`sessions/${sessionId}`, buildTrackFields(trimmed, untrimmed, track.deviceName));
    change.write(`trackPreviews/${sessionId}`, {
      userId,
      ...buildTrackPreview(trimmed, untrimmed),
    });
  });
}
