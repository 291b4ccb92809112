import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SpanBar } from '~/components/SpanBar';
import { Card, Text } from '~/components/ui';
import { WindGradient } from '~/components/Wind';
import { DISCIPLINE_NAMES, type Discipline } from '~/domain/discipline';
import { sizeFigure } from '~/domain/gear';
import { quiverCoverage } from '~/domain/rigCall/coverage';
import { scalesForFoil } from '~/domain/rigCall/curve';
import { speedRange, UNIT_NAMES, UNIT_SYMBOLS } from '~/domain/units';
import { useProfile } from '~/features/account';
import { useUnit } from '~/hooks/useUnit';
import { dotted } from '~/lib/format';
import { useAdvisor } from '../hooks/useAdvisor';

/** The winds that each sail, kite or wing covers for this rider at their home spot. */
export function WindRanges({ discipline }: { discipline: Discipline }): ReactNode {
  const unit = useUnit();
  const advisor = useAdvisor(useProfile().homeSpotId, discipline);
  const { ranges, gaps } = quiverCoverage(advisor);
  if (!ranges.length) return null;
  const scale = {
    min: Math.min(...ranges.map(({ min }) => min)) - 3,
    max: Math.max(...ranges.map(({ max }) => max)) + 3,
  };

  return (
    <Card className='gap-2'>
      <Text variant='label'>
        {dotted(
          `Your wind range, ${UNIT_NAMES[unit].toLowerCase()}`,
          DISCIPLINE_NAMES[discipline],
          scalesForFoil(advisor) && 'foil',
        )}
      </Text>
      {ranges.map(({ item, ...range }) => (
        <View key={item.id} className='flex-row items-center gap-3'>
          <Text variant='strong' tabular className='min-w-8'>
            {sizeFigure(item.size)}
          </Text>
          <SpanBar scale={scale} span={range}>
            <WindGradient {...range} />
          </SpanBar>
          <Text variant='caption' tabular className='min-w-11 text-right'>
            {range.min < range.max ? speedRange(range, unit) : 'None'}
          </Text>
        </View>
      ))}
      {gaps.map(gap => (
        <Text key={gap.min} variant='caption'>
          Gap at {speedRange(gap, unit)} {UNIT_SYMBOLS[unit]}. About {sizeFigure(gap.fillM2)} m²
          would fill it.
        </Text>
      ))}
    </Card>
  );
}
