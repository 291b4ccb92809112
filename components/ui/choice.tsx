import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { classes } from '~/lib/classes';
import { Text } from './text';

export interface Option<T> {
  value: T;
  label: string;
}

export function optionsOf<T extends string>(
  values: readonly T[],
  names: Record<T, string>,
): Option<T>[] {
  return values.map(value => ({ value, label: names[value] }));
}

interface ChoiceProps<T> {
  label: string;
  options: readonly Option<T>[];
  className?: string;
}

interface SegmentedProps<T> extends ChoiceProps<T> {
  value: T;
  onChange(value: T): void;
}

/** One of a few short options. The touch target is taller than the track that is drawn. */
export function Segmented<T>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedProps<T>): ReactNode {
  return (
    <View
      role='radiogroup'
      aria-label={label}
      className={classes('flex-row flex-wrap px-[3px]', className)}
    >
      <View className='absolute inset-x-0 inset-y-1 rounded-lg bg-border' />
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Pressable
            key={option.label}
            role='radio'
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            className='min-h-12 min-w-12 grow py-[7px] active:opacity-70'
          >
            <View
              className={classes(
                'grow items-center justify-center rounded-[8px] px-2',
                checked && 'bg-raised',
              )}
            >
              <Text variant='label' className={classes(checked && 'text-foreground')}>
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

interface ChipsProps<T> extends ChoiceProps<T> {
  picked: readonly T[];
  multiple?: boolean;
  /** Gives the chips equal widths that fill the row. For short labels. */
  fillsRow?: boolean;
  onPress(value: T): void;
}

export function Chips<T>({
  label,
  options,
  picked,
  multiple,
  fillsRow,
  onPress,
  className,
}: ChipsProps<T>): ReactNode {
  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      className={classes('flex-row flex-wrap gap-2', className)}
    >
      {options.map(({ value, label: name }) => {
        const checked = picked.includes(value);
        return (
          <Pressable
            key={String(value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={checked}
            onPress={() => onPress(value)}
            className={classes(
              'min-h-12 min-w-12 max-w-full items-center justify-center rounded-xl border px-3.5 py-2 active:opacity-70',
              fillsRow && 'min-w-11 grow px-1',
              checked ? 'border-primary bg-tint' : 'border-border bg-card',
            )}
          >
            <Text className={checked ? 'font-semibold text-primary' : 'font-medium'}>{name}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}
