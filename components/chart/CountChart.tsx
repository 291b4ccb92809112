import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { usePalette } from '~/hooks/usePalette';
import { AxisLabels } from './AxisLabels';
import { useChartLayout } from './useChartLayout';

const BAR_FRACTION = 0.6;

interface CountChartProps {
  columns: readonly { name: string; label: string; count: number }[];
}

export function CountChart({ columns }: CountChartProps): ReactNode {
  const { primary } = usePalette();
  const { plotWidth, axisProps, onLayout } = useChartLayout(
    Math.max(...columns.map(({ count }) => count)),
  );
  const columnWidth = plotWidth / columns.length;
  const spacing = columnWidth * (1 - BAR_FRACTION);
  return (
    <View
      accessible
      role='img'
      aria-label={columns.map(({ name, count }) => `${name} ${count}`).join(', ')}
      onLayout={onLayout}
      className='min-h-[132px] overflow-hidden'
    >
      {plotWidth > 0 && (
        <BarChart
          {...axisProps}
          data={columns.map(({ count }) => ({ value: count }))}
          barWidth={columnWidth * BAR_FRACTION}
          spacing={spacing}
          initialSpacing={spacing / 2}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          frontColor={primary}
          disablePress
        />
      )}
      <AxisLabels isCentered labels={columns.map(({ label }) => label)} />
    </View>
  );
}
