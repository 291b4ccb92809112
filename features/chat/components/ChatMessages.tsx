import type { ReactElement, ReactNode } from 'react';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { CacheAge, Loaded } from '~/components/Loaded';
import { Body } from '~/components/Screen';
import { Button, Text } from '~/components/ui';
import type { ReportSubject } from '~/domain/moderation';
import type { Spot } from '~/domain/spot/spot';
import { localDate, MINUTE } from '~/domain/time';
import { useNow } from '~/hooks/useNow';
import { dotted, formatDay, zoneName } from '~/lib/format';
import { MessageCircleIcon } from '~/lib/icons';
import { useMessages, type ListedMessage } from '../api/useMessages';
import { MessageBubble } from './MessageBubble';

interface ChatMessagesProps {
  spot: Spot;
  userIdsOnWater: ReadonlySet<string>;
  onOpenMenu(subject: ReportSubject): void;
}

export function ChatMessages({
  spot: { id: spotId, timeZone },
  userIdsOnWater,
  onOpenMenu,
}: ChatMessagesProps): ReactNode {
  const now = useNow(MINUTE);
  const messages = useMessages(spotId);
  const { data, loadMore } = messages;
  if (!data?.length && !loadMore) {
    return (
      <Body>
        <Loaded of={messages}>
          {() => (
            <EmptyState
              icon={MessageCircleIcon}
              title='No messages yet'
              text='Ask about conditions, share a tip or find a session buddy.'
            />
          )}
        </Loaded>
      </Body>
    );
  }

  function renderMessage({ item, index }: ListRenderItemInfo<ListedMessage>): ReactElement {
    const older = data?.[index + 1];
    const startsDay =
      !older || localDate(older.sentAt, timeZone) !== localDate(item.sentAt, timeZone);
    return (
      <View>
        {startsDay && (
          <Text variant='label' className='py-2 text-center'>
            {dotted(formatDay(item.sentAt, timeZone, now), zoneName(timeZone, now))}
          </Text>
        )}
        <MessageBubble
          message={item}
          timeZone={timeZone}
          isOnWater={userIdsOnWater.has(item.userId)}
          onOpenMenu={onOpenMenu}
        />
      </View>
    );
  }

  return (
    <FlatList
      inverted
      tabIndex={0}
      data={data}
      keyExtractor={({ id }) => id}
      renderItem={renderMessage}
      keyboardShouldPersistTaps='handled'
      contentContainerClassName='px-4 py-2'
      ListHeaderComponent={<CacheAge of={messages} />}
      ListFooterComponent={
        loadMore && (
          <Button label='Earlier messages' variant='link' size='small' onPress={loadMore} />
        )
      }
    />
  );
}
