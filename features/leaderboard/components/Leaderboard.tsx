import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { LiveList } from '~/components/LiveList';
import { optionsOf, Rows, Segmented, Text, type Option } from '~/components/ui';
import { DISCIPLINE_NAMES, DISCIPLINES, type Discipline } from '~/domain/discipline';
import {
  getBoardId,
  METRICS,
  type LeaderboardRow,
  type Metric,
  type Scope,
} from '~/domain/leaderboard';
import type { ReportSubject } from '~/domain/moderation';
import { TrophyIcon } from '~/lib/icons';
import { useOwnRank, useTopRows } from '../api/useLeaderboard';
import { RankRow } from './RankRow';

const METRIC_OPTIONS = optionsOf(METRICS, {
  topSpeedKn: 'Top speed',
  longestSessionMs: 'Longest',
  distanceKm: 'Distance',
  dayCount: 'Days',
});

const METRIC_DESCRIPTIONS: Record<Metric, string> = {
  topSpeedKn: 'Best 2 seconds of a GPS track.',
  longestSessionMs: 'Longest session.',
  distanceKm: 'Most distance in total.',
  dayCount: 'Most days on the water.',
};

const DISCIPLINE_OPTIONS: Option<Discipline | 'all'>[] = [
  { value: 'all', label: 'All' },
  ...optionsOf(DISCIPLINES, DISCIPLINE_NAMES),
];

interface LeaderboardProps {
  scope: Scope;
  scopePicker?: ReactNode;
  onOpenMenu(subject: ReportSubject): void;
}

export function Leaderboard({ scope, scopePicker, onOpenMenu }: LeaderboardProps): ReactNode {
  const [metric, setMetric] = useState<Metric>('topSpeedKn');
  const [discipline, setDiscipline] = useState<Discipline | 'all'>('all');
  const boardId = getBoardId(scope, discipline);
  const topRows = useTopRows(boardId, metric);
  const own = useOwnRank(boardId, metric);
  const rows = topRows.data ?? [];
  const getRank = (row: LeaderboardRow): number =>
    rows.findIndex(other => other[metric]?.value === row[metric]?.value) + 1;

  const header = (
    <>
      <View>
        {scopePicker}
        <Segmented label='Metric' options={METRIC_OPTIONS} value={metric} onChange={setMetric} />
        <Segmented
          label='Discipline'
          options={DISCIPLINE_OPTIONS}
          value={discipline}
          onChange={setDiscipline}
        />
        <Text variant='caption' className='pt-1'>
          {METRIC_DESCRIPTIONS[metric]} Includes Garmin data.
        </Text>
      </View>
      {own.row && own.rank !== undefined && !rows.some(({ id }) => id === own.row?.id) && (
        <Rows className='border-primary bg-tint'>
          <RankRow row={own.row} rank={own.rank} metric={metric} onOpenMenu={onOpenMenu} />
        </Rows>
      )}
    </>
  );

  return (
    <LiveList
      of={topRows}
      header={header}
      footer={<Text variant='caption'>Tap a rider to report a result.</Text>}
      empty={
        <EmptyState
          icon={TrophyIcon}
          title='No results yet'
          text={
            metric === 'topSpeedKn'
              ? 'Import a track from your watch to take first place.'
              : 'Log a session to take first place.'
          }
        />
      }
      renderRow={row => (
        <RankRow row={row} rank={getRank(row)} metric={metric} onOpenMenu={onOpenMenu} />
      )}
    />
  );
}
