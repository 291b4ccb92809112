import maxBy from 'lodash/maxBy';
import type { Presence } from '~/domain/presence';
import type { Wind } from '~/domain/rigCall/call';
import { HOUR } from '~/domain/time';
import { useSpotRiders } from '~/features/presence';
import { useSpots } from '~/features/spot';
import { useSpotWeather } from '~/features/wind';
import { useRider } from '~/hooks/useRider';

const getReportTime = ({ rigChangedAt, startedAt }: Presence): number => rigChangedAt ?? startedAt;

/**
 * Returns the wind for the rig call. In order of precedence: what the user typed in the last hour,
 * the measured or forecast wind, and what another rider typed in the last hour.
 */
export function useCurrentWind(spotId: string): Wind | null {
  const { userId } = useRider();
  const { currentWind, now } = useSpotWeather(useSpots().find(spotId));
  const reports = useSpotRiders(spotId).data?.filter(
    presence => presence.typedWindKn && now - getReportTime(presence) < HOUR,
  );
  const ownReport = reports?.find(presence => presence.userId === userId);
  if (currentWind && !ownReport) return currentWind;
  const windKn = (ownReport ?? maxBy(reports, getReportTime))?.typedWindKn;
  return windKn ? { windKn } : null;
}
