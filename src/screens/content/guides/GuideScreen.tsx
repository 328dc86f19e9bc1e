import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Loadable, PromptCard, Screen, SkeletonCard } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import type { GuideSummary } from '../../../../libs/domain/content/guide';
import { loadGuide, selectGuidesOf, selectGuideSummary, selectSavedGuide } from '../../../../libs/redux/content/guides';
import { loadOnce } from '../../../../libs/redux/core/liveQuery';
import { selectIsPremium } from '../../../../libs/redux/member/selectors';
import { Article } from '../../shared/article/Article';
import { LayerChoice } from '../../shared/article/LayerChoice';
import { GuideRows } from './GuideRows';
import { TraditionHero } from './TraditionHero';

function GuideText({ id }: { id: string }) {
  const { t } = useTranslation();
  const live = useLive(useMemo(() => loadOnce(loadGuide(id)), [id]));
  const markdown = useAppSelector(state => selectSavedGuide(state, id)?.bodyMarkdown);
  return (
    <Loadable state={live} saved={!!markdown} skeleton={<SkeletonCard lines={8} />}>
      <LayerChoice markdown={markdown ?? ''} />
      <Article markdown={markdown ?? ''} />
      <AppText variant="caption" tone="muted" centered>
        {t('content.guide.note')}
      </AppText>
    </Loadable>
  );
}

function LockedPrompt() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <PromptCard
      icon="lock-outline"
      title={t('content.guide.lockedTitle')}
      body={t('content.guide.lockedBody')}
    >
      <Button
        label={t('content.guide.unlock')}
        onPress={() => navigate('Paywall', { benefit: 'content' })}
      />
    </PromptCard>
  );
}

function Reader({
  guide: { id, tradition, title, summary, premium },
}: {
  guide: GuideSummary;
}) {
  const { t } = useTranslation();
  const isPremium = useAppSelector(selectIsPremium);
  const traditionGuides = useAppSelector(state => selectGuidesOf(state, tradition));
  return (
    <>
      <TraditionHero
        tradition={tradition}
        label={t(`common.traditions.${tradition}`)}
        title={title}
        summary={summary}
      />
      {premium && !isPremium ? <LockedPrompt /> : <GuideText id={id} />}
      <GuideRows title={t('content.guide.more')} guides={traditionGuides.filter(guide => guide.id !== id)} />
    </>
  );
}

export function GuideScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const summary = useAppSelector(state => selectGuideSummary(state, id));
  return (
    // The key resets the scroll position when another guide opens.
    <Screen key={id}>
      {summary ? (
        <Reader guide={summary} />
      ) : (
        <PromptCard
          icon="book-remove-outline"
          title={t('content.guide.goneTitle')}
          body={t('content.guide.goneBody')}
        />
      )}
    </Screen>
  );
}
