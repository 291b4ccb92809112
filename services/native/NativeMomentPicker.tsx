import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { MomentPickerProps } from '../types';

export function NativeMomentPicker({
  mode,
  label,
  value,
  timeZone,
  onChange,
  renderButton,
}: MomentPickerProps): ReactNode {
  const picker = {
    mode,
    value: new Date(value),
    timeZoneName: timeZone,
    onValueChange: (_: unknown, date: Date) => onChange(date.getTime()),
  };
  if (Platform.OS === 'android')
    return renderButton(() => DateTimePickerAndroid.open({ ...picker, is24Hour: true }));
  return (
    <DateTimePicker
      {...picker}
      display='compact'
      accessibilityLabel={label}
      style={{ alignSelf: 'flex-start', minHeight: 48 }}
    />
  );
}
