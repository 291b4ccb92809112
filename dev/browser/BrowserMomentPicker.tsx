import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import type { ReactNode } from 'react';
import type { MomentPickerProps } from '~/services';
import './browser.css';

export function BrowserMomentPicker({
  mode,
  label,
  value,
  timeZone,
  onChange,
}: MomentPickerProps): ReactNode {
  const parts = {
    date: formatInTimeZone(value, timeZone, 'yyyy-MM-dd'),
    time: formatInTimeZone(value, timeZone, 'HH:mm'),
  };
  return (
    <input
      className='moment-picker'
      type={mode}
      aria-label={label}
      value={parts[mode]}
      onChange={({ target }) => {
        const next = { ...parts, [mode]: target.value };
        const picked = fromZonedTime(`${next.date}T${next.time}`, timeZone).getTime();
        if (target.value && picked > 0) onChange(picked);
      }}
    />
  );
}
