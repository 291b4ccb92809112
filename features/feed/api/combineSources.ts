import { z } from 'zod';
import type { Source } from '~/lib/live/source';

/** Returns a source of the results of all `sources`. It emits once each of them has answered. */
export function combineSources<T>(
  name: string,
  sources: readonly Source<T[]>[],
  itemSchema: z.ZodType<T>,
): Source<T[][]> {
  return {
    key: [name, ...sources.map(({ key }) => key)].join('+'),
    schema: z.array(z.array(itemSchema)),
    keep: 'recent',
    listen(db, listener) {
      const results = new Map<Source<T[]>, T[]>();
      function emitIfComplete(): void {
        if (results.size === sources.length)
          listener.next(sources.map(source => results.get(source) ?? []));
      }
      const unsubscribers = sources.map(source => {
        function storeResult(items: T[]): void {
          results.set(source, items);
          emitIfComplete();
        }
        return source.listen(db, { ...listener, next: storeResult }, Promise.resolve(undefined));
      });
      emitIfComplete();
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  };
}
