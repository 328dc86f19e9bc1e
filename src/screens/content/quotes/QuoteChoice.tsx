import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet, ListRow } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { QUOTE_CHOICES } from '../../../../libs/domain/content/bookmarks';
import { bookmarksLane, changeBookmarks } from '../../../../libs/redux/content/bookmarks';
import { selectQuoteChoice } from '../../../../libs/redux/content/quotes';
import { selectMember } from '../../../../libs/redux/member/selectors';

export function QuoteChoiceSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const choice = useAppSelector(selectQuoteChoice);
  const tradition = useAppSelector(state => selectMember(state).tradition);
  const descriptions = {
    all: t('content.quote.allAbout'),
    mine: t(tradition ? `common.traditions.${tradition}` : 'content.quote.noTradition'),
    none: t('content.quote.noneAbout'),
  };
  return (
    <ChoiceSheet
      onClose={onClose}
      title={t('content.quote.choose')}
      value={choice}
      options={QUOTE_CHOICES.map(value => ({ value, label: t(`content.quote.choices.${value}`), description: descriptions[value] }))}
      onChoose={quotesFrom => dispatch(changeBookmarks({ quotesFrom }))}
    />
  );
}

export function QuoteChoiceRow() {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const choice = useAppSelector(selectQuoteChoice);
  const isPending = useAppSelector(state => bookmarksLane.selectIsPending(state, change => 'quotesFrom' in change));
  return (
    <>
      <ListRow
        icon="format-quote-open"
        hue="rose"
        title={t('content.quote.title')}
        description={t(`content.quote.choices.${choice}`)}
        pending={isPending}
        onPress={() => setChoosing(true)}
      />
      {choosing && <QuoteChoiceSheet onClose={() => setChoosing(false)} />}
    </>
  );
}
