import { sectorName } from '~/domain/compass';
import type { MeasuredWind } from '~/domain/session';
import { formatSpeed, speedFigure, type SpeedUnit } from '~/domain/units';
import { formatClock } from '~/lib/format';

/** A measured wind and where it came from: "22 kn from E, gusts 27", "Station reading at 15:00". */
export function windWords(
  { windKn, gustKn, dirDeg, source, at }: MeasuredWind,
  unit: SpeedUnit,
  timeZone: string,
): { title: string; detail: string } {
  const from = dirDeg === null ? '' : ` from ${sectorName(dirDeg)}`;
  const gusts = gustKn === null ? '' : `, gusts ${speedFigure(gustKn, unit)}`;
  return {
    title: formatSpeed(windKn, unit) + from + gusts,
    detail: `${source === 'station' ? 'Station reading at' : 'Open-Meteo model for'} ${formatClock(at, timeZone)}`,
  };
}
