import union from 'lodash/union';
import type { LocalTime } from '../time';
import type { MeasuredWind, WindSample } from '../wind/sample';
import { isStale } from '../wind/station';
import { findMatchingHours, matchesTime, matchesWind, type WindAlert } from './alert';

// Local hours in which a forecast match may be announced.
const FIRST_ANNOUNCE_HOUR = 7;
const END_ANNOUNCE_HOUR = 21;
/** A match on a later date waits until this hour, so that it does not consume today's push. */
const LATER_DATE_ANNOUNCE_HOUR = 18;

export interface SpotConditions {
  /** The latest reading of the station that `selectStation` returns. */
  reading: WindSample | null;
  upcomingHours: readonly WindSample[];
  toLocalTime(instant: number): LocalTime;
}

export interface AlertMatch {
  wind: MeasuredWind;
  /** The fields to store on the alert when the push is sent. */
  firedState: Pick<WindAlert, 'lastFiredAt' | 'announcedDates'>;
}

function findForecastMatch(
  alert: WindAlert,
  { upcomingHours, toLocalTime }: SpotConditions,
  today: LocalTime,
): MeasuredWind | null {
  if (today.hour < FIRST_ANNOUNCE_HOUR || today.hour >= END_ANNOUNCE_HOUR) return null;
  const hour = findMatchingHours(alert, upcomingHours, toLocalTime).find(({ at }) => {
    const { date } = toLocalTime(at);
    return date >= today.date && !alert.announcedDates.includes(date);
  });
  if (!hour) return null;
  const isDue = toLocalTime(hour.at).date === today.date || today.hour >= LATER_DATE_ANNOUNCE_HOUR;
  return isDue ? { ...hour, source: 'model' } : null;
}

/** Returns the wind to announce at `now`, or null. An alert matches at most once per local date. */
export function evaluateAlert(
  alert: WindAlert,
  conditions: SpotConditions,
  now: number,
): AlertMatch | null {
  const { reading, toLocalTime } = conditions;
  const today = toLocalTime(now);
  const hasFiredToday =
    alert.lastFiredAt !== null && toLocalTime(alert.lastFiredAt).date >= today.date;
  if (!alert.enabled || hasFiredToday) return null;

  const readingMatches =
    reading && !isStale(reading, now) && matchesWind(alert, reading) && matchesTime(alert, today);
  const wind: MeasuredWind | null = readingMatches
    ? { ...reading, source: 'station' }
    : findForecastMatch(alert, conditions, today);
  if (!wind) return null;

  const remainingDates = alert.announcedDates.filter(date => date >= today.date);
  return {
    wind,
    firedState: {
      lastFiredAt: now,
      announcedDates: union(remainingDates, [toLocalTime(wind.at).date]),
    },
  };
}
