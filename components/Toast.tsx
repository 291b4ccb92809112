import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '~/hooks/useToast';
import { FLOATING, Text } from './ui';

export function Toast(): ReactNode {
  const text = useToast();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (!text) return null;
  return (
    <View
      role='status'
      className='absolute inset-x-4 items-center'
      style={{ bottom: bottom + 140, pointerEvents: 'none' }}
    >
      <View className='rounded-xl bg-foreground px-4 py-3' style={FLOATING}>
        <Text className='font-medium text-background'>{text}</Text>
      </View>
    </View>
  );
}
