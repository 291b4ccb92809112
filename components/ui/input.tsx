import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '~/hooks/usePalette';
import { classes } from '~/lib/classes';
import { Icon } from './icon';
import { Text } from './text';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  icon?: LucideIcon;
  unit?: string;
  invalid?: boolean;
  trailing?: ReactNode;
}

export function Input({
  label,
  icon,
  unit,
  invalid,
  trailing,
  className,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={classes(
        'min-h-[52px] flex-row items-center gap-2.5 rounded-xl border border-border bg-card px-3.5',
        focused && 'border-primary',
        invalid && 'border-error',
        className,
      )}
    >
      {icon && <Icon as={icon} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.subtle}
        cursorColor={palette.primary}
        maxFontSizeMultiplier={2}
        className='max-h-36 min-w-0 flex-1 self-stretch py-3 font-normal text-[16px] text-foreground web:outline-none'
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {!!unit && <Text className='text-subtle'>{unit}</Text>}
      {trailing}
    </View>
  );
}
