import type { ReactNode } from 'react';
import { Button, Failure, Sheet } from '~/components/ui';
import type { Presence } from '~/domain/presence';
import { HOUR, MINUTE } from '~/domain/time';
import { usePlace } from '~/features/spot';
import { useAction } from '~/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useRider } from '~/hooks/useRider';
import { formatClock, formatDuration } from '~/lib/format';
import { useServices } from '~/services';
import { extendCheckIn } from '../api/checkIn';

const EXTENSIONS = [30 * MINUTE, HOUR, 2 * HOUR];

export function ExtendSheet({
  presence,
  onClose,
}: {
  presence: Presence;
  onClose(): void;
}): ReactNode {
  const rider = useRider();
  const { network } = useServices();
  const { timeZone } = usePlace(presence.spotId);
  const from = Math.max(useNow(), presence.returnBy ?? 0);
  const extend = useAction(
    (returnBy: number) => extendCheckIn({ ...rider, network }, presence.id, returnBy).then(onClose),
    { inline: true },
  );
  return (
    <Sheet
      title='Stay out longer'
      subtitle='This needs a connection, so that others see the new time at once.'
      onClose={onClose}
    >
      <Failure text={extend.failure} />
      {EXTENSIONS.map(more => (
        <Button
          key={more}
          variant='outline'
          label={`${formatDuration(more)} more · back by ${formatClock(from + more, timeZone)}`}
          disabled={extend.busy}
          onPress={() => extend.run(from + more)}
        />
      ))}
    </Sheet>
  );
}
