import { Refusal } from '~/domain/refusal';
import type { Session } from '~/domain/session';
import type { TrackInfo } from '~/domain/track/stats';

export function requireTrackedSession(
  session: Session | null,
  userId: string,
): Session & { track: TrackInfo } {
  if (session?.userId !== userId || !session.track)
    throw new Refusal('You have no such session with a track.');
  return { ...session, track: session.track };
}
