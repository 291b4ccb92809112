import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '~/components/ui';
import { LiveControls, StillOut, useMyPresence } from '~/features/presence';
import { useIsCompact } from '~/hooks/useIsCompact';
import { BellIcon, CalendarPlusIcon, RadioIcon } from '~/lib/icons';
import { useRoutes } from '../navigation/routes';

const BUTTON_CLASSES = 'grow gap-1.5 px-2';

export function PlanningButtons({
  spotId,
  hidesLabels,
}: {
  spotId: string;
  hidesLabels?: boolean;
}): ReactNode {
  const { navigate } = useRoutes();
  const buttons = [
    { label: 'Set alert', icon: BellIcon, onPress: () => navigate('AlertEditor', { spotId }) },
    {
      label: 'Add plan',
      icon: CalendarPlusIcon,
      onPress: () => navigate('PlanEditor', { spotId }),
    },
  ];
  if (hidesLabels)
    return buttons.map(button => (
      <IconButton
        key={button.label}
        {...button}
        className='h-[52px] w-[52px] rounded-xl border border-border'
      />
    ));
  return (
    <View className='max-w-full grow flex-row flex-wrap gap-2'>
      {buttons.map(button => (
        <Button key={button.label} {...button} variant='outline' className={BUTTON_CLASSES} />
      ))}
    </View>
  );
}

export function SpotActions({ spotId }: { spotId: string }): ReactNode {
  const { navigate } = useRoutes();
  const presence = useMyPresence();
  const isCompact = useIsCompact();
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
        <PlanningButtons spotId={spotId} hidesLabels={isCompact} />
      </View>
    </>
  );
}
