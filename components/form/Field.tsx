import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '~/lib/classes';
import { Text } from '../ui';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
  children: ReactNode;
}

/** The label, hint and error around any control. */
export function Field({ label, hint, error, className, children }: FieldProps): ReactNode {
  return (
    <View className={classes('gap-1.5 pb-1', className)}>
      <Text variant='label'>{label}</Text>
      {children}
      {!!error && (
        <Text role='alert' aria-live='polite' variant='caption' className='font-medium text-error'>
          {error}
        </Text>
      )}
      {!error && !!hint && <Text variant='caption'>{hint}</Text>}
    </View>
  );
}
