import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { Body, Screen } from '~/components/Screen';
import { OverdueAlert, useLateNearby } from '~/features/presence';
import { ShieldCheckIcon } from '~/lib/icons';
import { useRoutes } from '../navigation/routes';

export function FeedScreen(): ReactNode {
  const { navigate } = useRoutes();
  const late = useLateNearby();
  return (
    <Screen top title='Feed'>
      <Body>
        {late.map(presence => (
          <OverdueAlert
            key={presence.id}
            presence={presence}
            onOpen={spotId => navigate('Spot', { spotId, tab: 'riders' })}
          />
        ))}
        {!late.length && (
          <EmptyState
            icon={ShieldCheckIcon}
            title='No alerts'
            text='Riders who are overdue near your spots show here.'
          />
        )}
      </Body>
    </Screen>
  );
}
