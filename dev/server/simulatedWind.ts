import { distanceKm, type Position } from '~/domain/geo';
import { roundTo } from '~/domain/number';
import { HOUR } from '~/domain/time';
import type { WindSample } from '~/domain/wind/sample';

/** Around this position the simulated wind is always a rideable easterly, so that the demo has wind. */
const WINDY_CENTER = { lat: 36.05, lon: -5.65 };
const WINDY_RADIUS_KM = 15;

/** Returns a deterministic wind that varies smoothly with `position` and `at`. */
export function simulateWind(
  position: Position,
  at: number,
): WindSample & { gustKn: number; dirDeg: number } {
  const { lat, lon } = position;
  const hours = at / HOUR;
  const synoptic = Math.sin(hours / 9 + lon / 3) * Math.cos(hours / 23 + lat / 2);
  const diurnal = Math.sin(((hours + lon / 15 - 9) * Math.PI) / 12);
  const local = Math.sin(hours / 2.3 + lat * 17 + lon * 13);
  const isWindyArea = distanceKm(position, WINDY_CENTER) < WINDY_RADIUS_KM;
  const windKn = Math.max(
    1,
    (isWindyArea ? 22 + 4 * synoptic : 14 + 9 * synoptic) + 3 * diurnal + 2 * local,
  );
  const dirDeg = isWindyArea ? 95 + 12 * local : 230 + 110 * synoptic + 12 * local;
  return {
    at,
    windKn: roundTo(windKn, 1),
    gustKn: roundTo(windKn * (1.25 + 0.06 * local), 1),
    dirDeg: Math.round(dirDeg),
  };
}
