import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, TintedIcon, TRADITION_BADGES } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import type { GuideSummary } from '../../../../libs/domain/content/guide';
import { selectIsPremium } from '../../../../libs/redux/member/selectors';
import { KIND_ICONS } from './icons';

function GuideRow({ guide }: { guide: GuideSummary }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isPremium = useAppSelector(selectIsPremium);
  const row = {
    title: guide.title,
    icon: KIND_ICONS[guide.kind],
    hue: TRADITION_BADGES[guide.tradition].hue,
  };
  const words = {
    title: guide.title,
    minutes: guide.minutes,
    kind: t(`content.guide.kinds.${guide.kind}`),
  };
  return guide.premium && !isPremium ? (
    <ListRow
      {...row}
      description={t('content.guide.lockedAbout', words)}
      accessibilityLabel={t('content.guide.lockedSpoken', words)}
      trailing={<TintedIcon icon="lock-outline" />}
      onPress={() => navigate('Paywall', { benefit: 'content' })}
    />
  ) : (
    <ListRow
      {...row}
      description={t('content.guide.about', words)}
      accessibilityLabel={t('content.guide.spoken', words)}
      onPress={() => navigate('Guide', { id: guide.id })}
    />
  );
}

export function GuideRows({ title, guides }: { title?: string; guides: GuideSummary[] }) {
  return guides.length > 0 ? (
    <RowGroup title={title}>
      {guides.map(guide => (
        <GuideRow key={guide.id} guide={guide} />
      ))}
    </RowGroup>
  ) : null;
}
