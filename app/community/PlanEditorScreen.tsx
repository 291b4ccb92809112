import type { ReactNode } from 'react';
import { MissingScreen } from '~/components/MissingScreen';
import { useProfile } from '~/features/account';
import { PlanForm, savePlan, type PlanFormValues } from '~/features/plan';
import { useSpots, useSpotsStatus } from '~/features/spot';
import { useNewId } from '~/hooks/useNewId';
import { useRider } from '~/hooks/useRider';
import type { RouteProps } from '../navigation/routes';

export function PlanEditorScreen({ navigation, route }: RouteProps<'PlanEditor'>): ReactNode {
  const { outbox } = useRider();
  const profile = useProfile();
  const spot = useSpots().find(route.params.spotId);
  const spotsStatus = useSpotsStatus();
  const id = useNewId();
  if (!spot) return <MissingScreen title='Plan a session' of={spotsStatus} />;
  const spotId = spot.id;

  async function submitPlan(values: PlanFormValues): Promise<void> {
    await outbox.add(savePlan, {
      ...values,
      id,
      spotId,
      creatorId: profile.id,
      creatorName: profile.displayName,
    });
    navigation.popTo('Spot', { spotId, tab: 'plans' });
  }

  return <PlanForm spot={spot} onSubmit={submitPlan} />;
}
