import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SpanBar } from '~/components/SpanBar';
import { Card, Text } from '~/components/ui';
import type { Combination } from '~/domain/logbook/summary';
import { formatSpeed } from '~/domain/units';
import { useUnit } from '~/hooks/useUnit';

const MAX_BAR_COUNT = 10;

interface CombinationChartProps {
  combinations: readonly Combination[];
  metric: 'topSpeedKn' | 'alpha500Kn';
  emptyText: string;
}

/** Horizontal bars, because combination names are too long for an axis. */
export function CombinationChart({
  combinations,
  metric,
  emptyText,
}: CombinationChartProps): ReactNode {
  const unit = useUnit();
  const allBars = combinations
    .map(combination => ({ ...combination, knots: combination[metric] ?? 0 }))
    .filter(({ knots }) => knots > 0);
  const bars = sortBy(allBars, ({ knots }) => -knots).slice(0, MAX_BAR_COUNT);
  const scale = { min: 0, max: bars[0]?.knots ?? 1 };
  return (
    <Card className='gap-2.5'>
      {!bars.length && <Text variant='caption'>{emptyText}</Text>}
      {bars.map(({ gearIds, name, knots }) => (
        <View key={gearIds.join()}>
          <Text variant='caption'>{name}</Text>
          <View className='flex-row items-center gap-3'>
            <SpanBar scale={scale} span={{ min: 0, max: knots }}>
              <View className='flex-1 bg-primary' />
            </SpanBar>
            <Text variant='strong' tabular className='min-w-16 text-right'>
              {formatSpeed(knots, unit, 1)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
