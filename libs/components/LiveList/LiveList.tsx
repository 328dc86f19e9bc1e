import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';
import { useFirstRowsFirst } from '../../core/useFirstRowsFirst';
import { useTapGuard } from '../../core/useTapGuard';
import type { LoadState } from '../Loadable/Loadable';
import { usePagePadding, usePullToRefresh } from '../Screen/Screen';

interface Props<Row> extends FlashListProps<Row> {
  live: LoadState;
  /** How many rows are rendered in the first frame. */
  firstRows?: number;
  ref?: Ref<FlashListRef<Row>>;
}

/** A FlashList with page padding and pull to refresh. Put it in a `<Screen fixed>`. */
export function LiveList<Row>({
  live,
  data,
  firstRows,
  renderItem,
  onEndReached,
  ListFooterComponent,
  ...list
}: Props<Row>) {
  const rows = useFirstRowsFirst(data ?? [], firstRows);
  const whole = rows.length === (data?.length ?? 0);
  const guard = useTapGuard(rows.map((row, index) => list.keyExtractor?.(row, index) ?? index));
  return (
    <FlashList
      data={rows}
      // While the deferred rows are being drawn, FlashList can ask for one that `rows` does not have yet.
      renderItem={row => <View style={guard}>{row.item !== undefined && renderItem?.(row)}</View>}
      // Keeps the scroll offset when the top row changes position.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={usePagePadding()}
      refreshControl={usePullToRefresh(live)}
      {...(whole && { onEndReached, ListFooterComponent })}
      {...list}
    />
  );
}
