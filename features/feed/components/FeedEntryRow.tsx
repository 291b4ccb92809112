import type { ReactNode } from 'react';
import { SizeTile } from '~/components/SizeTile';
import { Row, Text } from '~/components/ui';
import { WindChip } from '~/components/Wind';
import { DISCIPLINE_NAMES } from '~/domain/discipline';
import type { FeedEntry } from '~/domain/feed';
import { pieceName } from '~/domain/gear';
import { rigName } from '~/domain/rig';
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
      title={rig.power ? pieceName(rig.power) : `${DISCIPLINE_NAMES[entry.discipline]} session`}
      detail={rigName({ ...rig, power: null })}
      trailing={windKn !== null && <WindChip knots={windKn} />}
      onPress={() => onOpenSpot(entry.spotId)}
    >
      <Text variant='caption' className='pt-1 font-medium text-foreground'>
        {dotted(riderName, formatDay(start, timeZone, now))}
      </Text>
      <Text variant='caption'>{name}</Text>
      <Text variant='caption'>
        {dotted(
          formatDuration(end - start),
          topSpeedKn !== null && `top ${formatSpeed(topSpeedKn, unit, 1)}`,
          entry.deviceName,
        )}
      </Text>
    </Row>
  );
}
