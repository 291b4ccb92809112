import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { classes } from '~/lib/classes';
import type { Option } from './choice';
import { Text } from './text';

/** How much of the tabs before the chosen one stays in view. */
const LEAD = 150;

interface TabsProps<T> {
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

export function Tabs<T extends string>({ options, value, onChange }: TabsProps<T>): ReactNode {
  const strip = useRef<ScrollView>(null);
  const [lefts, setLefts] = useState<Record<string, number>>({});
  const left = lefts[value] ?? 0;
  useEffect(() => strip.current?.scrollTo({ x: Math.max(0, left - LEAD) }), [left]);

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
                  setLefts(known => ({ ...known, [option.value]: layout.x }))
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
