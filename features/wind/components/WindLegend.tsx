import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { SpeedScale } from '~/components/SpeedScale';
import { FLOATING, Text } from '~/components/ui';
import { MINUTE } from '~/domain/time';
import { UNIT_NAMES } from '~/domain/units';
import { useAction } from '~/hooks/useAction';
import { useNow } from '~/hooks/useNow';
import { useOnline } from '~/hooks/useOnline';
import { useUnit } from '~/hooks/useUnit';
import { dotted, formatAge } from '~/lib/format';
import { useServices } from '~/services';

export function WindLegend({ fetchedAt }: { fetchedAt: number | undefined }): ReactNode {
  const unit = useUnit();
  const now = useNow(MINUTE);
  const isOnline = useOnline();
  const openLink = useAction(useServices().device.openLink);
  return (
    <Pressable
      role='link'
      onPress={() => openLink.run('https://open-meteo.com')}
      className='min-h-12 justify-center gap-1 self-start rounded-lg border border-border bg-card px-2 py-1.5 active:opacity-70'
      style={FLOATING}
    >
      <SpeedScale />
      <Text variant='caption' maxFontSizeMultiplier={1.2} className='text-xs'>
        {dotted(
          UNIT_NAMES[unit],
          'Open-Meteo',
          !isOnline && 'offline',
          fetchedAt !== undefined && formatAge(fetchedAt, now),
        )}
      </Text>
    </Pressable>
  );
}
