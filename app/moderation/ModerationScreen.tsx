import uniqBy from 'lodash/uniqBy';
import { useState, type ReactNode } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { LiveList } from '~/components/LiveList';
import { Screen } from '~/components/Screen';
import { Button, optionsOf, Segmented } from '~/components/ui';
import { ReportRow, useReports, type ReportFilter } from '~/features/moderation';
import { MergeIcon, ShieldCheckIcon } from '~/lib/icons';
import { useRoutes } from '../navigation/routes';
import { ModeratorGate } from './ModeratorGate';

const FILTER_OPTIONS = optionsOf(['open', 'removed'], { open: 'Open reports', removed: 'Removed' });

function ReportList(): ReactNode {
  const { navigate } = useRoutes();
  const [filter, setFilter] = useState<ReportFilter>('open');
  const reports = useReports(filter);
  // An action applies to all reports of a target, so the list has one row per target.
  const data = reports.data && uniqBy(reports.data, ({ target }) => `${target.kind}/${target.id}`);
  return (
    <Screen
      title='Moderation'
      footer={
        <Button
          label='Merge duplicate spots'
          icon={MergeIcon}
          variant='outline'
          onPress={() => navigate('MergeSpots')}
        />
      }
    >
      <LiveList
        of={{ ...reports, data }}
        header={
          <Segmented label='Show' options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
        }
        empty={
          <EmptyState
            icon={ShieldCheckIcon}
            title={filter === 'open' ? 'No open reports' : 'Nothing removed'}
            text='What riders report shows here.'
          />
        }
        renderRow={report => (
          <ReportRow
            key={report.id}
            report={report}
            onMerge={sourceId => navigate('MergeSpots', { sourceId })}
          />
        )}
      />
    </Screen>
  );
}

export function ModerationScreen(): ReactNode {
  return (
    <ModeratorGate>
      <ReportList />
    </ModeratorGate>
  );
}
