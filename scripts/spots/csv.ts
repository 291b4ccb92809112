import { join } from 'node:path';
import { z } from 'zod';
import { spotSchema } from '~/domain/spot/spot';

export const CATALOGUE_FILE = join(__dirname, '../../data/spots.csv');
export const KNOWN_SPOTS_FILE = join(__dirname, '../../data/known-spots.csv');

const { id, name, lat, lon, country, disciplines, near, timeZone, tier } = spotSchema.shape;
const figure = z.string().trim().min(1).transform(Number);

export const knownRowSchema = z.object({
  id,
  name,
  lat: figure.pipe(lat),
  lon: figure.pipe(lon),
  country,
  disciplines: z
    .string()
    .transform((cell): unknown => cell.split('|').filter(Boolean))
    .pipe(disciplines),
});

export const catalogueRowSchema = knownRowSchema.extend({ near, timeZone, tier });
export type CatalogueRow = z.infer<typeof catalogueRowSchema>;
