import memoize from 'lodash/memoize';
import { useMemo } from 'react';
import type { Range } from '~/domain/number';
import type { Span } from '~/domain/session';
import { getLocalTime, HOUR, MINUTE } from '~/domain/time';
import { getUpcomingHours } from '~/domain/wind/forecast';
import type { WindSample } from '~/domain/wind/sample';
import { findMatchingHours, type AlertEntry } from '~/domain/windAlert/alert';
import { useSpots } from '~/features/spot';
import { useForecast } from '~/features/wind';
import { useNow } from '~/hooks/useNow';

export interface MatchingPeriod extends Span {
  windKn: Range;
}

function mergeConsecutiveHours(hours: readonly WindSample[]): MatchingPeriod[] {
  const periods: MatchingPeriod[] = [];
  for (const { at, windKn } of hours) {
    const period = periods.at(-1);
    if (period?.end === at) {
      period.end = at + HOUR;
      period.windKn = {
        min: Math.min(period.windKn.min, windKn),
        max: Math.max(period.windKn.max, windKn),
      };
    } else {
      periods.push({ start: at, end: at + HOUR, windKn: { min: windKn, max: windKn } });
    }
  }
  return periods;
}

/** Returns the upcoming forecast periods that match `alert`, or undefined without a forecast. */
export function useMatchingPeriods(alert: AlertEntry): MatchingPeriod[] | undefined {
  const spot = useSpots().find(alert.spotId);
  const hours = getUpcomingHours(useForecast(spot?.id).hours, useNow(MINUTE));
  const timeZone = spot?.timeZone ?? 'UTC';
  const toLocalTime = useMemo(
    () => memoize((instant: number) => getLocalTime(instant, timeZone)),
    [timeZone],
  );
  return hours.length
    ? mergeConsecutiveHours(findMatchingHours(alert, hours, toLocalTime))
    : undefined;
}
