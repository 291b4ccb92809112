import { FitBaseType, FitEncoder } from 'fit-file-parser';
import times from 'lodash/times';
import { DAY, floorToInterval, HOUR, MINUTE, SECOND } from '~/domain/time';
import { METERS_PER_DEGREE } from '~/domain/geo';
import { createSample } from '~/domain/track/recording';
import { fromKnots } from '~/domain/units';
import { formatGpx } from '~/functions/src/track/exportGpx';

export const TRACK_START = Date.UTC(2026, 5, 1, 12);
export const TRACK_ORIGIN = { lat: 36, lon: -5.6 };

export function getYesterdaySpan(durationMs = 20 * MINUTE) {
  const start = floorToInterval(Date.now(), HOUR) - DAY;
  return { start, end: start + durationMs };
}

export function offsetPosition({ lat, lon }, eastM, northM) {
  const unwrappedLon = lon + eastM / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180));
  return { lat: lat + northM / METERS_PER_DEGREE, lon: ((unwrappedLon + 540) % 360) - 180 };
}

/** Builds 1 Hz samples from `legs` of `{ seconds, knots, turnDeg }`. The first heading is east. */
export function buildSamples(
  legs,
  { origin = TRACK_ORIGIN, start = TRACK_START, hasRecordedSpeed = true } = {},
) {
  const getRecordedSpeed = knots => (hasRecordedSpeed ? fromKnots(knots, 'ms') : null);
  const samples = [
    createSample({
      t: start,
      lat: origin.lat,
      lon: origin.lon,
      speedMps: getRecordedSpeed(legs[0].knots),
    }),
  ];
  let headingRad = 0;
  for (const { seconds, knots, turnDeg = 0 } of legs) {
    const stepM = fromKnots(knots, 'ms');
    times(seconds, () => {
      const previous = samples.at(-1);
      headingRad += (turnDeg * Math.PI) / 180 / seconds;
      const position = offsetPosition(
        previous,
        stepM * Math.cos(headingRad),
        stepM * Math.sin(headingRad),
      );
      samples.push(
        createSample({ ...position, t: previous.t + SECOND, speedMps: getRecordedSpeed(knots) }),
      );
    });
  }
  return samples;
}

/** Out and back over 520 m at 24 kn, with legs about 30 m apart. */
export const GYBE_LEGS = [
  { seconds: 19, knots: 24 },
  { seconds: 4, knots: 24, turnDeg: 180 },
  { seconds: 19, knots: 24 },
];

export const buildGpx = samples => formatGpx(samples, 'Test', 'windsurf');

export function buildTcx(samples) {
  const points = samples.map(
    ({ t, lat, lon, speedMps }) => `<Trackpoint><Time>${new Date(t).toISOString()}</Time>
      <Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>
      <HeartRateBpm><Value>130</Value></HeartRateBpm>
      <Extensions><ns3:TPX><ns3:Speed>${speedMps.toFixed(3)}</ns3:Speed></ns3:TPX></Extensions></Trackpoint>`,
  );
  return `<TrainingCenterDatabase><Activities><Activity Sport="Other"><Lap><Track>${points.join('')}</Track></Lap></Activity></Activities></TrainingCenterDatabase>`;
}

const FIT_RECORD_MESSAGE = 20;
const buildUint32Field = (number, value) => ({
  number,
  size: 4,
  baseType: FitBaseType.Uint32,
  value,
});
const buildAngleField = (number, degrees) => ({
  number,
  size: 4,
  baseType: FitBaseType.Sint32,
  value: Math.round((degrees * 2 ** 31) / 180),
});

/** The records have `enhanced_speed` (field 73) and no `speed`. */
export function buildFit(samples, extraFields = []) {
  const encoder = new FitEncoder().writeMessage(0, [
    { number: 0, size: 1, baseType: FitBaseType.Enum, value: 4 },
  ]);
  for (const { t, lat, lon, speedMps } of samples) {
    const timestamp = buildUint32Field(253, FitEncoder.toFitTimestamp(new Date(t)));
    encoder.writeMessage(FIT_RECORD_MESSAGE, [
      timestamp,
      ...extraFields,
      buildAngleField(0, lat),
      buildAngleField(1, lon),
      buildUint32Field(73, Math.round(speedMps * 1000)),
    ]);
  }
  return Buffer.from(encoder.close());
}
