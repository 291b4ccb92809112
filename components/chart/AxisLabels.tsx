import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '~/lib/classes';
import { Text } from '../ui';
import { Y_AXIS_WIDTH } from './useChartLayout';

interface AxisLabelsProps {
  labels: readonly string[];
  /** Centers each label in an equal column. Otherwise the labels span from edge to edge. */
  isCentered?: boolean;
}

export function AxisLabels({ labels, isCentered }: AxisLabelsProps): ReactNode {
  return (
    <View className='flex-row justify-between' style={{ marginLeft: Y_AXIS_WIDTH }}>
      {labels.map((label, index) => (
        <Text
          key={index}
          variant='caption'
          maxFontSizeMultiplier={1.2}
          className={classes('text-xs', isCentered && 'flex-1 text-center')}
        >
          {label}
        </Text>
      ))}
    </View>
  );
}
