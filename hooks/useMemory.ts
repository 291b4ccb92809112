import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { z } from 'zod';
import { useRider } from './useRider';

/** A value that this phone alone keeps for the rider. Undefined while it is being read. */
export function useMemory<T>(
  name: string,
  schema: z.ZodType<T>,
): [T | null | undefined, (value: T) => Promise<void>] {
  const { cache, clock, live } = useRider();
  const key = `memory/${name}`;
  const { data } = useQuery({
    queryKey: [key],
    queryFn: async () => (await cache.read(key, schema))?.value ?? null,
    staleTime: Infinity,
  });
  const remember = useCallback(
    async (value: T) => {
      await live.client.cancelQueries({ queryKey: [key] });
      live.client.setQueryData([key], value);
      await cache.write(key, { value, at: clock.now() }, 'essential');
    },
    [cache, clock, live, key],
  );
  return [data, remember];
}
