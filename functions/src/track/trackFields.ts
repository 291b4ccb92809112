import type { Session, Span } from '~/domain/session';
import type { TrackAnalysis } from '~/domain/track/analyze';

const MAX_DEVICE_NAME_LENGTH = 40;

/** Returns the session fields that a track determines. */
export function buildTrackFields(
  trimmed: TrackAnalysis,
  untrimmed: Span,
  deviceName: string | null,
): Partial<Session> {
  const { start, end, stats, records, glitchCount } = trimmed;
  return {
    start,
    end,
    ...stats,
    track: {
      ...records,
      glitchCount,
      deviceName: deviceName?.slice(0, MAX_DEVICE_NAME_LENGTH) || null,
      recordedStart: untrimmed.start,
      recordedEnd: untrimmed.end,
    },
  };
}
