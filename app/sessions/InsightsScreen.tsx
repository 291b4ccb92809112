import type { ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { Loaded } from '~/components/Loaded';
import { Body, Screen } from '~/components/Screen';
import { useSummary } from '~/features/gear';
import { InsightCharts } from '~/features/insight';
import { ImportSheet, useFileImport } from '~/features/track';
import { ChartColumnIcon } from '~/lib/icons';
import type { RouteProps } from '../navigation/routes';

export function InsightsScreen({ navigation }: RouteProps<'Insights'>): ReactNode {
  const summary = useSummary();
  const importer = useFileImport();
  return (
    <Screen
      title='Insights'
      subtitle={summary.data?.hasGarminData ? 'Derived in part from Garmin device data' : undefined}
    >
      <Body>
        <Loaded of={summary}>
          {loaded =>
            loaded.trackCount ? (
              <InsightCharts summary={loaded} />
            ) : (
              <EmptyState
                icon={ChartColumnIcon}
                title='No insights yet'
                text='Insights need at least 1 session with a GPS track.'
                action={{ label: 'Import files', onPress: importer.pickFiles.run }}
              />
            )
          }
        </Loaded>
      </Body>
      <ImportSheet
        importer={importer}
        onOpenSession={sessionId => navigation.navigate('Session', { sessionId })}
      />
    </Screen>
  );
}
