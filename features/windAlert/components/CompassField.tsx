import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import { Field, useField } from '~/components/form';
import { Button, Text } from '~/components/ui';
import { SECTORS } from '~/domain/compass';
import { classes } from '~/lib/classes';

const ROSE_SIZE = 216;
const BUTTON_SIZE = 56;
const RADIUS = (ROSE_SIZE - BUTTON_SIZE) / 2;

function getButtonFrame(sectorIndex: number): ViewStyle {
  const angle = (2 * Math.PI * sectorIndex) / SECTORS.length;
  return {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    left: RADIUS * (1 + Math.sin(angle)),
    top: RADIUS * (1 - Math.cos(angle)),
  };
}

export function CompassField({ name, label }: { name: string; label: string }): ReactNode {
  const { value, error, onChange } = useField<number[]>(name);
  const areAllSelected = value.length === SECTORS.length;
  return (
    <Field label={label} error={error}>
      <View
        role='group'
        aria-label={label}
        className='items-center justify-center self-center'
        style={{ width: ROSE_SIZE, height: ROSE_SIZE }}
      >
        <View className='absolute inset-7 rounded-full border border-border' />
        <Button
          label={areAllSelected ? 'Clear' : 'All'}
          variant='link'
          size='small'
          onPress={() => onChange(areAllSelected ? [] : [...SECTORS.keys()])}
        />
        {SECTORS.map((sector, index) => {
          const isSelected = value.includes(index);
          return (
            <Pressable
              key={sector}
              role='checkbox'
              aria-checked={isSelected}
              onPress={() => onChange(xor(value, [index]))}
              className={classes(
                'absolute items-center justify-center rounded-full border active:opacity-70',
                isSelected ? 'border-primary bg-tint' : 'border-border bg-card',
              )}
              style={getButtonFrame(index)}
            >
              <Text
                maxFontSizeMultiplier={1.4}
                className={isSelected ? 'font-semibold text-primary' : 'font-medium'}
              >
                {sector}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
}
