import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { classes } from '~/lib/classes';
import type { Option } from './choice';
import { Text } from './text';

interface TabsProps<T> {
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

export function Tabs<T extends string>({ options, value, onChange }: TabsProps<T>): ReactNode {
  const strip = useRef<ScrollView>(null);
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({});
  const { width: windowWidth } = useWindowDimensions();
  const scrollX = Math.max(0, (tabCenters[value] ?? 0) - windowWidth / 2);
  useEffect(() => strip.current?.scrollTo({ x: scrollX }), [scrollX]);

  return (
    <View className='border-b border-border'>
      <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={false}>
        <View role='tablist' className='flex-row px-1.5'>
          {options.map(option => {
            const selected = option.value === value;
            return (
              <Pressable
                key={option.value}
                role='tab'
                aria-selected={selected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabCenters(centers => ({
                    ...centers,
                    [option.value]: layout.x + layout.width / 2,
                  }))
                }
                className='px-2.5 active:opacity-60'
              >
                <View
                  className={classes(
                    'min-h-12 justify-center border-b-2',
                    selected ? 'border-primary' : 'border-transparent',
                  )}
                >
                  <Text className={selected ? 'font-semibold' : 'text-subtle'}>{option.label}</Text>
                </View>
              </Pressable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
