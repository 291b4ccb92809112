import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button, FLOATING, Icon, Text, type ButtonProps } from '~/components/ui';
import { SEARCH_LABEL } from '~/features/spot';
import { SearchIcon } from '~/lib/icons';

export function SearchBar({
  onPress,
  children,
}: {
  onPress(): void;
  children?: ReactNode;
}): ReactNode {
  return (
    <View
      className='flex-row items-center rounded-xl border border-border bg-card pr-0.5'
      style={FLOATING}
    >
      <Pressable
        role='button'
        onPress={onPress}
        className='min-h-12 flex-1 flex-row items-center gap-3 px-3.5 active:opacity-60'
      >
        <Icon as={SearchIcon} />
        <Text maxFontSizeMultiplier={1.2} className='shrink text-subtle'>
          {SEARCH_LABEL}
        </Text>
      </Pressable>
      {children}
    </View>
  );
}

export function MapButton(props: ButtonProps): ReactNode {
  return (
    <View className='rounded-full' style={FLOATING}>
      <Button variant='outline' size='small' className='rounded-full px-4' {...props} />
    </View>
  );
}
