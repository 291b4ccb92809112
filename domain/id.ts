import { z } from 'zod';

/** Ids become document paths, so they hold no slashes or dots. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'Not a valid id');

/** A document's id is its name in Firestore, and is not repeated among its fields. */
export function withoutId<T extends { id: string }>({ id, ...fields }: T): Omit<T, 'id'> {
  return fields;
}

/** Firestore's limit on the number of values in an `in` filter. */
export const MAX_IN_FILTER_VALUES = 30;
