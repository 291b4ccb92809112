import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import { chatMessageSchema, type ChatMessage } from '~/domain/chat';
import { useProfile } from '~/features/account';
import { useSpots } from '~/features/spot';
import { useJobItems } from '~/hooks/useOutbox';
import { usePaged, type Paged } from '~/hooks/usePaged';
import { listSource, type Source } from '~/lib/live/source';
import type { OutboxItem } from '~/lib/outbox/stored';
import { sendMessage } from './sendMessage';

const PAGE_SIZE = 30;

export interface ListedMessage extends ChatMessage {
  /** Set while the message is pending or has failed. */
  outboxItem?: OutboxItem;
}

function getMessagesSource(spotId: string, count: number): Source<ChatMessage[]> {
  return listSource(
    `messages/${spotId}/${count}`,
    chatMessageSchema,
    db =>
      query(
        collection(db, 'spots', spotId, 'messages'),
        where('hidden', '==', false),
        orderBy('sentAt', 'desc'),
        limit(count),
      ),
    'recent',
  );
}

/** Returns the messages newest first, with the user's unsent ones and without those of blocked users. */
export function useMessages(spotId: string): Paged<ListedMessage> {
  const { id: userId, displayName, blockedUserIds } = useProfile();
  const catalogue = useSpots();
  const stored = usePaged(PAGE_SIZE, count => getMessagesSource(spotId, count));
  const storedIds = new Set(stored.data?.map(({ id }) => id));
  const unsent = useJobItems(sendMessage)
    .filter(
      ({ payload }) => catalogue.find(payload.spotId)?.id === spotId && !storedIds.has(payload.id),
    )
    .map(outboxItem => ({
      ...outboxItem.payload,
      userId,
      displayName,
      sentAt: outboxItem.queuedAt,
      hidden: false,
      outboxItem,
    }))
    .reverse();
  const visible = stored.data?.filter(message => !blockedUserIds.includes(message.userId));
  return {
    ...stored,
    data: visible || unsent.length ? [...unsent, ...(visible ?? [])] : undefined,
  };
}
