import deburr from 'lodash/deburr';
import type { Spot } from './spot';

/** Lower case, no accents, and a space before every word. */
function fold(text: string): string {
  const plain = deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/['’‘ʻ`]/g, '');
  return ` ${plain.replace(/[\s\-–.,/()"]+/g, ' ').trim()}`;
}

export type SpotSearch = (query: string, limit: number) => Spot[];

/** Finds spots by name, town or country. Names come before towns, and known spots first. */
export function createSpotSearch(spots: readonly Spot[]): SpotSearch {
  const entries = spots.map(spot => {
    const name = fold(spot.name);
    const place = name + fold(spot.near);
    return { spot, name, place, all: place + fold(spot.countryName) };
  });

  return (query, limit) => {
    const wanted = fold(query);
    const words = wanted.split(' ').filter(Boolean);
    if (!words.length) return [];

    const closeness = ({ name, place }: (typeof entries)[number]): number => {
      if (name === wanted) return 0;
      if (name.includes(wanted)) return 1;
      return place.includes(wanted) ? 2 : 3;
    };
    const ranks: Spot[][] = [];
    for (const entry of entries) {
      if (!words.every(word => entry.all.includes(word))) continue;
      const rank = closeness(entry) * 2 + (entry.spot.tier === 'known' ? 0 : 1);
      (ranks[rank] ??= []).push(entry.spot);
    }
    return ranks.flatMap(rank => rank.slice(0, limit)).slice(0, limit);
  };
}
