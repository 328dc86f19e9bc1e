import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Card, Column, IconButton, InlineError, PendingNote, Row } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAttempt } from '../../../../libs/core/useAttempt';
import { wordingIn, type Quote } from '../../../../libs/domain/content/quote';
import { bookmarksLane, selectBookmarks } from '../../../../libs/redux/content/bookmarks';
import { setFavourite } from '../../../../libs/redux/content/favourites';
import { contentLanguage } from '../../../../libs/redux/content/language';
import { withLanguageNote } from '../../shared/article/languageNote';

export function PassageCard({ quote, title, children }: PropsWithChildren<{ quote: Quote; title?: string }>) {
  const { t } = useTranslation();
  const { share } = useServices();
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector(state => selectBookmarks(state).favourites[quote.quoteId] === true);
  const isPending = useAppSelector(state => bookmarksLane.selectIsPending(state, ({ favourites = {} }) => quote.quoteId in favourites));
  const { text, source, language } = wordingIn(contentLanguage(), quote);
  const tradition = t(`common.traditions.${quote.tradition}`);
  const sharing = useAttempt(() => share.shareText(t('content.quote.shared', { text, source })));
  return (
    <Card>
      <Row>
        <Column fill>
          <AppText variant="heading" role="heading">{title ?? tradition}</AppText>
          {title ? <AppText variant="caption" tone="muted">{tradition}</AppText> : null}
        </Column>
        <IconButton
          tinted
          icon={isFavourite ? 'heart' : 'heart-outline'}
          label={t(isFavourite ? 'content.favourites.remove' : 'content.favourites.add')}
          onPress={() => dispatch(setFavourite(quote, !isFavourite))}
        />
        <IconButton tinted icon="share-variant-outline" label={t('content.quote.share')} onPress={sharing.run} />
      </Row>
      <AppText variant="passage" accessibilityLanguage={language}>{text}</AppText>
      <Column>
        <AppText variant="label" tone="accent">{source}</AppText>
        <AppText variant="caption" tone="muted">{withLanguageNote(t('content.quote.rendering'), language)}</AppText>
      </Column>
      <InlineError message={sharing.error} />
      {isPending && <PendingNote />}
      {children}
    </Card>
  );
}
