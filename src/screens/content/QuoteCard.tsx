import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, IconButton, Row, SkeletonCard } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useLive } from '../../../libs/core/useLive';
import { selectFavouriteIds } from '../../../libs/redux/content/favourites';
import { loadQuotes, selectQuote, selectQuoteChoice, selectRound } from '../../../libs/redux/content/quotes';
import { loadOnce } from '../../../libs/redux/core/liveQuery';
import { PassageCard } from './quotes/PassageCard';
import { QuoteChoiceSheet } from './quotes/QuoteChoice';

function TodaysQuote({ onChoose }: { onChoose(): void }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const round = useAppSelector(selectRound);
  const quote = useAppSelector(selectQuote);
  const choice = useAppSelector(selectQuoteChoice);
  const hasFavourites = useAppSelector(state => selectFavouriteIds(state).length > 0);
  const { status, refresh } = useLive(useMemo(() => loadOnce(loadQuotes(round)), [round]));
  if (choice === 'none') {
    return null;
  }
  if (quote) {
    const label = t(`content.quote.choices.${choice}`);
    return (
      <PassageCard quote={quote} title={t('content.quote.title')}>
        <Row wrap>
          <Button compact kind="secondary" icon="tune-variant" label={label} accessibilityLabel={t('content.quote.change', { choice: label })} onPress={onChoose} />
          {hasFavourites && <Button compact kind="quiet" label={t('content.favourites.open')} onPress={() => navigate('FavouriteQuotes')} />}
        </Row>
      </PassageCard>
    );
  }
  if (status === 'loading') {
    return <SkeletonCard />;
  }
  // No quotes have been published, so a retry would not help.
  if (status === 'ready') {
    return null;
  }
  return (
    <Banner icon="format-quote-open" title={t('content.quote.title')} body={t('content.quote.waiting')}>
      <IconButton icon="refresh" label={t('content.quote.retry')} onPress={refresh} />
    </Banner>
  );
}

export function QuoteCard() {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <TodaysQuote onChoose={() => setChoosing(true)} />
      {choosing && <QuoteChoiceSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
