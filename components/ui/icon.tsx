import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '~/hooks/usePalette';
import type { ColorToken } from '~/lib/theme/palette';

interface IconProps {
  as: LucideIcon;
  color?: ColorToken;
  size?: number;
  filled?: boolean;
}

export function Icon({ as: Shape, color = 'foreground', size = 20, filled }: IconProps): ReactNode {
  const hex = usePalette()[color];
  return (
    <View aria-hidden>
      <Shape color={hex} size={size} fill={filled ? hex : 'none'} />
    </View>
  );
}
