import type { Position } from '../geo';
import { HOUR } from '../time';
import { findForecastHour } from './forecast';
import { decodeSamples, findClosestSample, type MeasuredWind, type WindSample } from './sample';
import { selectStation, type Station } from './station';

const READING_TOLERANCE_MS = HOUR;

export interface SpotWeather {
  stations: readonly Station[];
  hours: readonly WindSample[];
}

/** Returns the station reading closest to `at` within 60 minutes, else the model hour, else null. */
export function findMeasuredWind(
  { stations, hours }: SpotWeather,
  spot: Position,
  at: number,
): MeasuredWind | null {
  const candidates = stations.flatMap(station => {
    const reading = findClosestSample(decodeSamples(station.history), at, READING_TOLERANCE_MS);
    return reading ? { ...station, reading } : [];
  });
  const station = selectStation(candidates, spot, at);
  if (station) return { ...station.reading, source: 'station' };
  const hour = findForecastHour(hours, at);
  return hour && { ...hour, source: 'model' };
}
