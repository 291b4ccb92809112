import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SpanBar } from '~/components/SpanBar';
import { Card, Text } from '~/components/ui';
import { WindChip } from '~/components/Wind';
import { sizeFigure } from '~/domain/gear';
import { BAND_KN } from '~/domain/rigGuide/sizeTally';
import type { GuideRow } from '~/domain/rigGuide/table';
import { speedRange, UNIT_NAMES } from '~/domain/units';
import { useUnit } from '~/hooks/useUnit';
import { classes } from '~/lib/classes';
import { plural } from '~/lib/format';
import { windColor } from '~/lib/theme/palette';

const TOO_FEW = 'Not enough data';

export function GuideTable({
  rows,
  currentBand,
}: {
  rows: GuideRow[];
  currentBand: number;
}): ReactNode {
  const unit = useUnit();
  const ends = rows.flatMap(({ sizes }) => (sizes ? [sizes.low, sizes.high] : []));
  const scale = { min: Math.min(...ends) - 1, max: Math.max(...ends) + 1 };

  return (
    <Card className='p-1'>
      <View className='flex-row justify-between px-2.5 pb-1 pt-2'>
        <Text variant='label'>{UNIT_NAMES[unit]}</Text>
        <Text variant='label' className='shrink text-right'>
          Median · sessions
        </Text>
      </View>
      {rows.map(({ band, count, sizes }) => {
        const range = speedRange({ min: band, max: band + BAND_KN }, unit);
        const spoken = sizes
          ? `${sizeFigure(sizes.median)} m², middle half ${sizeFigure(sizes.low)} to ${sizeFigure(sizes.high)}`
          : TOO_FEW;
        return (
          <View
            key={band}
            accessible
            role='group'
            aria-label={`${range}: ${spoken}, ${plural(count, 'session')}`}
            className={classes(
              'min-h-12 flex-row items-center gap-2.5 rounded-lg border px-2 py-1',
              band === currentBand ? 'border-primary bg-tint' : 'border-transparent',
            )}
          >
            <WindChip knots={band} text={range} className='min-w-[60px]' />
            {sizes ? (
              <>
                <SpanBar
                  scale={scale}
                  span={{ min: sizes.low, max: sizes.high }}
                  mark={sizes.median}
                >
                  <View className='flex-1' style={{ backgroundColor: windColor(band) }} />
                </SpanBar>
                <View className='min-w-[60px] items-end'>
                  <Text variant='strong' tabular maxFontSizeMultiplier={1.5}>
                    {sizeFigure(sizes.median)} m²
                  </Text>
                  <Text variant='caption' tabular maxFontSizeMultiplier={1.5} className='text-xs'>
                    {sizeFigure(sizes.low)}–{sizeFigure(sizes.high)}
                  </Text>
                </View>
              </>
            ) : (
              <Text variant='caption' className='flex-1'>
                {TOO_FEW}
              </Text>
            )}
            <Text variant='caption' tabular className='min-w-6 text-right'>
              {count}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
