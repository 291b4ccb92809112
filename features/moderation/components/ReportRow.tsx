import capitalize from 'lodash/capitalize';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Row, Text } from '~/components/ui';
import type { InputOf } from '~/domain/callable';
import { moderateContentContract, type Report } from '~/domain/moderation';
import { MINUTE } from '~/domain/time';
import { useSpots } from '~/features/spot';
import { useAction } from '~/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useRider } from '~/hooks/useRider';
import { dotted, formatAge } from '~/lib/format';
import { REASON_LABELS, REMOVE_LABELS, REMOVED_LABELS, RESTORE_LABELS } from '../model/labels';

export function ReportRow({
  report,
  onMerge,
}: {
  report: Report;
  onMerge(spotId: string): void;
}): ReactNode {
  const { target, status, reason, authorName, excerpt } = report;
  const { call } = useRider();
  const now = useNow(MINUTE);
  const spot = useSpots().find(report.spotId);
  const moderate = useAction((action: InputOf<typeof moderateContentContract>['action']) =>
    call(moderateContentContract, { target, action }),
  );
  const removeLabel = status === 'open' && REMOVE_LABELS[target.kind];
  const restoreLabel = status === 'removed' && RESTORE_LABELS[target.kind];

  return (
    <Row
      title={dotted(
        capitalize(target.kind),
        status === 'open' ? REASON_LABELS[reason] : REMOVED_LABELS[target.kind],
      )}
      detail={dotted(
        authorName && `By ${authorName}`,
        spot?.name,
        formatAge(report.createdAt, now),
      )}
    >
      {!!excerpt && <Text className='mt-1.5 rounded-lg bg-muted px-3 py-2'>{excerpt}</Text>}
      <View className='mt-2 flex-row flex-wrap gap-2'>
        {!!removeLabel && (
          <Button
            label={removeLabel}
            size='small'
            disabled={moderate.busy}
            onPress={() => moderate.run('remove')}
          />
        )}
        {!!restoreLabel && (
          <Button
            label={restoreLabel}
            variant='outline'
            size='small'
            busy={moderate.busy}
            onPress={() => moderate.run('restore')}
          />
        )}
        {target.kind === 'spot' && (
          <Button label='Merge' size='small' onPress={() => onMerge(target.id)} />
        )}
        {status === 'open' && (
          <Button
            label='Dismiss'
            variant='outline'
            size='small'
            disabled={moderate.busy}
            onPress={() => moderate.run('dismiss')}
          />
        )}
      </View>
    </Row>
  );
}
