import type { ReactNode } from 'react';
import { LiveList } from '~/components/LiveList';
import { Screen, Section } from '~/components/Screen';
import { Rows, Text } from '~/components/ui';
import { MINUTE } from '~/domain/time';
import { FeedEntryRow, SpotSuggestions, useFeed } from '~/features/feed';
import { useContentMenu } from '~/features/moderation';
import { PlanRow } from '~/features/plan';
import { OverdueAlert, useLateNearby } from '~/features/presence';
import { useNow } from '~/hooks/useNow';
import { useRoutes, type SpotTab } from '../navigation/routes';

export function FeedScreen(): ReactNode {
  const { navigate } = useRoutes();
  const now = useNow(MINUTE);
  const overduePresences = useLateNearby();
  const feed = useFeed();
  const [openMenu, menu] = useContentMenu();
  const openSpot = (spotId: string, tab?: SpotTab): void => navigate('Spot', { spotId, tab });

  const header = (
    <>
      {overduePresences.map(presence => (
        <OverdueAlert
          key={presence.id}
          presence={presence}
          onOpen={spotId => openSpot(spotId, 'riders')}
        />
      ))}
      {feed.plans.length > 0 && (
        <Section title='Coming up'>
          <Rows>
            {feed.plans.map(plan => (
              <PlanRow
                key={plan.id}
                plan={plan}
                onOpenSpot={spotId => openSpot(spotId, 'plans')}
                onOpenMenu={openMenu}
              />
            ))}
          </Rows>
        </Section>
      )}
      {!!feed.data?.length && (
        <Text role='heading' aria-level={2} variant='heading' className='pt-1'>
          Recent sessions
        </Text>
      )}
    </>
  );

  return (
    <Screen top title='Feed'>
      <LiveList
        of={feed}
        header={header}
        empty={<SpotSuggestions onOpenSpot={openSpot} />}
        renderRow={entry => <FeedEntryRow entry={entry} now={now} onOpenSpot={openSpot} />}
      />
      {menu}
    </Screen>
  );
}
