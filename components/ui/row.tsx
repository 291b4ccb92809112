import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ChevronRightIcon } from '~/lib/icons';
import { Icon } from './icon';
import { Text } from './text';

interface RowProps {
  title: string;
  detail?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Part of the row. A row that can be pressed has a chevron unless this is given. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row. */
  controls?: ReactNode;
  children?: ReactNode;
  onPress?(): void;
}

const BODY = 'min-h-[60px] min-w-[50%] flex-1 flex-row items-center gap-3 py-3';

export function Row({
  title,
  detail,
  icon,
  leading,
  trailing,
  controls,
  children,
  onPress,
}: RowProps): ReactNode {
  const body = (
    <>
      {icon ? <Icon as={icon} color='subtle' /> : leading}
      <View className='flex-1 gap-px'>
        <Text variant='strong'>{title}</Text>
        {!!detail && <Text variant='caption'>{detail}</Text>}
        {children}
      </View>
      {trailing === undefined && onPress && !controls ? (
        <Icon as={ChevronRightIcon} color='subtle' size={18} />
      ) : (
        trailing
      )}
    </>
  );
  return (
    <View className='flex-row flex-wrap items-center justify-end'>
      {onPress ? (
        <Pressable role='button' onPress={() => onPress()} className={`${BODY} active:opacity-60`}>
          {body}
        </Pressable>
      ) : (
        <View className={BODY}>{body}</View>
      )}
      {!!controls && <View className='-mr-2.5 flex-row items-center'>{controls}</View>}
    </View>
  );
}
