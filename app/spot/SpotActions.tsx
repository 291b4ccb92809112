import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '~/components/ui';
import { LiveControls, StillOut, useMyPresence } from '~/features/presence';
import { BellIcon, CalendarPlusIcon, RadioIcon } from '~/lib/icons';
import { useRoutes } from '../navigation/routes';

const BUTTON_CLASSES = 'grow gap-1.5 px-2';

export function PlanningButtons({ spotId }: { spotId: string }): ReactNode {
  const { navigate } = useRoutes();
  return (
    <View className='max-w-full grow flex-row flex-wrap gap-2'>
      <Button
        label='Set alert'
        icon={BellIcon}
        variant='outline'
        className={BUTTON_CLASSES}
        onPress={() => navigate('AlertEditor', { spotId })}
      />
      <Button
        label='Add plan'
        icon={CalendarPlusIcon}
        variant='outline'
        className={BUTTON_CLASSES}
        onPress={() => navigate('PlanEditor', { spotId })}
      />
    </View>
  );
}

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
          className={`${BUTTON_CLASSES} basis-28`}
          onPress={() => navigate('GoLive', { spotId })}
        />
        <PlanningButtons spotId={spotId} />
      </View>
    </>
  );
}
