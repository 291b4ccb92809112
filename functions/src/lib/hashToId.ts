import { createHash } from 'node:crypto';

/** Returns a deterministic document id for `content`. */
export function hashToId(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex').slice(0, 24);
}
