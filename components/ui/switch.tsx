import { Root } from '@rn-primitives/switch';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '~/lib/classes';

interface SwitchProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Switch({ label, checked, onChange }: SwitchProps): ReactNode {
  return (
    <Root
      aria-label={label}
      checked={checked}
      onCheckedChange={onChange}
      className='h-12 w-[68px] items-center justify-center active:opacity-70'
    >
      <View
        className={classes(
          'h-7 w-12 justify-center rounded-full border-2 px-0.5',
          checked ? 'items-end border-primary bg-primary' : 'border-subtle bg-muted',
        )}
      >
        <View
          className={classes(
            'rounded-full',
            checked ? 'h-5 w-5 bg-on-primary' : 'ml-0.5 h-4 w-4 bg-subtle',
          )}
        />
      </View>
    </Root>
  );
}
