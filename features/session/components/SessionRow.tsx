import type { ReactNode } from 'react';
import { SizeTile } from '~/components/SizeTile';
import { PendingTag, Row, Tag } from '~/components/ui';
import { WindChip } from '~/components/Wind';
import { sessionWindKn, type Session } from '~/domain/session';
import { formatSpeed } from '~/domain/units';
import { usePlace } from '~/features/spot';
import { useUnit } from '~/hooks/useUnit';
import { dotted, formatDay, formatDuration } from '~/lib/format';
import { LockIcon, WatchIcon } from '~/lib/icons';
import type { WithPending } from '~/lib/outbox/documentJobs';

interface SessionRowProps {
  session: WithPending<Session>;
  now: number;
  onPress(): void;
}

export function SessionRow({ session, now, onPress }: SessionRowProps): ReactNode {
  const { name, timeZone } = usePlace(session.spotId);
  const unit = useUnit();
  const windKn = sessionWindKn(session);
  return (
    <Row
      leading={<SizeTile piece={session.rig.power} />}
      title={name}
      detail={dotted(
        formatDay(session.start, timeZone, now),
        formatDuration(session.end - session.start),
      )}
      trailing={windKn === null ? undefined : <WindChip knots={windKn} />}
      onPress={onPress}
    >
      {session.track && (
        <Tag
          icon={WatchIcon}
          label={
            dotted(
              session.topSpeedKn !== null && `Top ${formatSpeed(session.topSpeedKn, unit, 1)}`,
              session.track.deviceName,
            ) || 'Track'
          }
        />
      )}
      {session.isPrivate && <Tag icon={LockIcon} label='Private' />}
      <PendingTag pending={session.pending} />
    </Row>
  );
}
