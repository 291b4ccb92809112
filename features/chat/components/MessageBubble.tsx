import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FailedActions } from '~/components/FailedActions';
import { IconButton, PendingTag, Tag, Text } from '~/components/ui';
import type { ReportSubject } from '~/domain/moderation';
import { useRider } from '~/hooks/useRider';
import { classes } from '~/lib/classes';
import { formatClock } from '~/lib/format';
import { EllipsisIcon, RadioIcon } from '~/lib/icons';
import type { ListedMessage } from '../api/useMessages';

interface MessageBubbleProps {
  message: ListedMessage;
  timeZone: string;
  isOnWater: boolean;
  onOpenMenu(subject: ReportSubject): void;
}

export function MessageBubble({
  message,
  timeZone,
  isOnWater,
  onOpenMenu,
}: MessageBubbleProps): ReactNode {
  const { id, spotId, userId, displayName, text, sentAt, outboxItem } = message;
  const isOwn = userId === useRider().userId;
  return (
    <View className={classes('flex-row items-center py-1', isOwn && 'justify-end pl-12')}>
      <View
        className={classes(
          'shrink gap-0.5 rounded-xl border px-3 py-2',
          isOwn ? 'border-primary bg-tint' : 'border-border bg-card',
        )}
      >
        <View className='flex-row flex-wrap items-center gap-x-2'>
          <Text variant='label' className='shrink text-foreground'>
            {isOwn ? 'You' : displayName}
          </Text>
          <Text variant='caption'>{formatClock(sentAt, timeZone)}</Text>
          {isOnWater && <Tag icon={RadioIcon} color='primary' label='On the water' />}
        </View>
        <Text selectable>{text}</Text>
        {outboxItem?.status === 'failed' ? (
          <FailedActions item={outboxItem} />
        ) : (
          <PendingTag pending={!!outboxItem} />
        )}
      </View>
      {!isOwn && (
        <IconButton
          label={`Options for the message by ${displayName}`}
          icon={EllipsisIcon}
          color='subtle'
          onPress={() =>
            onOpenMenu({
              target: { kind: 'message', id, spotId },
              author: { id: userId, displayName },
            })
          }
        />
      )}
    </View>
  );
}
