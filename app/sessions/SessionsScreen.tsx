import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { LiveList } from '~/components/LiveList';
import { Screen } from '~/components/Screen';
import { Button } from '~/components/ui';
import { MINUTE } from '~/domain/time';
import { SessionRow, useSessions } from '~/features/session';
import { useNow } from '~/hooks/useNow';
import { PlusIcon, RouteIcon } from '~/lib/icons';
import { useRoutes } from '../navigation/routes';

export function SessionsScreen(): ReactNode {
  const { navigate } = useRoutes();
  const now = useNow(MINUTE);
  return (
    <Screen top title='Sessions'>
      <LiveList
        of={useSessions()}
        header={
          <Button
            label='Add manual session'
            icon={PlusIcon}
            onPress={() => navigate('SessionEditor')}
          />
        }
        empty={
          <EmptyState
            icon={RouteIcon}
            title='No sessions yet'
            text='Go live at a spot, and one tap logs the session when you are back.'
          />
        }
        renderRow={session => (
          <SessionRow
            session={session}
            now={now}
            onPress={() => navigate('Session', { sessionId: session.id })}
          />
        )}
      />
    </Screen>
  );
}
