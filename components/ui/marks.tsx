import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '~/hooks/usePalette';
import { ClockIcon } from '~/lib/icons';
import type { ColorToken } from '~/lib/theme/palette';
import { Icon } from './icon';
import { Text } from './text';

export function Tag({
  label,
  icon,
  color = 'subtle',
}: {
  label: string;
  icon: LucideIcon;
  color?: ColorToken;
}): ReactNode {
  const palette = usePalette();
  return (
    <View className='max-w-full flex-row items-center gap-1.5'>
      <Icon as={icon} color={color} size={14} />
      <Text variant='caption' className='shrink font-medium' style={{ color: palette[color] }}>
        {label}
      </Text>
    </View>
  );
}

export function PendingTag({ pending }: { pending?: boolean }): ReactNode {
  return pending ? <Tag label='pending' icon={ClockIcon} /> : null;
}

export function Avatar({ name }: { name: string }): ReactNode {
  return (
    <View aria-hidden className='h-10 w-10 items-center justify-center rounded-full bg-muted'>
      <Text variant='strong' allowFontScaling={false}>
        {[...name][0]?.toUpperCase()}
      </Text>
    </View>
  );
}

/** A number with its unit beside it, smaller. */
export function Figure({
  value,
  unit,
  className,
}: {
  value: string;
  unit?: string;
  className?: string;
}): ReactNode {
  return (
    <Text variant='title' className={className}>
      {value}
      {!!unit && <Text variant='caption'> {unit}</Text>}
    </Text>
  );
}
