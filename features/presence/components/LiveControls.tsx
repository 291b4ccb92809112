import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Button, Icon, IconButton, PendingTag, Tag, Text } from '~/components/ui';
import { presenceState } from '~/domain/presence';
import { rigName } from '~/domain/rig';
import { SECOND } from '~/domain/time';
import { usePlace } from '~/features/spot';
import { useAction } from '~/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useQueued } from '~/hooks/useOutbox';
import { dotted, formatClock, formatDuration, withZone } from '~/lib/format';
import {
  CloudOffIcon,
  RadioIcon,
  RepeatIcon,
  Share2Icon,
  ShieldCheckIcon,
  TriangleAlertIcon,
} from '~/lib/icons';
import { useServices } from '~/services';
import { endPresence } from '../api/endPresence';
import { useMyPresence, type MyPresence } from '../api/useMyPresence';
import { useUnlogged } from '../hooks/useUnlogged';
import { ExtendSheet } from './ExtendSheet';

function Status({ presence, showsSpot }: { presence: MyPresence; showsSpot: boolean }): ReactNode {
  const now = useNow(5 * SECOND);
  const { name, timeZone } = usePlace(presence.spotId);
  const { returnBy } = presence;
  const late = presenceState(presence, now) !== 'live' && returnBy !== null;
  const time = returnBy
    ? withZone(`${late ? 'due' : 'back by'} ${formatClock(returnBy, timeZone)}`, timeZone, now)
    : formatDuration(now - presence.startedAt);
  const calmIcon = returnBy ? ShieldCheckIcon : RadioIcon;
  return (
    <View className='flex-1 flex-row items-center gap-2.5'>
      <Icon as={late ? TriangleAlertIcon : calmIcon} color={late ? 'error' : 'primary'} />
      <View className='flex-1'>
        <Text variant='strong' maxFontSizeMultiplier={1.3}>
          {late ? "You're overdue" : "You're live"}
          <Text maxFontSizeMultiplier={1.3} className='text-subtle'>
            {' '}
            · {time}
          </Text>
        </Text>
        {showsSpot && (
          <Text variant='caption' maxFontSizeMultiplier={1.3} numberOfLines={1}>
            {name}
          </Text>
        )}
        <PendingTag pending={presence.pending} />
      </View>
    </View>
  );
}

function BackButton({
  presence,
  className,
}: {
  presence: MyPresence;
  className?: string;
}): ReactNode {
  const end = useAction(useUnlogged().end);
  return <Button label="I'm back" className={className} onPress={() => end.run(presence)} />;
}

interface LiveControlsProps {
  presence: MyPresence;
  elsewhere: boolean;
  onChangeRig(): void;
}

/** The foot of a spot's screen while the rider is live. */
export function LiveControls({ presence, elsewhere, onChangeRig }: LiveControlsProps): ReactNode {
  const { device } = useServices();
  const { name, timeZone } = usePlace(presence.spotId);
  const [extending, setExtending] = useState(false);
  const { returnBy, rig } = presence;
  const share = useAction(() =>
    device.shareText(
      dotted(
        `On the water at ${name}`,
        rigName(rig),
        !!returnBy && `back by ${formatClock(returnBy, timeZone)} local time`,
      ),
    ),
  );
  return (
    <>
      <View className='-mb-1.5 -mr-3 -mt-2.5 flex-row items-center'>
        <Status presence={presence} showsSpot={elsewhere} />
        {!!returnBy && (
          <Button
            label='Extend'
            variant='link'
            size='small'
            className='px-1'
            onPress={() => setExtending(true)}
          />
        )}
        <IconButton label='Share my rig' icon={Share2Icon} color='primary' onPress={share.run} />
      </View>
      <View className='flex-row flex-wrap gap-2'>
        <BackButton presence={presence} className='grow-[8]' />
        <Button
          label='Change rig'
          icon={RepeatIcon}
          variant='outline'
          className='grow'
          onPress={onChangeRig}
        />
      </View>
      {extending && <ExtendSheet presence={presence} onClose={() => setExtending(false)} />}
    </>
  );
}

/** Shown until a queued "I'm back" is delivered. */
export function StillOut(): ReactNode {
  return (
    useQueued(endPresence).length > 0 && (
      <Tag icon={CloudOffIcon} label='Others still see you as out · pending' />
    )
  );
}

/** Above the tabs, for as long as anyone may see the rider as out. */
export function LiveBar({ onOpen }: { onOpen(spotId: string): void }): ReactNode {
  const presence = useMyPresence();
  const undelivered = useQueued(endPresence).length > 0;
  if (!presence && !undelivered) return null;
  return (
    <View className='flex-row items-center gap-3 border-t border-border bg-tint px-4 py-2'>
      {presence ? (
        <>
          <Pressable
            role='button'
            onPress={() => onOpen(presence.spotId)}
            className='min-h-12 flex-1 flex-row active:opacity-60'
          >
            <Status presence={presence} showsSpot />
          </Pressable>
          <BackButton presence={presence} className='min-h-12' />
        </>
      ) : (
        <StillOut />
      )}
    </View>
  );
}
