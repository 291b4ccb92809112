import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Text } from '~/components/ui';
import { WindArrow, WindChip } from '~/components/Wind';
import { sectorName } from '~/domain/compass';
import { speedFigure, UNIT_SYMBOLS } from '~/domain/units';
import type { ForecastHour } from '~/domain/wind/forecast';
import { formatWind } from '~/domain/wind/sample';
import { useUnit } from '~/hooks/useUnit';
import { classes } from '~/lib/classes';
import { dotted, formatClock } from '~/lib/format';

interface ForecastRowsProps {
  hours: readonly ForecastHour[];
  timeZone: string;
  getSizeLabel(hour: ForecastHour): string;
}

const MAX_FONT_SCALE = 1.25;

export function ForecastRows({ hours, timeZone, getSizeLabel }: ForecastRowsProps): ReactNode {
  const unit = useUnit();
  return (
    <Card className='overflow-hidden p-0'>
      <View className='flex-row justify-between gap-3 px-3.5 pb-2 pt-3'>
        <Text variant='label' className='shrink'>
          Wind and gusts, {UNIT_SYMBOLS[unit]}
        </Text>
        <Text variant='label'>Your size</Text>
      </View>
      {hours.map(hour => {
        const { at, windKn, gustKn, dirDeg, isDaylight } = hour;
        const clock = formatClock(at, timeZone);
        const sizeLabel = getSizeLabel(hour);
        return (
          <View
            key={at}
            accessible
            role='group'
            aria-label={dotted(
              `${clock}: ${formatWind(hour, unit)}`,
              sizeLabel,
              !isDaylight && 'night',
            )}
            className={classes(
              'min-h-11 flex-row items-center gap-2 border-t border-border px-3.5',
              !isDaylight && 'bg-background',
            )}
          >
            <Text
              tabular
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className={classes('min-w-11', isDaylight ? 'font-medium' : 'text-subtle')}
            >
              {clock}
            </Text>
            <WindChip
              knots={windKn}
              text={speedFigure(windKn, unit)}
              className={classes('min-w-10', !isDaylight && 'opacity-70')}
            />
            <Text
              variant='caption'
              tabular
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className='min-w-6'
            >
              {gustKn === null ? '' : speedFigure(gustKn, unit)}
            </Text>
            {dirDeg !== null && <WindArrow dirDeg={dirDeg} size={16} color='subtle' />}
            <Text variant='caption' maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {dirDeg === null ? '' : sectorName(dirDeg)}
            </Text>
            <Text
              tabular
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              className={classes('flex-1 text-right', isDaylight ? 'font-semibold' : 'text-subtle')}
            >
              {sizeLabel}
            </Text>
          </View>
        );
      })}
    </Card>
  );
}
