import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { RefreshControl } from 'react-native';
import { space } from '../../../libs/common/metrics';
import { useTheme } from '../../../libs/common/theme';
import { usePagePadding, type LoadState } from '../../../libs/components';

/** A page of people whose order changes as they pray, with pull to refresh. */
export function LiveList<Person extends { uid: string }>({
  live,
  ...list
}: FlashListProps<Person> & { live: LoadState }) {
  const { colors } = useTheme();
  const padding = usePagePadding();
  return (
    <FlashList
      keyExtractor={person => person.uid}
      // The page should stay put when its top row moves, not follow it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...padding, paddingTop: space.sm }}
      refreshControl={
        <RefreshControl
          refreshing={live.refreshing}
          onRefresh={live.refresh}
          tintColor={colors.accent}
        />
      }
      {...list}
    />
  );
}
