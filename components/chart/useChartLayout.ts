import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import type { BarChartPropsType, LineChartPropsType } from 'react-native-gifted-charts';
import { usePalette } from '~/hooks/usePalette';
import { FONTS } from '~/lib/theme/palette';

const SECTION_COUNT = 3;
export const Y_AXIS_WIDTH = 28;

type AxisProps = Pick<
  BarChartPropsType & LineChartPropsType,
  | 'height'
  | 'width'
  | 'maxValue'
  | 'noOfSections'
  | 'showFractionalValues'
  | 'yAxisLabelWidth'
  | 'yAxisThickness'
  | 'yAxisTextStyle'
  | 'xAxisColor'
  | 'xAxisLabelsHeight'
  | 'rulesColor'
  | 'rulesType'
  | 'disableScroll'
  | 'endSpacing'
>;

interface ChartLayout {
  /** 0 until the container has been measured. */
  plotWidth: number;
  axisProps: AxisProps;
  onLayout(event: LayoutChangeEvent): void;
}

/** Returns themed axes with whole-number ticks that cover `maxValue`. */
export function useChartLayout(maxValue: number): ChartLayout {
  const palette = usePalette();
  // The axis has a fixed width, so its labels must not grow with the system font size.
  const { fontScale } = useWindowDimensions();
  const [plotWidth, setPlotWidth] = useState(0);
  const tickMultiple = maxValue > 15 ? 5 : 1;
  const tickStep = Math.max(1, Math.ceil(maxValue / SECTION_COUNT / tickMultiple)) * tickMultiple;
  return {
    plotWidth,
    onLayout: ({ nativeEvent }) =>
      setPlotWidth(Math.max(0, nativeEvent.layout.width - Y_AXIS_WIDTH)),
    axisProps: {
      height: 108,
      width: plotWidth,
      maxValue: tickStep * SECTION_COUNT,
      noOfSections: SECTION_COUNT,
      // The default is true for nearly constant data, and the decimals overflow the axis.
      showFractionalValues: false,
      yAxisLabelWidth: Y_AXIS_WIDTH,
      yAxisThickness: 0,
      yAxisTextStyle: { color: palette.subtle, fontFamily: FONTS.normal, fontSize: 11 / fontScale },
      xAxisColor: palette.border,
      xAxisLabelsHeight: 0,
      rulesColor: palette.border,
      rulesType: 'solid',
      disableScroll: true,
      endSpacing: 0,
    },
  };
}
