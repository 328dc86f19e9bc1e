import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import {
  Card,
  Column,
  LiveList,
  Loadable,
  Screen,
  SearchField,
  type LoadState,
} from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { PAGE_SIZE } from '../../../../libs/domain/journal/paging';
import type { Reflection } from '../../../../libs/domain/journal/reflection';
import { readUpTo } from '../../../../libs/redux/journal/reading';
import { selectLoaded } from '../../../../libs/redux/journal/selectors';
import { DraftCard, Drafts } from '../Drafts';
import { FreeLimitBanner } from '../FreeLimitBanner';
import { JournalEntry } from './JournalEntry';
import { LoadMoreFooter } from './LoadMoreFooter';
import { OnThisDay } from './OnThisDay';
import { SearchStatus } from './SearchStatus';
import { useSearch } from './useSearch';

const MAX_QUERY_LENGTH = 100;

export function JournalList({ live }: { live: LoadState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const loaded = useAppSelector(selectLoaded);
  const list = useRef<FlashListRef<Reflection>>(null);
  const [query, setQuery] = useState('');
  const { terms, reflections, drafts } = useSearch(query);
  const searching = terms.length > 0;
  const hasOlder = !searching && !loaded.complete;
  const older = useAttempt(() => dispatch(readUpTo(loaded.reflections.length + PAGE_SIZE)));

  function search(text: string) {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <>
      <Column gap="md">
        <Loadable state={live} saved />
        {searching ? (
          <SearchStatus found={reflections.length + drafts.length} />
        ) : (
          <FreeLimitBanner />
        )}
        {searching ? (
          drafts.map(draft => <DraftCard key={draft.id} draft={draft} terms={terms} dated />)
        ) : (
          <Drafts />
        )}
        {/* An empty last child, so that `gap` adds space only when the header has content. */}
        <View />
      </Column>
      {!searching && <OnThisDay />}
    </>
  );

  return (
    <Screen fixed>
      <Card tile style={styles.search}>
        <SearchField
          label={t('journal.list.search')}
          placeholder={t('journal.list.searchHint')}
          value={query}
          onChangeText={search}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          enterKeyHint="search"
          clearLabel={t('journal.list.clear')}
        />
      </Card>
      <LiveList
        live={live}
        ref={list}
        data={reflections}
        keyExtractor={reflection => reflection.id}
        renderItem={({ item }) => <JournalEntry reflection={item} terms={terms} />}
        ListHeaderComponent={header}
        ListFooterComponent={hasOlder ? <LoadMoreFooter {...older} /> : null}
        onEndReached={hasOlder && !older.error && live.status !== 'offline' ? older.run : null}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.xs, padding: space.md },
});
