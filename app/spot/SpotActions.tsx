import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/ui';
import { LiveControls, StillOut, useMyPresence } from '~/features/presence';
import { RadioIcon } from '~/lib/icons';
import { useRoutes } from '../navigation/routes';

const SHARED = 'grow gap-1.5 px-2';

export function SpotActions({ spotId }: { spotId: string }): ReactNode {
  const { navigate } = useRoutes();
  const presence = useMyPresence();
  if (presence)
    return (
      <LiveControls
        presence={presence}
        elsewhere={presence.spotId !== spotId}
        onChangeRig={() => navigate('ChangeRig')}
      />
    );
  return (
    <>
      <StillOut />
      <View className='flex-row flex-wrap gap-2'>
        <Button
          label='Go live'
          icon={RadioIcon}
          className={`${SHARED} basis-28`}
          onPress={() => navigate('GoLive', { spotId })}
        />
      </View>
    </>
  );
}
