import type { ReactNode } from 'react';
import { SizeTile } from '~/components/SizeTile';
import { PendingTag, Row, Tag } from '~/components/ui';
import { WindChip } from '~/components/Wind';
import { sessionWindKn, type Session } from '~/domain/session';
import { usePlace } from '~/features/spot';
import { dotted, formatDay, formatDuration } from '~/lib/format';
import { LockIcon } from '~/lib/icons';
import type { WithPending } from '~/lib/outbox/documentJobs';

interface SessionRowProps {
  session: WithPending<Session>;
  now: number;
  onPress(): void;
}

export function SessionRow({ session, now, onPress }: SessionRowProps): ReactNode {
  const { name, timeZone } = usePlace(session.spotId);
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
      {session.isPrivate && <Tag icon={LockIcon} label='Private' />}
      <PendingTag pending={session.pending} />
    </Row>
  );
}
