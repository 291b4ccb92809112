import { EMPTY_GUIDE, guideSchema, type Guide } from '~/domain/rigGuide/guide';
import { useLive, type Live } from '~/hooks/useLive';
import { docSource, type Source } from '~/lib/live/source';

export function guideSource(spotId: string): Source<Guide | null> {
  return docSource(`rigGuides/${spotId}`, guideSchema, 'recent');
}

export function useGuide(spotId: string | null): Live<Guide> {
  const stored = useLive(spotId ? guideSource(spotId) : null);
  return { ...stored, data: stored.data === null || !spotId ? EMPTY_GUIDE : stored.data };
}
