import { z } from 'zod';

/** A spot field that must be filled in. */
export const pickedSpot = z.string().nullable().pipe(z.string('Pick a spot'));
