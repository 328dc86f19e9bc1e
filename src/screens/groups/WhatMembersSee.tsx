import { useTranslation } from 'react-i18next';
import { AppText, Card, Row, TintedIcon } from '../../../libs/components';

const POINTS = [
  { name: 'progress', icon: 'fire' },
  { name: 'profile', icon: 'account-outline' },
  { name: 'never', icon: 'lock-outline' },
] as const;

export function WhatMembersSee() {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText variant="heading" role="heading">
        {t('groups.sharing.title')}
      </AppText>
      {POINTS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <TintedIcon icon={icon} />
          <AppText tone="muted">{t(`groups.sharing.${name}`)}</AppText>
        </Row>
      ))}
      <AppText variant="caption" tone="muted">
        {t('groups.sharing.choice')}
      </AppText>
    </Card>
  );
}
