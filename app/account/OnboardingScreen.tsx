import type { ReactNode } from 'react';
import { Button } from '~/components/ui';
import { createProfile, leavePhone, ProfileForm } from '~/features/account';
import { SpotField } from '~/features/spot';
import { useAction } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import { useServices } from '~/services';

export function OnboardingScreen(): ReactNode {
  const rider = useRider();
  const services = useServices();
  const leave = useAction(() => leavePhone(rider, services));
  return (
    <ProfileForm
      homeSpotField={<SpotField name='homeSpotId' label='Home spot' optional />}
      onSubmit={values => createProfile(rider, values)}
    >
      <Button label='Use another account' variant='quiet' size='small' onPress={leave.run} />
    </ProfileForm>
  );
}
