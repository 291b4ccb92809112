import type { Discipline } from './discipline';
import { clamp, roundTo, type Range } from './number';

export const CALCULATOR_WIND_KN: Range = { min: 8, max: 40 };

const POWER_FACTORS: Record<Discipline, number> = { windsurf: 1.34, kite: 2.175, wing: 1 / 1.3 };
/** Approximates wing makers' size charts. */
const WING_CHART_FACTOR = 1.1;
const MIN_FOIL_CM2 = 600;

function calculateAreaM2(factor: number, weightKg: number, windKn: number): number {
  const areaM2 = (factor * weightKg) / clamp(windKn, CALCULATOR_WIND_KN);
  return roundTo(areaM2 * 2, 0) / 2;
}

/** Returns the sail, kite or wing size, rounded to 0.5 m². */
export function calculatePowerM2(discipline: Discipline, weightKg: number, windKn: number): number {
  return calculateAreaM2(POWER_FACTORS[discipline], weightKg, windKn);
}

export function calculateWingChartM2(weightKg: number, windKn: number): number {
  return calculateAreaM2(WING_CHART_FACTOR, weightKg, windKn);
}

export function calculateFinCm(weightKg: number, boardLitres: number, windKn: number): number {
  const windReductionCm = Math.max(0, Math.floor((windKn - 15) / 5));
  return roundTo(boardLitres * 0.28 + (weightKg - 75) * 0.1 - windReductionCm, 1);
}

export function calculateFoilCm2(weightKg: number, windKn: number): number {
  return Math.max(MIN_FOIL_CM2, Math.round(weightKg * 22 - windKn * 30));
}
