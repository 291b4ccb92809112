import { useEffect, useState, type ReactNode } from 'react';
import { MissingScreen } from '~/components/MissingScreen';
import { Screen } from '~/components/Screen';
import { Tabs, type Option } from '~/components/ui';
import { mainDiscipline } from '~/domain/profile';
import { spotByline, type Spot } from '~/domain/spot/spot';
import { useProfile } from '~/features/account';
import { ChatComposer, ChatMessages } from '~/features/chat';
import { Leaderboard } from '~/features/leaderboard';
import { useContentMenu } from '~/features/moderation';
import { SpotPlans } from '~/features/plan';
import { LiveRiders, SizeTrends, useSpotRiders } from '~/features/presence';
import { FollowButton, useLastOpenedSpotId, useSpots, useSpotsStatus } from '~/features/spot';
import { useOpenSpot, WindHeader } from '~/features/wind';
import { useKeyboardOpen } from '~/hooks/useKeyboardOpen';
import { useRoutes, type RouteProps, type SpotTab } from '../navigation/routes';
import { OutboxBanner } from '../outbox/OutboxBanner';
import { ForecastTab } from './ForecastTab';
import { GuideTab } from './GuideTab';
import { LateRidersNear } from './LateRidersNear';
import { SpotActions } from './SpotActions';

interface SpotViewProps {
  spot: Spot;
  requestedTab?: SpotTab;
  onTabChange(tab: SpotTab): void;
}

function SpotView({ spot, requestedTab, onTabChange }: SpotViewProps): ReactNode {
  const spotId = spot.id;
  const { navigate } = useRoutes();
  const [discipline, setDiscipline] = useState(mainDiscipline(useProfile()));
  const [openMenu, menu] = useContentMenu();
  const isKeyboardOpen = useKeyboardOpen();
  const riders = useSpotRiders(spotId);
  const [, setLastOpenedSpotId] = useLastOpenedSpotId();
  useEffect(() => void setLastOpenedSpotId(spotId), [setLastOpenedSpotId, spotId]);
  useOpenSpot(spotId);

  const tabs: Option<SpotTab>[] = [
    { value: 'guide', label: 'Rig guide' },
    {
      value: 'riders',
      label: riders.data ? `Live riders ${riders.userIdsOnWater.size}` : 'Live riders',
    },
    { value: 'forecast', label: 'Forecast' },
    { value: 'chat', label: 'Chat' },
    { value: 'plans', label: 'Plans' },
    { value: 'leaderboard', label: 'Leaderboard' },
  ];
  const tab = tabs.find(({ value }) => value === requestedTab)?.value ?? 'guide';
  const notices = (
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
      footer={tab === 'chat' ? <ChatComposer spotId={spotId} /> : <SpotActions spotId={spotId} />}
    >
      {!isKeyboardOpen && <WindHeader spot={spot} />}
      <Tabs options={tabs} value={tab} onChange={onTabChange} />
      {tab === 'guide' && (
        <GuideTab
          spot={spot}
          header={notices}
          discipline={discipline}
          onDisciplineChange={setDiscipline}
          onOpenMenu={openMenu}
        />
      )}
      {tab === 'riders' && <LiveRiders riders={riders} header={notices} />}
      {tab === 'forecast' && <ForecastTab spot={spot} discipline={discipline} />}
      {tab === 'chat' && (
        <ChatMessages spot={spot} userIdsOnWater={riders.userIdsOnWater} onOpenMenu={openMenu} />
      )}
      {tab === 'plans' && (
        <SpotPlans
          spotId={spotId}
          onAddPlan={() => navigate('PlanEditor', { spotId })}
          onOpenMenu={openMenu}
        />
      )}
      {tab === 'leaderboard' && (
        <Leaderboard scope={{ kind: 'spot', spotId }} onOpenMenu={openMenu} />
      )}
      <OutboxBanner />
      {menu}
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
      requestedTab={route.params.tab}
      onTabChange={tab => navigation.setParams({ tab })}
    />
  );
}
