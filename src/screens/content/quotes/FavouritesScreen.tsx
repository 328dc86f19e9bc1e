import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { Banner, Column, LiveList, Loadable, PromptCard, Screen } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import type { Quote } from '../../../../libs/domain/content/quote';
import { loadFavourites, selectFavouriteIds, selectFavourites } from '../../../../libs/redux/content/favourites';
import { loadOnce } from '../../../../libs/redux/core/liveQuery';
import { PassageCard } from './PassageCard';

const renderQuote = ({ item }: { item: Quote }) => (
  <Column style={styles.spaced}>
    <PassageCard key={item.quoteId} quote={item} />
  </Column>
);

export function FavouritesScreen() {
  const { t } = useTranslation();
  const ids = useAppSelector(selectFavouriteIds);
  // A card stays until the screen closes, so that a slip of the thumb can be undone.
  const [shown, setShown] = useState({ ids, query: loadOnce(loadFavourites) });
  const arrived = ids.filter(id => !shown.ids.includes(id));
  if (arrived.length > 0) {
    setShown({ ids: [...arrived, ...shown.ids], query: loadOnce(loadFavourites) });
  }
  const live = useLive(shown.query);
  const { locked, readable } = useAppSelector(selectFavourites);
  const saved = useAppSelector(state => state.content.favourites);
  const quotes = shown.ids.flatMap(id => saved.find(quote => quote.quoteId === id) ?? []);
  return (
    <Screen fixed>
      <LiveList
        live={live}
        data={quotes}
        keyExtractor={quote => quote.quoteId}
        renderItem={renderQuote}
        ListHeaderComponent={
          <Column gap="lg">
            <Loadable state={live} saved={quotes.length > 0 || readable.length === 0}>
              {locked > 0 && <Banner icon="lock-outline" title={t('content.favourites.lockedTitle')} body={t('content.favourites.locked', { count: locked })} />}
              {quotes.length + locked === 0 && <PromptCard icon="heart-outline" title={t('content.favourites.emptyTitle')} body={t('content.favourites.emptyBody')} />}
            </Loadable>
          </Column>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { paddingTop: space.lg } });
