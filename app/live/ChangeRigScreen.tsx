import type { ReactNode } from 'react';
import { MissingScreen } from '~/components/MissingScreen';
import { changeRig } from '~/domain/rigChange';
import { ChangeRigForm, switchRig, useLatestPresence, useMyPresence } from '~/features/presence';
import { useRider } from '~/hooks/useRider';
import type { RouteProps } from '../navigation/routes';
import { RigAdvice } from './RigAdvice';

export function ChangeRigScreen({ navigation }: RouteProps<'ChangeRig'>): ReactNode {
  const { outbox, clock } = useRider();
  const latest = useLatestPresence();
  const presence = useMyPresence();
  if (!presence)
    return <MissingScreen title='Change rig' of={latest} text='You are not live now.' />;
  return (
    <ChangeRigForm
      presence={presence}
      advice={<RigAdvice spotId={presence.spotId} discipline={presence.discipline} />}
      onSubmit={async (rig, windKn) => {
        await outbox.add(switchRig, changeRig(presence, rig, windKn, clock.now()));
        navigation.goBack();
      }}
    />
  );
}
