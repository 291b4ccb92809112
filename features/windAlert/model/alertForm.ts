import type { z } from 'zod';
import { typedWind, windText, type SpeedUnit } from '~/domain/units';
import { alertEntrySchema, type AlertEntry } from '~/domain/windAlert/alert';
import { pickedSpot } from '~/features/spot';

export interface AlertFormValues extends Omit<AlertEntry, 'spotId' | 'minKn' | 'maxKn'> {
  spotId: string | null;
  minKn: string;
  maxKn: string;
}

export function toAlertFormValues(alert: AlertEntry, unit: SpeedUnit): AlertFormValues {
  return {
    ...alert,
    spotId: alert.spotId || null,
    minKn: windText(alert.minKn, unit),
    maxKn: windText(alert.maxKn, unit),
  };
}

export function createAlertFormSchema(
  initial: AlertEntry,
  unit: SpeedUnit,
): z.ZodType<AlertEntry, AlertFormValues> {
  return alertEntrySchema
    .extend({
      spotId: pickedSpot,
      minKn: typedWind(unit, initial.minKn),
      maxKn: typedWind(unit, initial.maxKn),
    })
    .refine(({ minKn, maxKn }) => minKn <= maxKn, {
      path: ['maxKn'],
      message: 'Enter at least the minimum',
    });
}
