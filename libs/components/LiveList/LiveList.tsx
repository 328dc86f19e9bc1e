import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';
import { useTapGuard } from '../../core/useTapGuard';
import type { LoadState } from '../Loadable/Loadable';
import { usePagePadding, usePullToRefresh } from '../Screen/Screen';

interface Props<Row> extends FlashListProps<Row> {
  live: LoadState;
  ref?: Ref<FlashListRef<Row>>;
}

/** A FlashList with page padding and pull to refresh. Put it in a `<Screen fixed>`. */
export function LiveList<Row>({ live, renderItem, ...list }: Props<Row>) {
  const keys = list.data?.map((row, index) => list.keyExtractor?.(row, index) ?? index);
  const guard = useTapGuard(keys ?? []);
  return (
    <FlashList
      renderItem={row => <View style={guard}>{renderItem?.(row)}</View>}
      // Keeps the scroll offset when the top row changes position.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={usePagePadding()}
      refreshControl={usePullToRefresh(live)}
      {...list}
    />
  );
}
