import { z } from 'zod';
import { orBlank } from '~/domain/number';
import { LATEST_RETURN } from '~/domain/presence';
import { rigChoiceSchema, type RigChoice } from '~/domain/rig';
import { HOUR, nextClockTime } from '~/domain/time';
import { typedWind, type SpeedUnit } from '~/domain/units';
import { pickedSpot } from '~/features/spot';

interface Typed {
  spotId: string | null;
  choice: RigChoice;
  wind: string;
  checkIn: boolean;
  returnAt: number;
}

export interface GoLiveValues extends RigChoice {
  spotId: string;
  typedWindKn: number | null;
  returnBy: number | null;
}

export function goLiveSchema(
  unit: SpeedUnit,
  now: () => number,
  zoneOf: (spotId: string) => string,
): z.ZodType<GoLiveValues, Typed> {
  return z
    .object({
      spotId: pickedSpot,
      choice: rigChoiceSchema,
      wind: orBlank(typedWind(unit)),
      checkIn: z.boolean(),
      returnAt: z.number(),
    })
    .transform(({ spotId, choice, wind, checkIn, returnAt }, context) => {
      const returnBy = checkIn ? nextClockTime(now(), returnAt, zoneOf(spotId)) : null;
      if (returnBy && returnBy - now() > LATEST_RETURN) {
        context.addIssue({
          code: 'custom',
          path: ['returnAt'],
          message: `Pick a time in the next ${LATEST_RETURN / HOUR} hours`,
        });
      }
      return { ...choice, spotId, typedWindKn: wind, returnBy };
    });
}
