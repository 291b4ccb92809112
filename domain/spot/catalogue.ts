import once from 'lodash/once';
import { indexByPosition, type Nearest } from '../nearest';
import { createSpotSearch, type SpotSearch } from './search';
import type { Spot } from './spot';

export interface Catalogue {
  listed: readonly Spot[];
  /** Every spot that has not been merged away. */
  spots: readonly Spot[];
  /** Follows merges, so that an old id leads to the spot that replaced it. */
  find(id: string | null): Spot | undefined;
  nearest: Nearest<Spot>;
  search: SpotSearch;
}

export function createCatalogue(listed: readonly Spot[]): Catalogue {
  const byId = new Map(listed.map(spot => [spot.id, spot]));
  const spots = listed.filter(spot => !spot.mergedInto);
  const positions = once(() => indexByPosition(spots));
  const names = once(() => createSpotSearch(spots));

  function find(id: string | null): Spot | undefined {
    const spot = id ? byId.get(id) : undefined;
    return spot?.mergedInto ? find(spot.mergedInto) : spot;
  }

  return {
    listed,
    spots,
    find,
    nearest: (...query) => positions()(...query),
    search: (...query) => names()(...query),
  };
}
