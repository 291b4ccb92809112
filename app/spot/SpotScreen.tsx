import { useEffect, useState, type ReactNode } from 'react';
import { MissingScreen } from '~/components/MissingScreen';
import { Body, Screen } from '~/components/Screen';
import { Notice, Tabs, type Option } from '~/components/ui';
import { mainDiscipline } from '~/domain/profile';
import { spotByline, type Spot } from '~/domain/spot/spot';
import { useProfile } from '~/features/account';
import { LiveRiders, SizeTrends, useSpotRiders } from '~/features/presence';
import { RigGuide } from '~/features/rigGuide';
import { FollowButton, useLastOpenedSpotId, useSpots, useSpotsStatus } from '~/features/spot';
import type { RouteProps, SpotTab } from '../navigation/routes';
import { OutboxBanner } from '../outbox/OutboxBanner';
import { LateRidersNear } from './LateRidersNear';
import { SpotActions } from './SpotActions';
import { useWindAt } from './useWindAt';

interface SpotViewProps {
  spot: Spot;
  tab?: SpotTab;
  onTabChange(tab: SpotTab): void;
}

function SpotView({ spot, tab: wanted, onTabChange }: SpotViewProps): ReactNode {
  const [discipline, setDiscipline] = useState(mainDiscipline(useProfile()));
  const riders = useSpotRiders(spot.id);
  const wind = useWindAt(spot.id);
  const [, rememberOpened] = useLastOpenedSpotId();
  useEffect(() => void rememberOpened(spot.id), [rememberOpened, spot.id]);

  const tabs: Option<SpotTab>[] = [
    { value: 'guide', label: 'Rig guide' },
    { value: 'riders', label: riders.data ? `Live riders ${riders.onWater}` : 'Live riders' },
  ];
  const tab = tabs.find(({ value }) => value === wanted)?.value ?? 'guide';
  const news = (
    <>
      <LateRidersNear spot={spot} />
      <SizeTrends riders={riders.data} />
    </>
  );

  return (
    <Screen
      title={spot.name}
      subtitle={spotByline(spot)}
      actions={<FollowButton spot={spot} />}
      footer={<SpotActions spotId={spot.id} />}
    >
      <Tabs options={tabs} value={tab} onChange={onTabChange} />
      {tab === 'guide' && (
        <Body>
          {news}
          {spot.tier === 'unconfirmed' && (
            <Notice
              title='Unconfirmed place'
              text='Nobody has logged a session here. It may be unrideable or closed to riders, so check locally.'
            />
          )}
          <RigGuide
            spotId={spot.id}
            windNow={wind}
            discipline={discipline}
            onDisciplineChange={setDiscipline}
          />
        </Body>
      )}
      {tab === 'riders' && <LiveRiders riders={riders} header={news} />}
      <OutboxBanner />
    </Screen>
  );
}

export function SpotScreen({ navigation, route }: RouteProps<'Spot'>): ReactNode {
  const spot = useSpots().find(route.params.spotId);
  const status = useSpotsStatus();
  if (!spot)
    return <MissingScreen title='Spot' of={status} text='There is no such spot on the map.' />;
  return (
    <SpotView
      key={spot.id}
      spot={spot}
      tab={route.params.tab}
      onTabChange={tab => navigation.setParams({ tab })}
    />
  );
}
