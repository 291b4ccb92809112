import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Paged } from '~/hooks/usePaged';
import { CacheAge, Loaded } from './Loaded';
import { Body } from './Screen';
import { RowSlice } from './ui';

const PADDING = { paddingHorizontal: 16, paddingBottom: 24 };
const FROM_TOP = { disabled: true };

interface LiveListProps<T> {
  of: Paged<T>;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
  renderRow(item: T, index: number): ReactNode;
}

/** A card of rows that may be long: only those on screen are drawn. */
export function LiveList<T extends { id: string }>({
  of,
  header,
  footer,
  empty,
  renderRow,
}: LiveListProps<T>): ReactNode {
  const { data } = of;
  if (!data?.length) {
    return (
      <Body>
        {header}
        <Loaded of={of}>{() => empty}</Loaded>
      </Body>
    );
  }
  return (
    <FlashList
      data={data}
      keyExtractor={({ id }) => id}
      tabIndex={0}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={FROM_TOP}
      onEndReached={of.loadMore}
      ListHeaderComponent={
        <View className='gap-3 pt-3'>
          {header}
          <CacheAge of={of} />
          <View />
        </View>
      }
      ListFooterComponent={<View className='gap-3 pt-3'>{footer}</View>}
      renderItem={({ item, index }) => (
        <RowSlice first={index === 0} last={index === data.length - 1}>
          {renderRow(item, index)}
        </RowSlice>
      )}
    />
  );
}
