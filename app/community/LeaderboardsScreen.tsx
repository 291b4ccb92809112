import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '~/components/Screen';
import { Card, IconButton, optionsOf, Segmented, Text } from '~/components/ui';
import type { Scope } from '~/domain/leaderboard';
import { HOUR } from '~/domain/time';
import { useProfile } from '~/features/account';
import { Leaderboard } from '~/features/leaderboard';
import { useContentMenu } from '~/features/moderation';
import { SpotPicker, useSpots } from '~/features/spot';
import { useNow } from '~/hooks/useNow';
import { ChevronLeftIcon, ChevronRightIcon } from '~/lib/icons';

const SCOPE_OPTIONS = optionsOf(['spot', 'season', 'world'], {
  spot: 'Spot',
  season: 'Season',
  world: 'World',
});
const FIRST_SEASON = 2000;

export function LeaderboardsScreen(): ReactNode {
  const [openMenu, menu] = useContentMenu();
  const [kind, setKind] = useState<Scope['kind']>('world');
  const [selectedSpotId, setSelectedSpotId] = useState(useProfile().homeSpotId);
  const spot = useSpots().find(selectedSpotId);
  const currentYear = new Date(useNow(HOUR)).getFullYear();
  const [year, setYear] = useState(currentYear);
  const scopes: Record<Scope['kind'], Scope> = {
    spot: { kind: 'spot', spotId: spot?.id ?? '' },
    season: { kind: 'season', year: String(year) },
    world: { kind: 'world' },
  };

  const scopePicker = (
    <View className='gap-1'>
      <Segmented label='Scope' options={SCOPE_OPTIONS} value={kind} onChange={setKind} />
      {kind === 'spot' && (
        <View className='pb-1'>
          <SpotPicker label='Spot' value={selectedSpotId} onChange={setSelectedSpotId} />
        </View>
      )}
      {kind === 'season' && (
        <Card className='mb-1 flex-row items-center justify-between p-0'>
          <IconButton
            label='Previous season'
            icon={ChevronLeftIcon}
            disabled={year <= FIRST_SEASON}
            onPress={() => setYear(year - 1)}
          />
          <Text variant='strong'>{year}</Text>
          <IconButton
            label='Next season'
            icon={ChevronRightIcon}
            disabled={year >= currentYear}
            onPress={() => setYear(year + 1)}
          />
        </Card>
      )}
    </View>
  );

  return (
    <Screen title='Leaderboards'>
      <Leaderboard scope={scopes[kind]} scopePicker={scopePicker} onOpenMenu={openMenu} />
      {menu}
    </Screen>
  );
}
