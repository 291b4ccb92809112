import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text } from '~/components/ui';
import { classes } from '~/lib/classes';
import { TriangleAlertIcon, WindIcon } from '~/lib/icons';
import { WIND_COLORS } from '~/lib/theme/palette';

export interface PinLook {
  /** The wind's number and colour, where there is a forecast. */
  figure?: string;
  color?: string;
  riders: number;
  overdue: boolean;
  /** Stands for several spots. */
  stacked: boolean;
}

const DISC = 'absolute h-10 w-10 items-center justify-center rounded-full border-2 border-pin-edge';

export const SpotPin = memo(function SpotPin({
  figure,
  color = WIND_COLORS[0],
  riders,
  overdue,
  stacked,
}: PinLook): ReactNode {
  const style = {
    boxShadow: '0 1px 3px rgba(9, 9, 11, 0.35)',
    ...(!overdue && { backgroundColor: color }),
  };
  return (
    <View className='h-14 w-14'>
      {stacked && (
        <View
          className={classes(DISC, 'left-[13px] top-3', overdue && 'bg-danger')}
          style={style}
        />
      )}
      <View className={classes(DISC, 'left-2 top-2', overdue && 'bg-danger')} style={style}>
        {overdue || !figure ? (
          <Icon
            as={overdue ? TriangleAlertIcon : WindIcon}
            color={overdue ? 'on-danger' : 'on-wind'}
            size={17}
          />
        ) : (
          <Text allowFontScaling={false} className='font-bold text-on-wind'>
            {figure}
          </Text>
        )}
      </View>
      {riders > 0 && (
        <View className='absolute right-0 top-0 h-5 min-w-5 items-center justify-center rounded-full bg-foreground px-1'>
          <Text allowFontScaling={false} className='font-bold text-xs text-background'>
            {riders}
          </Text>
        </View>
      )}
    </View>
  );
});
