import type { ReactNode } from 'react';
import { editProfile, ProfileForm, useProfile } from '~/features/account';
import { SpotField } from '~/features/spot';
import { useRider } from '~/hooks/useRider';
import type { RouteProps } from '../navigation/routes';

export function ProfileScreen({ navigation }: RouteProps<'Profile'>): ReactNode {
  const { outbox } = useRider();
  return (
    <ProfileForm
      profile={useProfile()}
      homeSpotField={<SpotField name='homeSpotId' label='Home spot' optional />}
      onSubmit={async fields => {
        const follow = fields.homeSpotId
          ? ({ list: 'followedSpotIds', id: fields.homeSpotId, on: true } as const)
          : undefined;
        await outbox.add(editProfile, {
          what: `Save profile · ${fields.displayName}`,
          fields,
          toggle: follow,
        });
        navigation.goBack();
      }}
    />
  );
}
