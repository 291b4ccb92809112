import type { Discipline } from '../discipline';

// A 75 kg rider in 20 kn, off the foil. Wing sizes are for the foil already.
const REFERENCE = { windKn: 20, weightKg: 75 };
const REFERENCE_M2: Record<Discipline, number> = { windsurf: 5.7, kite: 9, wing: 4.3 };
const FOIL_SHARE = 0.7;

// Riders' sizes change more gently than weight ÷ wind would have it.
const WEIGHT_POWER = 0.75;
export const WIND_POWER = -0.75;

export interface Setup {
  discipline: Discipline;
  weightKg: number;
  foil: boolean;
}

export function scalesForFoil({ discipline, foil }: Omit<Setup, 'weightKg'>): boolean {
  return foil && discipline !== 'wing';
}

/** Wind on the model's scale: its logarithm, zero at 20 kn. */
export function logWind(windKn: number): number {
  return Math.log(windKn / REFERENCE.windKn);
}

export function windFromLog(log: number): number {
  return REFERENCE.windKn * Math.exp(log);
}

/** The logarithm of the size to rig in 20 kn, before any session is known. */
export function startingLogSize(setup: Setup): number {
  const forWeight = (setup.weightKg / REFERENCE.weightKg) ** WEIGHT_POWER;
  return Math.log(
    REFERENCE_M2[setup.discipline] * forWeight * (scalesForFoil(setup) ? FOIL_SHARE : 1),
  );
}
