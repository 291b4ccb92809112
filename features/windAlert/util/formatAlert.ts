import { SECTORS } from '~/domain/compass';
import { WEEKDAY_NAMES } from '~/domain/time';
import { speedRange, UNIT_SYMBOLS, type SpeedUnit } from '~/domain/units';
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

/** Example: "15–25 kn · E, SE". */
export function formatAlertWind({ minKn, maxKn, dirs }: AlertEntry, unit: SpeedUnit): string {
  return dotted(
    `${speedRange({ min: minKn, max: maxKn }, unit)} ${UNIT_SYMBOLS[unit]}`,
    formatSelection(SECTORS, dirs, 'any direction'),
  );
}

/** Example: "Sat, Sun · 10:00–19:00". */
export function formatAlertTimes({ days, fromHour, toHour }: AlertEntry): string {
  const isAllDay = fromHour === toHour % 24;
  return dotted(
    formatSelection(WEEKDAY_NAMES, days, 'Every day'),
    !isAllDay && `${formatHour(fromHour)}–${formatHour(toHour)}`,
  );
}
