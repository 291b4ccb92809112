import { z } from 'zod';
import { roundTo, typedNumber, type Range } from './number';

export const SPEED_UNITS = ['kn', 'ms', 'kmh'] as const;
export const speedUnitSchema = z.enum(SPEED_UNITS);
export type SpeedUnit = z.infer<typeof speedUnitSchema>;

export const UNIT_SYMBOLS: Record<SpeedUnit, string> = { kn: 'kn', ms: 'm/s', kmh: 'km/h' };
export const UNIT_NAMES: Record<SpeedUnit, string> = { ...UNIT_SYMBOLS, kn: 'Knots' };

const PER_KNOT: Record<SpeedUnit, number> = { kn: 1, ms: 1852 / 3600, kmh: 1.852 };

/** The most that a rider may type. */
export const MAX_WIND_KN = 70;

export function fromKnots(knots: number, unit: SpeedUnit): number {
  return knots * PER_KNOT[unit];
}

export function toKnots(value: number, unit: SpeedUnit): number {
  return value / PER_KNOT[unit];
}

export function speedFigure(knots: number, unit: SpeedUnit, decimals = 0): string {
  return roundTo(fromKnots(knots, unit), decimals).toFixed(decimals);
}

export function formatSpeed(knots: number, unit: SpeedUnit, decimals = 0): string {
  return `${speedFigure(knots, unit, decimals)} ${UNIT_SYMBOLS[unit]}`;
}

/** "15–20", without the unit. */
export function speedRange({ min, max }: Range, unit: SpeedUnit): string {
  return `${speedFigure(min, unit)}–${speedFigure(max, unit)}`;
}

/** A stored wind, as a form's field starts out. */
export function windText(knots: number | null, unit: SpeedUnit): string {
  return knots === null ? '' : String(roundTo(fromKnots(knots, unit), 1));
}

/** A wind typed in the rider's unit, read as knots. Left as shown, `stored` comes back unrounded. */
export function typedWind(
  unit: SpeedUnit,
  stored: number | null = null,
): z.ZodType<number, string> {
  const range = { min: 1, max: Math.floor(fromKnots(MAX_WIND_KN, unit)) };
  return typedNumber('a wind', range, UNIT_SYMBOLS[unit]).transform(value =>
    stored !== null && String(value) === windText(stored, unit) ? stored : toKnots(value, unit),
  );
}
