import { z } from 'zod';
import { disciplineList, disciplineSchema } from '../discipline';
import { positionSchema } from '../geo';
import { idSchema } from '../id';

export const SPOT_SPACING_KM = 0.3;
/** A position this near to a spot is at that spot. */
export const AT_SPOT_KM = 2;

/** A spot as the map packs list it. */
export const spotSchema = positionSchema.extend({
  id: idSchema,
  name: z.string().min(1),
  /** The nearest town. */
  near: z.string(),
  country: z.string(),
  /** Stored because Hermes has no Intl.DisplayNames. */
  countryName: z.string(),
  timeZone: z.string().min(1),
  /** Empty means unknown. */
  disciplines: z.array(disciplineSchema),
  tier: z.enum(['known', 'unconfirmed']),
  mergedInto: idSchema.nullable(),
});
export type Spot = z.infer<typeof spotSchema>;

export function placeLine({ name, near, countryName }: Spot): string {
  return [name.includes(near) ? '' : near, countryName].filter(Boolean).join(', ');
}

/** "Tarifa, Spain · Windsurf, kite, wing". */
export function spotByline(spot: Spot): string {
  return [placeLine(spot), disciplineList(spot.disciplines)].filter(Boolean).join(' · ');
}
