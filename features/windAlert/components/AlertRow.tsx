import type { ReactNode } from 'react';
import { PendingTag, Row, Switch, Tag } from '~/components/ui';
import { MINUTE } from '~/domain/time';
import type { AlertEntry } from '~/domain/windAlert/alert';
import { usePlace } from '~/features/spot';
import { useAction } from '~/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useRider } from '~/hooks/useRider';
import { useUnit } from '~/hooks/useUnit';
import { formatMoment } from '~/lib/format';
import { WindIcon } from '~/lib/icons';
import type { WithPending } from '~/lib/outbox/documentJobs';
import { saveAlert } from '../api/saveAlert';
import { useMatchingPeriods } from '../hooks/useMatchingPeriods';
import { formatAlertTimes, formatAlertWind } from '../util/formatAlert';

export function AlertRow({
  alert,
  onPress,
}: {
  alert: WithPending<AlertEntry>;
  onPress(): void;
}): ReactNode {
  const unit = useUnit();
  const now = useNow(MINUTE);
  const { outbox } = useRider();
  const { name, timeZone } = usePlace(alert.spotId);
  const nextPeriod = useMatchingPeriods(alert)?.[0];
  const setEnabled = useAction((enabled: boolean) => outbox.add(saveAlert, { ...alert, enabled }));
  return (
    <Row
      title={name}
      detail={`${formatAlertWind(alert, unit)}\n${formatAlertTimes(alert)}`}
      controls={
        <Switch label={`Alert for ${name}`} checked={alert.enabled} onChange={setEnabled.run} />
      }
      onPress={onPress}
    >
      {alert.enabled && nextPeriod && (
        <Tag
          icon={WindIcon}
          color='primary'
          label={`Next: ${formatMoment(nextPeriod.start, timeZone, now)}`}
        />
      )}
      <PendingTag pending={alert.pending} />
    </Row>
  );
}
