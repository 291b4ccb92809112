import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rows } from './card';

export function Skeleton({ rows = 4 }: { rows?: number }): ReactNode {
  return (
    <View role='progressbar' aria-label='Loading' className='animate-pulse'>
      <Rows>
        {Array.from({ length: rows }, (_, row) => (
          <View key={row} className='flex-row items-center gap-3 py-3'>
            <View className='h-11 w-11 rounded-lg bg-muted' />
            <View className='flex-1 gap-2'>
              <View className='h-3.5 w-1/2 rounded-full bg-muted' />
              <View className='h-3 w-3/4 rounded-full bg-muted' />
            </View>
          </View>
        ))}
      </Rows>
    </View>
  );
}
