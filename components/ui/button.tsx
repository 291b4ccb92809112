import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { usePalette } from '~/hooks/usePalette';
import { classes } from '~/lib/classes';
import type { ColorToken } from '~/lib/theme/palette';
import { Icon } from './icon';
import { Text } from './text';

const look = cva('flex-row items-center justify-center gap-2 rounded-xl py-2 active:opacity-70', {
  variants: {
    variant: {
      primary: 'bg-primary',
      outline: 'border border-border bg-card',
      danger: 'bg-danger',
      link: '',
      quiet: '',
      warning: '',
    },
    size: { main: 'min-h-[52px] px-4', small: 'min-h-12 px-3' },
  },
});

const INK = {
  primary: 'on-primary',
  outline: 'foreground',
  danger: 'on-danger',
  link: 'primary',
  quiet: 'subtle',
  warning: 'error',
} satisfies Record<string, ColorToken>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  variant?: keyof typeof INK;
  size?: 'main' | 'small';
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'main',
  busy,
  disabled,
  className,
}: ButtonProps): ReactNode {
  const color = usePalette()[INK[variant]];
  return (
    <Pressable
      role='button'
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={classes(look({ variant, size }), disabled && 'opacity-50', className)}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon as={icon} color={INK[variant]} size={18} />
      )}
      <Text variant='strong' className='shrink text-center' style={{ color }}>
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'disabled' | 'className'
> {
  icon: LucideIcon;
  color?: ColorToken;
  filled?: boolean;
}

export function IconButton({
  label,
  onPress,
  icon,
  color,
  filled,
  disabled,
  className,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role='button'
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={classes(
        'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
        disabled && 'opacity-40',
        className,
      )}
    >
      <Icon as={icon} color={color} filled={filled} size={21} />
    </Pressable>
  );
}
