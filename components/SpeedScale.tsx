import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BAND_KN } from '~/domain/rigGuide/sizeTally';
import { speedFigure } from '~/domain/units';
import { useUnit } from '~/hooks/useUnit';
import { WIND_COLORS } from '~/lib/theme/palette';
import { Text } from './ui';

/** The legend of `windColor`: each color with the speed at which it starts. */
export function SpeedScale(): ReactNode {
  const unit = useUnit();
  return (
    <View className='flex-row overflow-hidden rounded-[4px]'>
      {WIND_COLORS.map((color, index) => (
        <Text
          key={color}
          allowFontScaling={false}
          className='min-w-5 grow pl-1 font-medium text-xs text-on-wind'
          style={{ backgroundColor: color }}
        >
          {speedFigure(index * BAND_KN, unit)}
        </Text>
      ))}
    </View>
  );
}
