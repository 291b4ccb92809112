import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, Notice, Text } from '~/components/ui';
import { presenceState, type Presence } from '~/domain/presence';
import { rigName } from '~/domain/rig';
import { MINUTE } from '~/domain/time';
import { usePlace } from '~/features/spot';
import { useNow } from '~/hooks/useNow';
import { dotted, formatDuration, formatMoment } from '~/lib/format';
import { ChevronRightIcon, TriangleAlertIcon } from '~/lib/icons';

interface OverdueAlertProps {
  presence: Presence;
  /** Two lines, for the map. */
  brief?: boolean;
  onOpen?(spotId: string): void;
}

export function OverdueAlert({ presence, brief, onOpen }: OverdueAlertProps): ReactNode {
  const now = useNow();
  const { name, timeZone } = usePlace(presence.spotId);
  const returnBy = presence.returnBy ?? now;

  if (presenceState(presence, now) === 'unresolved') {
    const text = dotted(
      name,
      `due back ${formatMoment(returnBy, timeZone, now)}`,
      'the check-in was never ended',
    );
    return (
      !brief && (
        <Notice
          icon={TriangleAlertIcon}
          title={`Unresolved: ${presence.displayName}`}
          text={text}
        />
      )
    );
  }
  return (
    <Pressable
      role={onOpen ? 'button' : 'alert'}
      onPress={() => onOpen?.(presence.spotId)}
      className='flex-row items-center gap-3 rounded-xl bg-danger px-3.5 py-3 active:opacity-90'
    >
      <Icon as={TriangleAlertIcon} color='on-danger' />
      <View className='flex-1 gap-px'>
        <Text variant='strong' className='text-on-danger'>
          {presence.displayName} is {formatDuration(Math.max(MINUTE, now - returnBy))} overdue
        </Text>
        <Text variant='caption' className='text-on-danger'>
          {dotted(name, 'Call local emergency services')}
        </Text>
        {!brief && (
          <Text variant='caption' className='text-on-danger'>
            {dotted(rigName(presence.rig), 'Rigcall has contacted nobody.')}
          </Text>
        )}
      </View>
      {onOpen && <Icon as={ChevronRightIcon} color='on-danger' size={18} />}
    </Pressable>
  );
}
