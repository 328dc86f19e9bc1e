import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { space } from '../../../libs/common/metrics';
import { usePagePadding, usePullToRefresh, type LoadState } from '../../../libs/components';

/** A page of people whose order changes as they pray, with pull to refresh. */
export function LiveList<Person extends { uid: string }>({
  live,
  ...list
}: FlashListProps<Person> & { live: LoadState }) {
  const padding = usePagePadding();
  const pullToRefresh = usePullToRefresh(live);
  return (
    <FlashList
      keyExtractor={person => person.uid}
      // The page should stay put when its top row moves, not follow it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...padding, paddingTop: space.sm }}
      refreshControl={pullToRefresh}
      {...list}
    />
  );
}
