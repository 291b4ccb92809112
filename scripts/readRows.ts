import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

export function readRows<T>(file: string, schema: z.ZodType<T>): T[] {
  return parse(readFileSync(file), {
    columns: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  }).map((row, index) => {
    const result = schema.safeParse(row);
    if (result.success) return result.data;
    throw new Error(`${file}, row ${index + 1}: ${z.prettifyError(result.error)}`);
  });
}
