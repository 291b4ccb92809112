import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { Position } from './geo';

/** Up to `count` items within `withinKm` of a position, nearest first. */
export type Nearest<T> = (position: Position, count: number, withinKm?: number) => T[];

export function indexByPosition<T extends Position>(items: readonly T[]): Nearest<T> {
  if (!items.length) return () => [];
  const index = new KDBush(items.length);
  for (const { lon, lat } of items) index.add(lon, lat);
  index.finish();
  return ({ lon, lat }, count, withinKm) =>
    around(index, lon, lat, count, withinKm).flatMap(at => items[at] ?? []);
}
