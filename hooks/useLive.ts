import { keepPreviousData, skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { LiveState } from '~/lib/live/liveStore';
import type { Source } from '~/lib/live/source';
import { useRider } from './useRider';

export interface Live<T> extends LiveState<T> {
  retry(): void;
}

/** Keeps the sources' listeners, and so their cache entries, up to date while mounted. */
export function useWatchSources(sources: readonly Source<unknown>[]): void {
  const { live } = useRider();
  const watch = useEffectEvent(() => sources.map(live.watch));
  const keys = sources.map(({ key }) => key).join();
  useEffect(() => {
    const releases = watch();
    return () => releases.forEach(release => release());
  }, [live, keys]);
}

/** `growing` keeps the last list on screen while a longer one loads. A null source loads nothing. */
export function useLive<T>(source: Source<T> | null, { growing = false } = {}): Live<T> {
  const { live } = useRider();
  useWatchSources(source ? [source] : []);
  const { data } = useQuery<LiveState<T>>({
    queryKey: [source?.key],
    queryFn: skipToken,
    placeholderData: growing ? keepPreviousData : undefined,
  });
  return { ...data, retry: () => source && live.retry(source) };
}

const statesOf = <T>(results: { data?: LiveState<T> }[]): LiveState<T>[] =>
  results.map(({ data }) => data ?? {});

export function useLiveEach<T>(sources: readonly Source<T>[]): LiveState<T>[] {
  useWatchSources(sources);
  return useQueries({
    queries: sources.map(({ key }) => ({ queryKey: [key], queryFn: skipToken })),
    combine: statesOf<T> as (results: unknown[]) => LiveState<T>[],
  });
}
