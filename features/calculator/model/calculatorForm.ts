import { z } from 'zod';
import { sizeScale } from '~/domain/gear';
import { typedNumber } from '~/domain/number';
import { WEIGHT_KG } from '~/domain/profile';
import { typedWind, type SpeedUnit } from '~/domain/units';

export interface CalculatorInputs {
  weightKg: number;
  windKn: number;
}

export const boardLitresSchema = typedNumber('a volume', sizeScale('board'), 'l');

export function createCalculatorSchema(
  unit: SpeedUnit,
): z.ZodObject<Record<keyof CalculatorInputs, z.ZodType<number, string>>> {
  return z.object({ weightKg: typedNumber('a weight', WEIGHT_KG, 'kg'), windKn: typedWind(unit) });
}
