import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useAction } from '~/hooks/useAction';
import { useServices } from '~/services';
import { Text } from './ui';

export function CreditLink({ label, url }: { label: string; url: string }): ReactNode {
  const openLink = useAction(useServices().device.openLink);
  return (
    <Pressable
      role='link'
      onPress={() => openLink.run(url)}
      className='-my-3 min-h-12 justify-center active:opacity-60'
    >
      <Text variant='caption' className='underline'>
        {label}
      </Text>
    </Pressable>
  );
}
