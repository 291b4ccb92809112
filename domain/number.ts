import { z } from 'zod';

export interface Range {
  min: number;
  max: number;
}

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

export function isWithin(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** Halves round up as they read: 5.15 gives 5.2, though the float is a hair under. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  // Adding zero turns -0 into 0.
  return Math.round(value * scale + 1e-9) / scale + 0;
}

/**
 * Reads a number as riders type it. A comma or a dot is the decimal mark, except in a field whose
 * values run into thousands, where "1,050", "1.050" and "1 050" are all 1050.
 */
function parseTyped(text: string, range: Range): number | null {
  const typed = text.trim();
  if (range.max >= 1000 && /^\d[.,'’\s]\d{3}$/.test(typed)) return Number(typed.replace(/\D/, ''));
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(typed) ? Number(typed.replace(',', '.')) : null;
}

/** A text field that holds a number. Its message states the range. */
export function typedNumber(noun: string, range: Range, unit: string): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const value = parseTyped(text, range);
    if (value !== null && isWithin(value, range)) return roundTo(value, 2);
    context.addIssue(`Enter ${noun} from ${range.min} to ${range.max} ${unit}`);
    return z.NEVER;
  });
}

/** Lets a typed field stay empty, which reads as null. */
export function orBlank<T>(schema: z.ZodType<T, string>): z.ZodType<T | null, string> {
  return z
    .string()
    .transform(text => text.trim() || null)
    .pipe(schema.nullable());
}
