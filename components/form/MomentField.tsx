import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useNow } from '~/hooks/useNow';
import { formatClock, formatDay } from '~/lib/format';
import { CalendarIcon, ClockIcon } from '~/lib/icons';
import { useServices, type MomentPickerProps } from '~/services';
import { Icon, Text } from '../ui';
import { Field } from './Field';
import { useField } from './useField';

interface MomentFieldProps extends Pick<MomentPickerProps, 'mode' | 'label' | 'timeZone'> {
  name: string;
  hint?: string;
  className?: string;
}

/** The date or the time of an instant, on the spot's clock, through the platform's picker. */
export function MomentField({ name, hint, className, ...picker }: MomentFieldProps): ReactNode {
  const { MomentPicker } = useServices();
  const { value, error, onChange } = useField<number>(name);
  const now = useNow();
  const { mode, label, timeZone } = picker;
  const text = mode === 'date' ? formatDay(value, timeZone, now) : formatClock(value, timeZone);
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <MomentPicker
        {...picker}
        value={value}
        onChange={onChange}
        renderButton={open => (
          <Pressable
            role='button'
            aria-label={`${label}: ${text}`}
            onPress={open}
            className='min-h-[52px] flex-row items-center gap-2.5 rounded-xl border border-border bg-card px-3.5 active:opacity-70'
          >
            <Icon as={mode === 'date' ? CalendarIcon : ClockIcon} color='subtle' size={18} />
            <Text className='shrink font-medium'>{text}</Text>
          </Pressable>
        )}
      />
    </Field>
  );
}
