import { METERS_PER_DEGREE, type Position } from '../geo';

// A planar approximation, accurate between consecutive fixes and valid across the antimeridian.
export function getEastOffsetM(from: Position, to: Position): number {
  const degrees = to.lon - from.lon;
  const wrappedDegrees = degrees - 360 * Math.round(degrees / 360);
  return wrappedDegrees * METERS_PER_DEGREE * Math.cos((from.lat * Math.PI) / 180);
}

export function getNorthOffsetM(from: Position, to: Position): number {
  return (to.lat - from.lat) * METERS_PER_DEGREE;
}

export function getDistanceM(from: Position, to: Position): number {
  return Math.sqrt(getEastOffsetM(from, to) ** 2 + getNorthOffsetM(from, to) ** 2);
}
