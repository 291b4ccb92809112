import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '~/hooks/useAction';
import { useRider } from '~/hooks/useRider';
import { dotted } from '~/lib/format';
import { CircleAlertIcon } from '~/lib/icons';
import type { OutboxItem } from '~/lib/outbox/stored';
import { Button, Tag } from './ui';

/** Why a queued item failed, and what can be done with it. */
export function FailedActions({ item, onEdit }: { item: OutboxItem; onEdit?(): void }): ReactNode {
  const { outbox } = useRider();
  const retry = useAction(() => outbox.requeue(item.id));
  const discard = useAction(() => outbox.remove(item.id));
  return (
    <>
      <Tag icon={CircleAlertIcon} color='error' label={dotted('failed', item.message)} />
      <View className='-mb-2 -ml-3 flex-row flex-wrap'>
        <Button label='Try again' variant='link' size='small' onPress={retry.run} />
        {onEdit && <Button label='Edit' variant='link' size='small' onPress={onEdit} />}
        <Button label='Discard' variant='quiet' size='small' onPress={discard.run} />
      </View>
    </>
  );
}
