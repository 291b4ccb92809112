import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Icon, Text, type ButtonProps } from './ui';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  text: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, text, action }: EmptyStateProps): ReactNode {
  return (
    <View className='grow items-center justify-center gap-2 px-4 py-8'>
      <View className='mb-2 h-16 w-16 items-center justify-center rounded-full border border-border bg-tint'>
        <Icon as={icon} color='primary' size={28} />
      </View>
      <Text variant='heading' className='text-center'>
        {title}
      </Text>
      <Text className='max-w-80 text-center text-subtle'>{text}</Text>
      {action && <Button className='mt-3 px-6' {...action} />}
    </View>
  );
}
