import { roundTo } from '~/domain/number';
import { toKnots, type SpeedUnit } from '~/domain/units';

/** Returns null for a blank or non-numeric field, such as METAR's `VRB` or NDBC's `MM`. */
export function parseNumberField(field: string | undefined): number | null {
  return field?.trim() && Number.isFinite(Number(field)) ? Number(field) : null;
}

export function convertToKnots(speed: number | null | undefined, unit: SpeedUnit): number | null {
  return typeof speed === 'number' ? roundTo(toKnots(speed, unit), 2) : null;
}
