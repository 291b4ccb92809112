import { z } from 'zod';
import { noOutputSchema, type Contract } from '../callable';
import { DISCIPLINES, disciplineSchema } from '../discipline';
import { distanceKm, positionSchema, type Position } from '../geo';
import type { Catalogue } from './catalogue';
import { SPOT_SPACING_KM } from './spot';

const NAME_MESSAGE = 'Enter a name of 2 to 60 characters';

export const newSpotSchema = positionSchema.extend({
  name: z.string().trim().min(2, NAME_MESSAGE).max(60, NAME_MESSAGE),
  disciplines: z
    .array(disciplineSchema)
    .min(1, 'Pick at least one discipline')
    .max(DISCIPLINES.length),
});
export type NewSpot = z.infer<typeof newSpotSchema>;

/** The client supplies `id`, so that a repeated call creates one spot. */
export const addSpotContract = {
  name: 'addSpot',
  input: newSpotSchema.extend({ id: z.uuid() }).strict(),
  output: noOutputSchema,
} satisfies Contract;

/** Returns the message for a `position` within `SPOT_SPACING_KM` of a spot, else null. */
export function findSpacingViolation(catalogue: Catalogue, position: Position): string | null {
  const [neighbor] = catalogue.nearest(position, 1, SPOT_SPACING_KM);
  if (!neighbor) return null;
  const distanceM = Math.floor(distanceKm(neighbor, position) * 1000);
  return `${neighbor.name} is ${distanceM} m away. A new spot must be at least ${SPOT_SPACING_KM * 1000} m from any other.`;
}
