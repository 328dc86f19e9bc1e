import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { useFirstRowsFirst } from '../../core/useFirstRowsFirst';
import type { LoadState } from '../Loadable/Loadable';
import { usePagePadding, usePullToRefresh } from '../Screen/Screen';

interface Props<Row> extends FlashListProps<Row> {
  live: LoadState;
  /** How many rows the first frame holds. */
  firstRows?: number;
  ref?: Ref<FlashListRef<Row>>;
}

/** A long list as a `fixed` screen's page, with pull to refresh. */
export function LiveList<Row>({
  live,
  data,
  firstRows,
  onEndReached,
  ListFooterComponent,
  ...list
}: Props<Row>) {
  const rows = useFirstRowsFirst(data ?? [], firstRows);
  const whole = rows.length === (data?.length ?? 0);
  return (
    <FlashList
      data={rows}
      // The page should stay put when its top row moves, not follow it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={usePagePadding()}
      refreshControl={usePullToRefresh(live)}
      {...(whole && { onEndReached, ListFooterComponent })}
      {...list}
    />
  );
}
