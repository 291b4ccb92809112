import { trackPreviewSchema, type TrackPreview } from '~/domain/track/preview';
import { useLive, type Live } from '~/hooks/useLive';
import { docSource } from '~/lib/live/source';

export function useTrackPreview(sessionId: string): Live<TrackPreview | null> {
  return useLive(docSource(`trackPreviews/${sessionId}`, trackPreviewSchema));
}
