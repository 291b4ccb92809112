import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { fromKnots } from '~/domain/units';
import { usePalette } from '~/hooks/usePalette';
import { useUnit } from '~/hooks/useUnit';
import { AxisLabels } from './AxisLabels';
import { useChartLayout } from './useChartLayout';

interface SpeedChartProps {
  label: string;
  /** Equally spaced in time. */
  speedsKn: readonly number[];
  /** Drawn as a dashed line. */
  gustsKn?: readonly number[];
  timeLabels: readonly string[];
}

export function SpeedChart({
  label,
  speedsKn,
  gustsKn = [],
  timeLabels,
}: SpeedChartProps): ReactNode {
  const unit = useUnit();
  const { primary, subtle } = usePalette();
  const { plotWidth, axisProps, onLayout } = useChartLayout(
    fromKnots(Math.max(...speedsKn, ...gustsKn), unit),
  );
  const toDataPoint = (knots: number): { value: number } => ({ value: fromKnots(knots, unit) });
  return (
    <View
      accessible
      role='img'
      aria-label={label}
      onLayout={onLayout}
      className='min-h-[132px] overflow-hidden'
    >
      {plotWidth > 0 && (
        <LineChart
          {...axisProps}
          data={speedsKn.map(toDataPoint)}
          data2={gustsKn.map(toDataPoint)}
          initialSpacing={0}
          spacing={plotWidth / Math.max(1, speedsKn.length - 1)}
          hideDataPoints
          areaChart1
          color1={primary}
          startFillColor1={primary}
          endFillColor1={primary}
          startOpacity1={0.3}
          endOpacity1={0.02}
          color2={subtle}
          thickness2={1.5}
          strokeDashArray2={[4, 4]}
        />
      )}
      <AxisLabels labels={timeLabels} />
    </View>
  );
}
