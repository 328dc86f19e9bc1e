import type { FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import {
  Card,
  Column,
  LiveList,
  Loadable,
  PromptCard,
  Screen,
  SearchField,
  type LoadState,
} from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import type { Reflection } from '../../../../libs/domain/journal/reflection';
import { matches, searchTerms } from '../../../../libs/domain/journal/search';
import { loadOlder } from '../../../../libs/redux/journal/reading';
import { selectJournal, selectLoaded } from '../../../../libs/redux/journal/selectors';
import { Drafts } from '../Drafts';
import { FreeLimitBanner } from '../FreeLimitBanner';
import { JournalEntry } from './JournalEntry';
import { LoadMoreFooter } from './LoadMoreFooter';

/** About a year of daily writing for each tap. */
const PAGES_PER_SEARCH = 12;
const MAX_QUERY_LENGTH = 100;

export function JournalList({ live }: { live: LoadState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const listed = useAppSelector(selectJournal);
  const { complete } = useAppSelector(selectLoaded);
  const list = useRef<FlashListRef<Reflection>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => searchTerms(deferredQuery), [deferredQuery]);
  const found = useMemo(() => listed.filter(entry => matches(entry, terms)), [listed, terms]);
  const searching = terms.length > 0;
  const older = useAttempt(() => dispatch(loadOlder(searching ? PAGES_PER_SEARCH : 1)));

  function search(text: string) {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const header = (
    <Column gap="md">
      <Loadable state={live} saved />
      {!searching && <FreeLimitBanner />}
      {!searching && <Drafts />}
      {searching && found.length === 0 && (
        <PromptCard
          icon="magnify"
          title={t('journal.list.noMatchTitle')}
          body={t(complete ? 'journal.list.noMatchBody' : 'journal.list.noMatchYetBody')}
        />
      )}
      {/* An empty last child, so that `gap` adds space only when the header has content. */}
      <View />
    </Column>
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
        data={found}
        keyExtractor={reflection => reflection.id}
        renderItem={({ item }) => <JournalEntry reflection={item} terms={terms} />}
        ListHeaderComponent={header}
        ListFooterComponent={
          complete ? null : (
            <LoadMoreFooter
              searching={searching}
              busy={older.busy}
              error={older.error}
              onPress={older.run}
            />
          )
        }
        onEndReached={searching || older.error || live.status === 'offline' ? null : older.run}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.xs, padding: space.md },
});
