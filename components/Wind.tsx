import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Range } from '~/domain/number';
import { formatSpeed, speedFigure } from '~/domain/units';
import { useUnit } from '~/hooks/useUnit';
import { classes } from '~/lib/classes';
import { ArrowDownIcon, WindIcon } from '~/lib/icons';
import { windColor, type ColorToken } from '~/lib/theme/palette';
import { Icon, Text } from './ui';

/** A wind's colour never stands without its number. */
export function WindChip({
  knots,
  text,
  className,
}: {
  knots: number;
  text?: string;
  className?: string;
}): ReactNode {
  const unit = useUnit();
  return (
    <View
      className={classes('items-center rounded-[8px] px-2.5 py-1', className)}
      style={{ backgroundColor: windColor(knots) }}
    >
      <Text variant='label' maxFontSizeMultiplier={1.4} className='text-on-wind'>
        {text ?? formatSpeed(knots, unit)}
      </Text>
    </View>
  );
}

/** Points where the wind blows to. */
export function WindArrow({
  dirDeg,
  size,
  color,
}: {
  dirDeg: number;
  size?: number;
  color?: ColorToken;
}): ReactNode {
  return (
    <View style={{ transform: [{ rotate: `${dirDeg}deg` }] }}>
      <Icon as={ArrowDownIcon} size={size} color={color} />
    </View>
  );
}

/** A square in the wind's colour, with its number unless given something else. Grey with no wind. */
export function WindTile({
  knots,
  children,
}: {
  knots: number | null;
  children?: ReactNode;
}): ReactNode {
  const unit = useUnit();
  const figure =
    knots === null ? (
      <Icon as={WindIcon} color='subtle' />
    ) : (
      <Text variant='heading' allowFontScaling={false} className='font-bold text-on-wind'>
        {speedFigure(knots, unit)}
      </Text>
    );
  return (
    <View
      className='h-12 w-12 items-center justify-center rounded-[12px] bg-muted'
      style={knots !== null && { backgroundColor: windColor(knots) }}
    >
      {children ?? figure}
    </View>
  );
}

/** Fills its parent with the wind scale's colours between two speeds in knots. */
export function WindGradient({ min, max }: Range): ReactNode {
  const steps = Math.max(1, Math.round((max - min) / 5));
  const between = Array.from({ length: steps - 1 }, (_, step) =>
    windColor(min + ((max - min) * (step + 1)) / steps),
  );
  const colors = [windColor(min), ...between, windColor(max - 0.01)] as unknown as [string, string];
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
