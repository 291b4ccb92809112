import { useMemo } from 'react';
import type { Discipline } from '~/domain/discipline';
import { EMPTY_SUMMARY } from '~/domain/logbook/summary';
import { createAdvisor, type Advisor } from '~/domain/rigCall/advisor';
import { EMPTY_GUIDE } from '~/domain/rigGuide/guide';
import { useProfile } from '~/features/account';
import { useQuiver, useSummary } from '~/features/gear';
import { useGuide } from '../api/useGuide';

/** Answers from whatever the phone holds, and sharpens as the rest arrives. */
export function useAdvisor(spotId: string | null, discipline: Discipline, foil?: boolean): Advisor {
  const { weightKg } = useProfile();
  const quiver = useQuiver().data;
  const summary = useSummary().data ?? EMPTY_SUMMARY;
  const guide = useGuide(spotId).data ?? EMPTY_GUIDE;
  return useMemo(
    () =>
      createAdvisor({ discipline, weightKg, foil, quiver: quiver ?? [], summary, spotId, guide }),
    [discipline, weightKg, foil, quiver, summary, spotId, guide],
  );
}
