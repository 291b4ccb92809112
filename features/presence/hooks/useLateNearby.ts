import { distanceKm, type Position } from '~/domain/geo';
import type { Presence } from '~/domain/presence';
import { usePosition } from '~/features/permission';
import { useFollowedSpots, useLastOpenedSpotId, useSpots } from '~/features/spot';
import { useRider } from '~/hooks/useRider';
import { useMyPresence } from '../api/useMyPresence';
import { useLateRiders } from '../api/useRiders';

const ALERT_RADIUS_KM = 20;

/** Other riders who are late within 20 km of any of the places. Blocking hides none of them. */
export function useLateAround(places: (Position | undefined)[]): Presence[] {
  const { userId } = useRider();
  const { find } = useSpots();
  return useLateRiders().filter(late => {
    const spot = find(late.spotId);
    return (
      late.userId !== userId &&
      spot &&
      places.some(place => place && distanceKm(place, spot) <= ALERT_RADIUS_KM)
    );
  });
}

/** Decided on the phone, so that no viewer's position is uploaded. */
export function useLateNearby(): Presence[] {
  const { find } = useSpots();
  const [lastOpenedId] = useLastOpenedSpotId();
  return useLateAround([
    find(useMyPresence()?.spotId ?? null),
    find(lastOpenedId ?? null),
    usePosition().position,
    ...useFollowedSpots(),
  ]);
}
