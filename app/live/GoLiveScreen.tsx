import type { ReactNode } from 'react';
import { MissingScreen } from '~/components/MissingScreen';
import { newPresence } from '~/domain/presence';
import { Refusal } from '~/domain/refusal';
import { useProfile } from '~/features/account';
import { usePermission } from '~/features/permission';
import { goLive, GoLiveForm, startCheckIn, useMyPresence } from '~/features/presence';
import { useNewId } from '~/hooks/useNewId';
import { useRider } from '~/hooks/useRider';
import { yieldToEventLoop } from '~/lib/yieldToEventLoop';
import { useServices } from '~/services';
import type { RouteProps } from '../navigation/routes';
import { RigAdvice } from './RigAdvice';
import { useLastRig } from './useLastRig';

export function GoLiveScreen({ navigation, route }: RouteProps<'GoLive'>): ReactNode {
  const rider = useRider();
  const { network, crashLog } = useServices();
  const profile = useProfile();
  const notifications = usePermission('push');
  const open = useMyPresence();
  const lastRig = useLastRig();
  const id = useNewId();
  if (!lastRig.data) return <MissingScreen title='Go live' of={lastRig} />;

  return (
    <GoLiveForm
      spotId={route.params?.spotId ?? null}
      choice={lastRig.data}
      renderAdvice={(spotId, discipline) => <RigAdvice spotId={spotId} discipline={discipline} />}
      onSubmit={async ({ returnBy, ...launch }) => {
        if (open && open.id !== id)
          throw new Refusal(`You are already live. Tap "I'm back" first.`);
        const presence = newPresence({ ...launch, id }, profile, rider.clock.now());
        await (returnBy
          ? startCheckIn({ ...rider, network }, presence, returnBy)
          : rider.outbox.add(goLive, presence));
        if (returnBy) notifications.request().catch(crashLog.record);
        // Lets the request leave before the next screen renders.
        await yieldToEventLoop();
        navigation.popTo('Spot', { spotId: launch.spotId, tab: 'riders' });
      }}
    />
  );
}
