import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { LiveList } from '~/components/LiveList';
import { Screen } from '~/components/Screen';
import { Button } from '~/components/ui';
import { MINUTE } from '~/domain/time';
import { useProfile } from '~/features/account';
import { GarminNotice, useConnectGarmin } from '~/features/garmin';
import { SessionRow, useSessions } from '~/features/session';
import { ImportSheet, useFileImport } from '~/features/track';
import { useNow } from '~/hooks/useNow';
import { ChartColumnIcon, FileUpIcon, PlusIcon, RouteIcon, WatchIcon } from '~/lib/icons';
import { useRoutes } from '../navigation/routes';

const ACTION_CLASSES = 'grow gap-1.5 px-2.5';

export function SessionsScreen(): ReactNode {
  const { navigate } = useRoutes();
  const now = useNow(MINUTE);
  const { garminLinked, garminStatus } = useProfile();
  const connectGarmin = useConnectGarmin();
  const importer = useFileImport();
  const openSession = (sessionId: string): void => navigate('Session', { sessionId });

  const header = (
    <>
      <GarminNotice />
      <View className='gap-2'>
        <Button
          label='Add manual session'
          icon={PlusIcon}
          onPress={() => navigate('SessionEditor')}
        />
        <View className='flex-row flex-wrap gap-2'>
          <Button
            label='Import files'
            icon={FileUpIcon}
            variant='outline'
            size='small'
            className={ACTION_CLASSES}
            onPress={importer.pickFiles.run}
          />
          {!garminLinked && garminStatus !== 'revoked' && (
            <Button
              label='Connect Garmin'
              icon={WatchIcon}
              variant='outline'
              size='small'
              className={ACTION_CLASSES}
              busy={connectGarmin.busy}
              onPress={connectGarmin.run}
            />
          )}
        </View>
      </View>
    </>
  );

  return (
    <Screen
      top
      title='Sessions'
      actions={
        <Button
          label='Insights'
          icon={ChartColumnIcon}
          variant='outline'
          size='small'
          onPress={() => navigate('Insights')}
        />
      }
    >
      <LiveList
        of={useSessions()}
        header={header}
        empty={
          <EmptyState
            icon={RouteIcon}
            title='No sessions yet'
            text='Go live at a spot and log it with one tap, or import FIT, GPX or TCX files from any watch.'
          />
        }
        renderRow={session => (
          <SessionRow session={session} now={now} onPress={() => openSession(session.id)} />
        )}
      />
      <ImportSheet importer={importer} onOpenSession={openSession} />
    </Screen>
  );
}
