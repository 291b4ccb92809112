import { formatInTimeZone } from 'date-fns-tz';
import { enUS } from 'date-fns/locale/en-US';
import type { Span } from '~/domain/session';
import { DAY, HOUR, localDate, MINUTE } from '~/domain/time';

export function phoneTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function plural(count: number, noun: string): string {
  return `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the parts that are there with middle dots. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "42 min", "2 h 05", "3 days". */
export function formatDuration(length: number): string {
  const minutes = Math.max(0, Math.floor(length / MINUTE));
  if (length < HOUR) return `${minutes} min`;
  if (length >= 2 * DAY) return plural(Math.floor(length / DAY), 'day');
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${String(minutes % 60).padStart(2, '0')}` : ''}`;
}

export function formatAge(at: number, now: number): string {
  const age = now - at;
  if (age < MINUTE) return 'just now';
  return `${formatDuration(age < 3 * HOUR ? age : age - (age % HOUR))} ago`;
}

export function formatClock(at: number, timeZone: string): string {
  return formatInTimeZone(at, timeZone, 'HH:mm');
}

/** "Today", "Tomorrow", "Sat 2 Jan", with the year when it is another. */
export function formatDay(at: number, timeZone: string, now: number): string {
  const [date, today] = [localDate(at, timeZone), localDate(now, timeZone)];
  const near = ['Yesterday', 'Today', 'Tomorrow'][(Date.parse(date) - Date.parse(today)) / DAY + 1];
  return (
    near ??
    formatInTimeZone(
      at,
      timeZone,
      date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'd MMM yyyy',
    )
  );
}

export function formatMoment(at: number, timeZone: string, now: number): string {
  return `${formatDay(at, timeZone, now)}, ${formatClock(at, timeZone)}`;
}

/** "Madrid time", or nothing when the phone's clock reads the same. */
export function zoneName(timeZone: string, at: number): string {
  const offset = (zone: string): string => formatInTimeZone(at, zone, 'xxx');
  if (offset(timeZone) === offset(phoneTimeZone())) return '';
  return `${timeZone.split('/').at(-1)?.replaceAll('_', ' ')} time`;
}

export function withZone(text: string, timeZone: string, at: number): string {
  return `${text} ${zoneName(timeZone, at)}`.trim();
}

export function formatKm(km: number): string {
  if (km < 1) return `${Math.round(km * 100) * 10} m`;
  return `${km < 3 ? km.toFixed(1) : Math.round(km).toLocaleString('en')} km`;
}

/** Returns the clock times at the start, the middle and the end of the span. */
export function formatAxisTimes({ start, end }: Span, timeZone: string): string[] {
  return [start, (start + end) / 2, end].map(at => formatClock(at, timeZone));
}

/** Example: "1st", "12th", "23rd". */
export function formatOrdinal(rank: number): string {
  return enUS.localize.ordinalNumber(rank);
}
