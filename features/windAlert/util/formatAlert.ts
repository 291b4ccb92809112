import { SECTORS } from '~/domain/compass';
import { WEEKDAY_NAMES } from '~/domain/time';
import type { AlertEntry } from '~/domain/windAlert/alert';
import { dotted } from '~/lib/format';

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

function formatSelection(
  names: readonly string[],
  indexes: readonly number[],
  allLabel: string,
): string {
  const selected = names.filter((_, index) => indexes.includes(index));
  return selected.length === names.length ? allLabel : selected.join(', ');
}

/** Example: "E, SE · Sat, Sun · 10:00–19:00". */
export function formatAlertWindow({ dirs, days, fromHour, toHour }: AlertEntry): string {
  const isAllDay = fromHour === toHour % 24;
  return dotted(
    formatSelection(SECTORS, dirs, 'Any direction'),
    formatSelection(WEEKDAY_NAMES, days, 'every day'),
    !isAllDay && `${formatHour(fromHour)}–${formatHour(toHour)}`,
  );
}
