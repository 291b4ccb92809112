import { useState } from 'react';
import type { Source } from '~/lib/live/source';
import { useLive, type Live } from './useLive';

export interface Paged<T> extends Live<T[]> {
  /** Absent once the list is whole. */
  loadMore?: () => void;
}

/** A live list that grows a page at a time. Only its first page is kept on the phone. */
export function usePaged<T>(pageSize: number, sourceOf: (count: number) => Source<T[]>): Paged<T> {
  const [count, setCount] = useState(pageSize);
  const source = sourceOf(count);
  const first = useLive(sourceOf(pageSize));
  const list = useLive(count === pageSize ? source : { ...source, keep: undefined }, {
    growing: count > pageSize,
  });
  const full = (list.data?.length ?? 0) >= count && first.staleSince === undefined;
  return { ...list, loadMore: full ? () => setCount(count + pageSize) : undefined };
}
