import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE_SYMBOLS, sizeFigure, type Piece } from '~/domain/gear';
import { LayersIcon } from '~/lib/icons';
import { Icon, Text } from './ui';

export function SizeTile({ piece }: { piece: Pick<Piece, 'size' | 'sizeUnit'> | null }): ReactNode {
  return (
    <View className='min-h-11 min-w-12 items-center justify-center rounded-lg bg-muted px-1.5 py-1'>
      {piece ? (
        <>
          <Text variant='strong' maxFontSizeMultiplier={1.3}>
            {sizeFigure(piece.size, piece.sizeUnit)}
          </Text>
          <Text variant='caption' maxFontSizeMultiplier={1.3} className='text-xs'>
            {SIZE_SYMBOLS[piece.sizeUnit]}
          </Text>
        </>
      ) : (
        <Icon as={LayersIcon} color='subtle' />
      )}
    </View>
  );
}
