import maxBy from 'lodash/maxBy';
import type { Presence } from '~/domain/presence';
import type { Wind } from '~/domain/rigCall/call';
import { HOUR, MINUTE } from '~/domain/time';
import { useSpotRiders } from '~/features/presence';
import { useNow } from '~/hooks/useNow';

const saidAt = ({ rigChangedAt, startedAt }: Presence): number => rigChangedAt ?? startedAt;

/** The wind to call a rig for: what a rider on the water typed in the last hour. */
export function useWindAt(spotId: string): Wind | null {
  const now = useNow(MINUTE);
  const reports = useSpotRiders(spotId).data?.filter(
    rider => rider.typedWindKn && now - saidAt(rider) < HOUR,
  );
  const windKn = maxBy(reports, saidAt)?.typedWindKn;
  return windKn ? { windKn } : null;
}
