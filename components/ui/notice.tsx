import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { classes } from '~/lib/classes';
import { CircleAlertIcon, InfoIcon } from '~/lib/icons';
import { Icon } from './icon';
import { Text } from './text';

const TONES = {
  plain: { box: 'border-border bg-card', color: 'subtle', icon: InfoIcon },
  tint: { box: 'border-tint bg-tint', color: 'primary', icon: InfoIcon },
  error: { box: 'border-error bg-card', color: 'error', icon: CircleAlertIcon },
} as const;

interface NoticeProps {
  title: string;
  text?: string;
  tone?: keyof typeof TONES;
  icon?: LucideIcon;
  children?: ReactNode;
}

export function Notice({ title, text, tone = 'plain', icon, children }: NoticeProps): ReactNode {
  const look = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live='polite'
      className={classes('gap-3 rounded-xl border p-3.5', look.box)}
    >
      <View className='flex-row gap-3'>
        <Icon as={icon ?? look.icon} color={look.color} />
        <View className='flex-1 gap-0.5'>
          <Text variant='strong'>{title}</Text>
          {!!text && <Text variant='caption'>{text}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}

/** Why a save failed, when it did. */
export function Failure({ text }: { text: string | null | undefined }): ReactNode {
  return text ? <Notice tone='error' title={text} /> : null;
}
