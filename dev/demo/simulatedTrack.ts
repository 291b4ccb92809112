import times from 'lodash/times';
import { METERS_PER_DEGREE, type Position } from '~/domain/geo';
import { clamp, roundTo } from '~/domain/number';
import type { Span } from '~/domain/session';
import { MINUTE, SECOND } from '~/domain/time';
import type { Sample } from '~/domain/track/recording';
import { fromKnots } from '~/domain/units';
import { seededRandom } from './random';

const TURN_SECONDS = 9;

/** Returns 1 Hz samples of a simulated rider who sails back and forth from `origin`. */
export function simulateTrack(
  origin: Position,
  { start, end }: Span,
  cruisingKn: number,
): Sample[] {
  const random = seededRandom(start / MINUTE);
  const samples: Sample[] = [];
  let [x, y, speedMps, bearing] = [0, 0, 0, 4.3];

  function addSample(targetSpeedMps: number): void {
    speedMps += clamp(targetSpeedMps - speedMps, { min: -0.8, max: 0.5 });
    x += speedMps * Math.sin(bearing);
    y += speedMps * Math.cos(bearing);
    samples.push({
      t: start + samples.length * SECOND,
      lat: origin.lat + y / METERS_PER_DEGREE,
      lon: origin.lon + x / (METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)),
      speedMps: roundTo(speedMps, 2),
      heartRate: Math.round(105 + speedMps * 3),
    });
  }

  for (let legIndex = 0; start + samples.length * SECOND <= end; legIndex++) {
    const lull = 0.25 * Math.sin(legIndex / 4) ** 2;
    const legSpeedMps = fromKnots(cruisingKn, 'ms') * (0.85 + 0.3 * random() - lull);
    const legSeconds = (900 + 300 * random()) / legSpeedMps;
    times(legSeconds, second =>
      addSample(legSpeedMps * (0.8 + 0.35 * Math.sin((Math.PI * second) / legSeconds))),
    );
    const nextBearing = (legIndex % 2 ? 4.3 : 4.3 - Math.PI) + 0.3 * (random() - 0.5);
    const bearingStep = (nextBearing - bearing) / TURN_SECONDS;
    times(TURN_SECONDS, () => {
      bearing += bearingStep;
      addSample(legSpeedMps / 2);
    });
  }
  return samples.filter(({ t }) => t <= end);
}
