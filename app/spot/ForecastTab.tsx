import type { ReactNode } from 'react';
import { Body } from '~/components/Screen';
import type { Discipline } from '~/domain/discipline';
import { callRig } from '~/domain/rigCall/call';
import type { Spot } from '~/domain/spot/spot';
import { formatShortCall, PackListCard, useAdvisor } from '~/features/rigGuide';
import { ForecastDays } from '~/features/wind';

export function ForecastTab({
  spot,
  discipline,
}: {
  spot: Spot;
  discipline: Discipline;
}): ReactNode {
  const advisor = useAdvisor(spot.id, discipline);
  return (
    <Body>
      <ForecastDays
        spot={spot}
        getSizeLabel={hour => formatShortCall(callRig(advisor, hour))}
        renderDaySummary={hours => <PackListCard advisor={advisor} hours={hours} />}
      />
    </Body>
  );
}
