import { useTranslation } from 'react-i18next';
import type { BadgeHue } from '../../../libs/common/palette';
import {
  AppText,
  Column,
  HeroCard,
  Icon,
  ListRow,
  RowGroup,
  type IconName,
} from '../../../libs/components';
import { BENEFITS, type Benefit } from '../../../libs/domain/premium/benefits';

const BADGES: Record<Benefit, { icon: IconName; hue: BadgeHue }> = {
  grace: { icon: 'feather', hue: 'teal' },
  reflections: { icon: 'notebook-heart', hue: 'rose' },
  content: { icon: 'book-open-page-variant', hue: 'violet' },
  leaderboard: { icon: 'podium', hue: 'amber' },
  listing: { icon: 'account-star', hue: 'blue' },
};

/** Every Premium benefit. `featured` is the one that opened the paywall, and comes first. */
export function Benefits({ featured }: { featured: Benefit }) {
  const { t } = useTranslation();
  return (
    <>
      <HeroCard>
        <Column gap="xs">
          <Icon name={BADGES[featured].icon} size={30} tone="onAccent" />
          <AppText variant="prompt" tone="onAccent" role="heading">
            {t(`premium.benefits.${featured}.title`)}
          </AppText>
          <AppText tone="onAccent">{t(`premium.benefits.${featured}.body`)}</AppText>
        </Column>
      </HeroCard>
      <RowGroup title={t('premium.included')} footnote={t('premium.contentNote')}>
        {BENEFITS.filter(benefit => benefit !== featured).map(benefit => (
          <ListRow
            key={benefit}
            {...BADGES[benefit]}
            title={t(`premium.benefits.${benefit}.title`)}
            description={t(`premium.benefits.${benefit}.body`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
