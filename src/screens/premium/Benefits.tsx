import { useTranslation } from 'react-i18next';
import type { BadgeHue } from '../../../libs/common/palette';
import {
  AppText,
  Column,
  HeroCard,
  Icon,
  ListRow,
  Row,
  RowGroup,
  type IconName,
} from '../../../libs/components';
import { benefitsBesides, type Benefit } from '../../../libs/domain/premium/benefits';

const BADGES: Record<Benefit, { icon: IconName; hue: BadgeHue }> = {
  grace: { icon: 'feather', hue: 'teal' },
  reflections: { icon: 'notebook-heart', hue: 'rose' },
  content: { icon: 'book-open-page-variant', hue: 'violet' },
  leaderboard: { icon: 'podium', hue: 'amber' },
  listing: { icon: 'account-star', hue: 'blue' },
};

/** What the member came to the Paywall for. */
export type Wish = {
  benefit: Benefit;
  /** The title of the locked text that they tried to open. */
  reading?: string;
};

export function WishCard({ benefit, reading }: Wish) {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Column gap="xs">
        <Row>
          <Icon name={BADGES[benefit].icon} size={30} tone="onAccent" />
        </Row>
        <AppText variant="prompt" tone="onAccent" role="heading">
          {reading
            ? t('premium.readOn', { title: reading })
            : t(`premium.benefits.${benefit}.title`)}
        </AppText>
        <AppText tone="onAccent">
          {t(reading ? 'premium.readOnBody' : `premium.benefits.${benefit}.body`)}
        </AppText>
      </Column>
    </HeroCard>
  );
}

export function OtherBenefits({ featured }: { featured: Benefit }) {
  const { t } = useTranslation();
  return (
    <RowGroup title={t('premium.included')} footnote={t('premium.contentNote')}>
      {benefitsBesides(featured).map(benefit => (
        <ListRow
          key={benefit}
          {...BADGES[benefit]}
          title={t(`premium.benefits.${benefit}.title`)}
          description={t(`premium.benefits.${benefit}.body`)}
        />
      ))}
    </RowGroup>
  );
}
