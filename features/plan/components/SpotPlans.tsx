import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { LiveList } from '~/components/LiveList';
import type { ReportSubject } from '~/domain/moderation';
import { ForecastCredit } from '~/features/wind';
import { CalendarPlusIcon } from '~/lib/icons';
import { useSpotPlans } from '../api/usePlans';
import { PlanRow } from './PlanRow';

interface SpotPlansProps {
  spotId: string;
  onAddPlan(): void;
  onOpenMenu(subject: ReportSubject): void;
}

export function SpotPlans({ spotId, onAddPlan, onOpenMenu }: SpotPlansProps): ReactNode {
  return (
    <LiveList
      of={useSpotPlans(spotId)}
      footer={<ForecastCredit />}
      empty={
        <EmptyState
          icon={CalendarPlusIcon}
          title='No plans yet'
          text='Say when you are going, and others can join.'
          action={{ label: 'Plan a session', variant: 'outline', onPress: onAddPlan }}
        />
      }
      renderRow={plan => <PlanRow key={plan.id} plan={plan} onOpenMenu={onOpenMenu} />}
    />
  );
}
