import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Figure, Row, Text } from '~/components/ui';
import type { LeaderboardRow, Metric } from '~/domain/leaderboard';
import type { ReportSubject } from '~/domain/moderation';
import { roundTo } from '~/domain/number';
import { speedFigure, UNIT_SYMBOLS, type SpeedUnit } from '~/domain/units';
import { useProfile } from '~/features/account';
import { useUnit } from '~/hooks/useUnit';
import { classes } from '~/lib/classes';
import { formatDuration, plural } from '~/lib/format';
import { MAX_COUNTED_RANK } from '../api/useLeaderboard';

function formatScore(
  metric: Metric,
  value: number,
  unit: SpeedUnit,
): { value: string; unit?: string } {
  switch (metric) {
    case 'topSpeedKn':
      return { value: speedFigure(value, unit, 1), unit: UNIT_SYMBOLS[unit] };
    case 'longestSessionMs':
      return { value: formatDuration(value) };
    case 'distanceKm':
      return { value: roundTo(value, value < 100 ? 1 : 0).toLocaleString('en'), unit: 'km' };
    case 'dayCount':
      return { value: String(value), unit: value === 1 ? 'day' : 'days' };
  }
}

interface RankRowProps {
  row: LeaderboardRow;
  rank: number;
  metric: Metric;
  onOpenMenu(subject: ReportSubject): void;
}

export function RankRow({ row, rank, metric, onOpenMenu }: RankRowProps): ReactNode {
  const unit = useUnit();
  const { id: ownId, blockedUserIds } = useProfile();
  const { userId, displayName } = row;
  const score = row[metric];
  if (!score) return null;
  const isOwn = userId === ownId;
  const isBlocked = blockedUserIds.includes(userId);
  const name = isBlocked ? 'Blocked rider' : displayName;
  const subject: ReportSubject = {
    target: { kind: 'session', id: score.sessionId },
    author: { id: userId, displayName },
  };

  return (
    <Row
      leading={
        <View
          className={classes(
            'h-9 min-w-9 items-center justify-center rounded-full px-1.5',
            isOwn ? 'bg-primary' : 'bg-muted',
          )}
        >
          <Text
            variant='strong'
            maxFontSizeMultiplier={1.2}
            className={classes(isOwn && 'text-on-primary')}
          >
            {rank > MAX_COUNTED_RANK ? `${MAX_COUNTED_RANK}+` : rank}
          </Text>
        </View>
      }
      title={isOwn ? 'You' : name}
      detail={
        metric === 'topSpeedKn' && !isBlocked
          ? row.topSpeedRigName
          : plural(row.sessionCount, 'session')
      }
      trailing={<Figure {...formatScore(metric, score.value, unit)} />}
      onPress={isOwn || isBlocked ? undefined : () => onOpenMenu(subject)}
    />
  );
}
