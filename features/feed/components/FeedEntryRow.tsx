import type { ReactNode } from 'react';
import { SizeTile } from '~/components/SizeTile';
import { Row, Text } from '~/components/ui';
import { WindChip } from '~/components/Wind';
import { DISCIPLINE_NAMES } from '~/domain/discipline';
import type { FeedEntry } from '~/domain/feed';
import { isFoilRig, rigName } from '~/domain/rig';
import { formatSpeed } from '~/domain/units';
import { usePlace } from '~/features/spot';
import { useRider } from '~/hooks/useRider';
import { useUnit } from '~/hooks/useUnit';
import { dotted, formatDay, formatDuration } from '~/lib/format';

interface FeedEntryRowProps {
  entry: FeedEntry;
  now: number;
  onOpenSpot(spotId: string): void;
}

export function FeedEntryRow({ entry, now, onOpenSpot }: FeedEntryRowProps): ReactNode {
  const { rig, windKn, topSpeedKn, start, end } = entry;
  const unit = useUnit();
  const { name, timeZone } = usePlace(entry.spotId);
  const riderName = entry.userId === useRider().userId ? 'You' : entry.displayName;
  return (
    <Row
      leading={<SizeTile piece={rig.power} />}
      title={
        rigName({ ...rig, finOrFoil: isFoilRig(rig) ? rig.finOrFoil : null }) ||
        `${DISCIPLINE_NAMES[entry.discipline]} session`
      }
      detail={`${riderName} at ${name}`}
      trailing={windKn !== null && <WindChip knots={windKn} />}
      onPress={() => onOpenSpot(entry.spotId)}
    >
      <Text variant='caption'>
        {dotted(
          formatDay(start, timeZone, now),
          formatDuration(end - start),
          topSpeedKn !== null && `top ${formatSpeed(topSpeedKn, unit, 1)}`,
          entry.deviceName,
        )}
      </Text>
    </Row>
  );
}
