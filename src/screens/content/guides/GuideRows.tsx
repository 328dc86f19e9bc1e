import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, TintedIcon, TRADITION_BADGES } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import type { GuideSummary } from '../../../../libs/domain/content/guide';
import { selectIsPremium } from '../../../../libs/redux/member/selectors';
import { withLanguageNote } from '../../shared/article/languageNote';
import { KIND_ICONS } from './icons';

interface RowProps {
  guide: GuideSummary;
  finished?: boolean;
  onOpen(): void;
}

/** A guide or a course's day. A locked one opens the Paywall. */
export function GuideRow({ guide, finished, onOpen }: RowProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isLocked = !useAppSelector(selectIsPremium) && guide.premium;
  const state = finished ? 'finished' : isLocked ? 'locked' : 'open';
  const words = { title: guide.title, count: guide.minutes, kind: t(`content.guide.kinds.${guide.kind}`, { number: guide.order }) };
  return (
    <ListRow
      title={guide.title}
      icon={finished ? 'check-bold' : KIND_ICONS[guide.kind]}
      hue={TRADITION_BADGES[guide.tradition].hue}
      description={withLanguageNote(t(`content.guide.about.${state}`, words), guide.language)}
      accessibilityLabel={withLanguageNote(t(`content.guide.spoken.${state}`, words), guide.language)}
      trailing={isLocked ? <TintedIcon icon="lock-outline" /> : undefined}
      onPress={isLocked ? () => navigate('Paywall', { benefit: 'content', reading: guide.title }) : onOpen}
    />
  );
}

export function GuideRows({ title, guides }: { title?: string; guides: GuideSummary[] }) {
  const { navigate } = useNavigation();
  return guides.length > 0 ? (
    <RowGroup title={title}>
      {guides.map(guide => (
        <GuideRow key={guide.id} guide={guide} onOpen={() => navigate('Guide', { id: guide.id })} />
      ))}
    </RowGroup>
  ) : null;
}
