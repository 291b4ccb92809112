import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { classes } from '~/lib/classes';
import { Text } from './text';

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Keeps its full height, so that it does not jump as a search narrows. */
  tall?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A panel over the screen, open while it is mounted. Android's back button closes it. */
export function Sheet({ title, subtitle, tall, onClose, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType='fade'
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior='padding' style={{ flex: 1 }}>
        <View className='flex-1 justify-end bg-scrim'>
          <Pressable
            role='button'
            aria-label='Close'
            onPress={onClose}
            className={classes('web:outline-none', !tall && 'grow')}
            style={{ minHeight: insets.top + 48 }}
          />
          <View className={classes('shrink rounded-t-3xl bg-card', tall && 'flex-1')}>
            <View className='my-3 h-1 w-10 self-center rounded-full bg-border' />
            <ScrollView keyboardShouldPersistTaps='handled'>
              <View className='gap-3 px-4' style={{ paddingBottom: insets.bottom + 16 }}>
                <View className='gap-1'>
                  <Text role='heading' variant={title.length > 22 ? 'title' : 'display'}>
                    {title}
                  </Text>
                  {!!subtitle && <Text className='text-subtle'>{subtitle}</Text>}
                </View>
                {children}
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
