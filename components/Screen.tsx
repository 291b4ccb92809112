import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardOpen } from '~/hooks/useKeyboardOpen';
import { classes } from '~/lib/classes';
import { ChevronLeftIcon } from '~/lib/icons';
import { IconButton, Text } from './ui';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab's own screen has a large title and no way back. */
  top?: boolean;
  actions?: ReactNode;
  /** Stays under the thumb, and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

function BackButton(): ReactNode {
  const navigation = useNavigation();
  return <IconButton label='Back' icon={ChevronLeftIcon} onPress={navigation.goBack} />;
}

export function Screen({
  title,
  subtitle,
  top,
  actions,
  footer,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottom = useKeyboardOpen() ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior='padding' style={{ flex: 1 }}>
      <View
        className='flex-1 bg-background'
        style={{ paddingTop: insets.top, paddingBottom: top || footer ? 0 : bottom }}
      >
        <View
          className={classes(
            'flex-row items-center',
            top ? 'min-h-[68px] flex-wrap content-center gap-x-3 px-4 pt-3' : 'min-h-16 px-1 pt-2',
          )}
        >
          {!top && <BackButton />}
          <View className={top ? 'max-w-full grow' : 'flex-1 pr-2'}>
            <Text role='heading' variant={top ? 'display' : 'title'} numberOfLines={3}>
              {title}
            </Text>
            {!!subtitle && (
              <Text
                variant={top ? 'body' : 'caption'}
                maxFontSizeMultiplier={1.4}
                className='text-subtle'
              >
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
        <View className='flex-1'>{children}</View>
        {!!footer && (
          <View
            className='gap-2 border-t border-border bg-card px-4 pt-3'
            style={{ paddingBottom: Math.max(bottom, 12) }}
          >
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling content. */
export function Body({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      tabIndex={0}
      contentContainerClassName='grow gap-3 px-4 pb-6 pt-3'
    >
      {children}
    </ScrollView>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <View role='group' aria-label={title} className={action ? 'gap-1' : 'gap-2.5 pt-1'}>
      <View className='flex-row flex-wrap items-center justify-between gap-x-3'>
        <Text role='heading' aria-level={2} variant='heading'>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
