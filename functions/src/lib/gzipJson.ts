import { gunzipSync, gzipSync } from 'node:zlib';
import { z } from 'zod';

/** A document that stores one large value. Only the server writes these, so the JSON is trusted. */
export const gzipJsonSchema = z.object({
  format: z.literal(1),
  gzip: z.custom<Buffer>(Buffer.isBuffer),
});
type GzipJson = z.infer<typeof gzipJsonSchema>;

export function encodeGzipJson(value: unknown): GzipJson {
  return { format: 1, gzip: gzipSync(JSON.stringify(value)) };
}

export function decodeGzipJson<T>({ gzip }: GzipJson): T {
  return JSON.parse(gunzipSync(gzip).toString()) as T;
}
