import type { z } from 'zod';
import { typedNumber } from '~/domain/number';
import { profileFieldsSchema, WEIGHT_KG } from '~/domain/profile';

export const profileFormSchema = profileFieldsSchema
  .pick({ displayName: true, disciplines: true, homeSpotId: true, units: true })
  .extend({ weightKg: typedNumber('a weight', WEIGHT_KG, 'kg') });

export type ProfileValues = z.output<typeof profileFormSchema>;
