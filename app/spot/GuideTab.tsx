import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Body } from '~/components/Screen';
import { Button, Notice } from '~/components/ui';
import type { Discipline } from '~/domain/discipline';
import type { ReportSubject } from '~/domain/moderation';
import type { Spot } from '~/domain/spot/spot';
import { useMyPresence } from '~/features/presence';
import { RigGuide } from '~/features/rigGuide';
import { WeatherCredits } from '~/features/wind';
import { FlagIcon } from '~/lib/icons';
import { PlanningButtons } from './SpotActions';
import { useCurrentWind } from './useCurrentWind';

interface GuideTabProps {
  spot: Spot;
  header: ReactNode;
  discipline: Discipline;
  onDisciplineChange(discipline: Discipline): void;
  onOpenMenu(subject: ReportSubject): void;
}

export function GuideTab({
  spot,
  header,
  onOpenMenu,
  ...disciplineProps
}: GuideTabProps): ReactNode {
  const wind = useCurrentWind(spot.id);
  // While the user is live, the footer has no room for the planning buttons.
  const isLive = useMyPresence() !== null;
  return (
    <Body>
      {header}
      {spot.tier === 'unconfirmed' && (
        <Notice
          title='Unconfirmed place'
          text='Nobody has logged a session here. It may be unrideable or closed to riders, so check locally.'
        />
      )}
      <RigGuide spotId={spot.id} windNow={wind} {...disciplineProps} />
      {isLive && (
        <View className='flex-row'>
          <PlanningButtons spotId={spot.id} />
        </View>
      )}
      <WeatherCredits spot={spot} />
      <Button
        label='Report this spot'
        icon={FlagIcon}
        variant='quiet'
        size='small'
        onPress={() => onOpenMenu({ target: { kind: 'spot', id: spot.id } })}
      />
    </Body>
  );
}
