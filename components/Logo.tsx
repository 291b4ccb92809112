import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO_GROUND, LOGO_SHAPES } from '~/lib/theme/logo';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox='0 0 100 100'>
      <Rect width={100} height={100} rx={24} fill={LOGO_GROUND} />
      {LOGO_SHAPES.map(shape => (
        <Path key={shape.d} {...shape} />
      ))}
    </Svg>
  );
}
