import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { LiveList } from '~/components/LiveList';
import { Avatar, Figure, Notice, PendingTag, Row, Tag, Text } from '~/components/ui';
import { sizeFigure } from '~/domain/gear';
import { presenceState, type Presence } from '~/domain/presence';
import { rigName } from '~/domain/rig';
import { lastSizeChange, sizeTrends } from '~/domain/rigChange';
import { useNow } from '~/hooks/useNow';
import { useRider } from '~/hooks/useRider';
import { formatAge, formatDuration } from '~/lib/format';
import { RadioIcon, TrendingDownIcon, TrendingUpIcon, TriangleAlertIcon } from '~/lib/icons';
import type { MyPresence } from '../api/useMyPresence';
import type { SpotRiders } from '../api/useRiders';

function RiderRow({ presence, now }: { presence: MyPresence; now: number }): ReactNode {
  const { rig, returnBy } = presence;
  const name = presence.userId === useRider().userId ? 'You' : presence.displayName;
  const change = lastSizeChange(presence);
  const state = presenceState(presence, now);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      detail={rigName(rig) || 'No rig shared'}
      trailing={
        <View className='items-end'>
          {rig.power && <Figure value={sizeFigure(rig.power.size)} unit='m²' />}
          <Text variant='caption'>{formatDuration(now - presence.startedAt)}</Text>
        </View>
      }
    >
      {change && (
        <Text variant='caption' className='text-primary'>
          {change.way === 'down' ? 'Down' : 'Up'} from {sizeFigure(change.from)},{' '}
          {formatAge(change.at, now)}
        </Text>
      )}
      {state === 'overdue' && (
        <Tag
          icon={TriangleAlertIcon}
          color='error'
          label={`${formatDuration(now - (returnBy ?? now))} overdue`}
        />
      )}
      {state === 'unresolved' && <Tag icon={TriangleAlertIcon} label='Unresolved' />}
      <PendingTag pending={presence.pending} />
    </Row>
  );
}

export function SizeTrends({ riders = [] }: { riders?: Presence[] }): ReactNode {
  return sizeTrends(riders, useNow()).map(({ way, riders: count }) => (
    <Notice
      key={way}
      tone='tint'
      icon={way === 'down' ? TrendingDownIcon : TrendingUpIcon}
      title={`${count} riders changed ${way} in the last 30 min`}
    />
  ));
}

export function LiveRiders({
  riders,
  header,
}: {
  riders: SpotRiders;
  header: ReactNode;
}): ReactNode {
  const now = useNow();
  return (
    <LiveList
      of={riders}
      header={header}
      empty={
        <EmptyState
          icon={RadioIcon}
          title='Nobody is on the water'
          text='Go live when you launch, and others will see what you rigged.'
        />
      }
      renderRow={presence => <RiderRow presence={presence} now={now} />}
    />
  );
}
