import { useNavigation } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Column, Loadable, PromptCard, SkeletonCard } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import type { GuideSummary } from '../../../../libs/domain/content/guide';
import { loadGuide, selectSavedGuide } from '../../../../libs/redux/content/guides';
import { loadOnce } from '../../../../libs/redux/core/liveQuery';
import { selectIsPremium } from '../../../../libs/redux/member/selectors';
import { Article } from '../../shared/article/Article';
import { LayerChoice } from '../../shared/article/LayerChoice';

type Props = PropsWithChildren<{ guide: GuideSummary }>;

function GuideText({ guide, children }: Props) {
  const { t } = useTranslation();
  const { id, revision } = guide;
  // A newer catalogue asks for the text again only if the text has changed.
  const { query } = useMemo(() => ({ revision, query: loadOnce(loadGuide(id)) }), [id, revision]);
  const live = useLive(query);
  const { bodyMarkdown = '', credits = [], language = guide.language } = useAppSelector(state => selectSavedGuide(state, id)) ?? {};
  return (
    <Loadable state={live} saved={!!bodyMarkdown} skeleton={<SkeletonCard lines={8} />}>
      <AppText variant="caption" tone="muted" centered>{t('content.guide.note')}</AppText>
      <LayerChoice markdown={bodyMarkdown} />
      <Article markdown={bodyMarkdown} language={language} />
      {children}
      {credits.length > 0 && (
        <Column gap="xs">
          <AppText variant="label" tone="muted">{t('content.guide.credits')}</AppText>
          {credits.map(credit => <AppText key={credit} variant="caption" tone="muted">{credit}</AppText>)}
        </Column>
      )}
    </Loadable>
  );
}

/** The text of a guide or a course's day, then `children`. Without Premium, paid text gives way to a prompt. */
export function Reader(props: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  return props.guide.premium && !isPremium ? (
    <PromptCard icon="lock-outline" title={t('content.guide.lockedTitle')} body={t('content.guide.lockedBody')}>
      <Button label={t('content.guide.unlock')} onPress={() => navigate('Paywall', { benefit: 'content', reading: props.guide.title })} />
    </PromptCard>
  ) : (
    <GuideText {...props} />
  );
}

export function Withdrawn() {
  const { t } = useTranslation();
  return <PromptCard icon="book-remove-outline" title={t('content.guide.goneTitle')} body={t('content.guide.goneBody')} />;
}
