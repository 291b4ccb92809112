import type { SpeedUnit } from '~/domain/units';
import { formatWind, type MeasuredWind } from '~/domain/wind/sample';
import { formatClock } from '~/lib/format';

/** Example: title "22 kn from E, gusts 27", detail "Station reading at 15:00". */
export function describeMeasuredWind(
  wind: MeasuredWind,
  unit: SpeedUnit,
  timeZone: string,
): { title: string; detail: string } {
  const source = wind.source === 'station' ? 'Station reading at' : 'Open-Meteo model for';
  return { title: formatWind(wind, unit), detail: `${source} ${formatClock(wind.at, timeZone)}` };
}
