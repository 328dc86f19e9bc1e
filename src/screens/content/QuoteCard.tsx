import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Banner, Card, Column, IconButton, InlineError, Row, SkeletonCard, TintedIcon } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppSelector } from '../../../libs/core/store';
import { useAttempt } from '../../../libs/core/useAttempt';
import { useLive } from '../../../libs/core/useLive';
import type { Passage } from '../../../libs/domain/content/quote';
import { loadQuotes, selectQuote } from '../../../libs/redux/content/quotes';
import { loadOnce } from '../../../libs/redux/core/liveQuery';
import { selectIsPremium, selectToday } from '../../../libs/redux/member/selectors';

function PassageCard({ passage: { text, source, tradition } }: { passage: Passage }) {
  const { t } = useTranslation();
  const { share } = useServices();
  const sharing = useAttempt(() => share.shareText(t('content.quote.shared', { text, source })));
  return (
    <Card>
      <Row gap="md">
        <TintedIcon icon="format-quote-open" />
        <Column fill>
          <AppText variant="heading" role="heading">
            {t('content.quote.title')}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t(`common.traditions.${tradition}`)}
          </AppText>
        </Column>
        <IconButton
          tinted
          icon="share-variant-outline"
          label={t('content.quote.share')}
          onPress={sharing.run}
        />
      </Row>
      <AppText variant="passage">{text}</AppText>
      <Column>
        <AppText variant="label" tone="accent">
          {source}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('content.quote.rendering')}
        </AppText>
      </Column>
      <InlineError message={sharing.error} />
    </Card>
  );
}

export function QuoteCard() {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const isPremium = useAppSelector(selectIsPremium);
  const quote = useAppSelector(selectQuote);
  const { status, refresh } = useLive(
    useMemo(() => loadOnce(loadQuotes(today, isPremium)), [today, isPremium]),
  );
  if (quote) {
    return <PassageCard passage={quote} />;
  }
  if (status === 'loading') {
    return <SkeletonCard />;
  }
  // No quotes have been published, so a retry would not help.
  if (status === 'ready') {
    return null;
  }
  return (
    <Banner
      icon="format-quote-open"
      title={t('content.quote.title')}
      body={t('content.quote.waiting')}
    >
      <IconButton icon="refresh" label={t('content.quote.retry')} onPress={refresh} />
    </Banner>
  );
}
