import uniq from 'lodash/uniq';
import { useMemo } from 'react';
import { idSchema } from '~/domain/id';
import type { Spot } from '~/domain/spot/spot';
import { useStoredProfile } from '~/features/account';
import { useMemory } from '~/hooks/useMemory';
import { useSpots } from './useSpots';

/** The home spot, then the others that the rider follows. */
export function useFollowedSpots(): Spot[] {
  const { find } = useSpots();
  const profile = useStoredProfile().data;
  return useMemo(
    () =>
      profile
        ? uniq([profile.homeSpotId, ...profile.followedSpotIds].flatMap(id => find(id) ?? []))
        : [],
    [profile, find],
  );
}

export function useLastOpenedSpotId(): ReturnType<typeof useMemory<string>> {
  return useMemory('lastOpenedSpot', idSchema);
}
