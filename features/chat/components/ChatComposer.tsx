import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Input, Tag, Text } from '~/components/ui';
import { MAX_MESSAGE_LENGTH, MESSAGES_PER_MINUTE } from '~/domain/chat';
import { SECOND } from '~/domain/time';
import { useAction } from '~/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useJobItems } from '~/hooks/useOutbox';
import { useRider } from '~/hooks/useRider';
import { classes } from '~/lib/classes';
import { plural } from '~/lib/format';
import { ClockIcon, SendHorizontalIcon } from '~/lib/icons';
import { sendMessage } from '../api/sendMessage';
import { useDraft } from '../store/useDraft';

const COUNTER_THRESHOLD = 900;

function RateLimitNotice(): ReactNode {
  const now = useNow(SECOND);
  const waitUntil =
    useJobItems(sendMessage).find(({ status }) => status === 'pending')?.waitUntil ?? 0;
  if (waitUntil <= now) return null;
  return (
    <Tag
      icon={ClockIcon}
      label={`The limit is ${MESSAGES_PER_MINUTE} messages a minute. The next one goes in ${Math.ceil((waitUntil - now) / SECOND)} s.`}
    />
  );
}

export function ChatComposer({ spotId }: { spotId: string }): ReactNode {
  const { outbox } = useRider();
  const [text, setText] = useDraft(spotId);
  const { length } = text.trim();
  const isTooLong = length > MAX_MESSAGE_LENGTH;
  const queueMessage = useAction(async (draft: string) => {
    setText('');
    await outbox
      .add(sendMessage, { id: randomUUID(), spotId, text: draft })
      .catch((error: unknown) => {
        setText(draft);
        throw error;
      });
  });

  return (
    <>
      <RateLimitNotice />
      {length > COUNTER_THRESHOLD && (
        <Text variant='caption' className={classes(isTooLong && 'text-error')}>
          {length} of {plural(MAX_MESSAGE_LENGTH, 'character')}
        </Text>
      )}
      <View className='flex-row items-end gap-2'>
        <Input
          multiline
          label='Message'
          placeholder='Message'
          className='flex-1'
          value={text}
          onChangeText={setText}
        />
        <IconButton
          label='Send'
          icon={SendHorizontalIcon}
          color='on-primary'
          className='h-[52px] w-[52px] rounded-xl bg-primary'
          disabled={!length || isTooLong}
          onPress={() => queueMessage.run(text)}
        />
      </View>
    </>
  );
}
