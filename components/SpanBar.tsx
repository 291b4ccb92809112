import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import type { Range } from '~/domain/number';

interface SpanBarProps {
  scale: Range;
  span: Range;
  /** A value to mark with a tick. */
  mark?: number;
  /** Fills the span. */
  children: ReactNode;
}

/** A stretch of a scale, drawn on a track. */
export function SpanBar({ scale, span, mark, children }: SpanBarProps): ReactNode {
  const share = (length: number): DimensionValue => `${(100 * length) / (scale.max - scale.min)}%`;
  return (
    <View aria-hidden className='h-5 flex-1 justify-center'>
      <View className='h-2.5 rounded-full bg-muted'>
        <View
          className='absolute inset-y-0 min-w-2 overflow-hidden rounded-full'
          style={{ left: share(span.min - scale.min), width: share(span.max - span.min) }}
        >
          {children}
        </View>
      </View>
      {mark !== undefined && (
        <View
          className='absolute -ml-0.5 h-[18px] w-1 rounded-full bg-foreground'
          style={{ left: share(mark - scale.min) }}
        />
      )}
    </View>
  );
}
