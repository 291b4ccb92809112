import type { ReactNode } from 'react';
import { Notice } from '~/components/ui';
import type { Discipline } from '~/domain/discipline';
import { callRig } from '~/domain/rigCall/call';
import { formatSpeed } from '~/domain/units';
import { callWords, useAdvisor } from '~/features/rigGuide';
import { useUnit } from '~/hooks/useUnit';
import { WindIcon } from '~/lib/icons';
import { useCurrentWind } from '../spot/useCurrentWind';

/** The rig call in one line, beside the gear to pick from. */
export function RigAdvice({
  spotId,
  discipline,
}: {
  spotId: string;
  discipline: Discipline;
}): ReactNode {
  const unit = useUnit();
  const advisor = useAdvisor(spotId, discipline);
  const wind = useCurrentWind(spotId);
  return (
    wind && (
      <Notice
        tone='tint'
        icon={WindIcon}
        title={`Rig call for ${formatSpeed(wind.windKn, unit)}: ${callWords(callRig(advisor, wind), advisor).title}`}
      />
    )
  );
}
