import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

export type Storage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'multiRemove' | 'getAllKeys'
>;

/** Undefined when the text is missing, cut short or of another shape. */
export function parseStored<T>(text: string | null, schema: z.ZodType<T>): T | undefined {
  try {
    return text === null ? undefined : schema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export async function readStored<T>(
  storage: Storage,
  key: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> {
  return parseStored(await storage.getItem(key).catch(() => null), schema);
}
