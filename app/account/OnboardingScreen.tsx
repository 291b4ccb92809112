import type { ReactNode } from 'react';
import { Button } from '~/components/ui';
import {
  createProfile,
  leavePhone,
  ProfileForm,
  useStoredProfile,
  type ProfileValues,
} from '~/features/account';
import { SpotField } from '~/features/spot';
import { useAction } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import { useServices } from '~/services';

export function OnboardingScreen(): ReactNode {
  const rider = useRider();
  const services = useServices();
  const storedProfile = useStoredProfile();
  const leave = useAction(() => leavePhone(rider, services));

  async function submitProfile(values: ProfileValues): Promise<void> {
    // If the account was deleted on another phone, this rejects and signs the user out.
    await services.backend.auth.currentUser?.reload();
    await createProfile(rider, values);
    // `reload` restarted the listener concurrently with the write. A new one is ordered after it.
    storedProfile.retry();
  }

  return (
    <ProfileForm
      homeSpotField={<SpotField name='homeSpotId' label='Home spot' optional />}
      onSubmit={submitProfile}
    >
      <Button label='Use another account' variant='quiet' size='small' onPress={leave.run} />
    </ProfileForm>
  );
}
