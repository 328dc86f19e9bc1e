import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Avatar, Card, Column, Flame, Icon, Row } from '../../../../libs/components';
import type { Practice } from '../../../../libs/domain/community/people';
import { formatLabeled, formatList, formatNumber } from '../../../../libs/localization/formats';

function Figure({ label, days, children }: PropsWithChildren<{ label: string; days: number }>) {
  const figure = formatNumber(days);
  return (
    <Column fill centered accessible role="group" aria-label={formatLabeled(label, figure)}>
      <Row gap="xs">
        {children}
        <AppText variant="prompt">{figure}</AppText>
      </Row>
      <AppText variant="caption" tone="muted" centered>
        {label}
      </AppText>
    </Column>
  );
}

interface Props extends PropsWithChildren {
  name: string;
  practice: Practice | null;
  followsViewer?: boolean;
}

export function ProfileCard({ name, practice, followsViewer, children }: Props) {
  const { t } = useTranslation();
  const facts = [
    practice?.tradition && t(`common.traditions.${practice.tradition}`),
    followsViewer && t('community.profile.followsYou'),
  ].filter(Boolean);
  return (
    <Card>
      <Column gap="sm" centered>
        <Avatar large name={name} />
        <AppText variant="prompt" role="heading" centered>
          {name}
        </AppText>
        {facts.length > 0 && (
          <AppText tone="muted" centered>
            {formatList(facts, 'dot')}
          </AppText>
        )}
      </Column>
      {practice && (
        <Row>
          <Figure label={t('community.profile.streak')} days={practice.streak}>
            <Flame size={22} />
          </Figure>
          <Figure label={t('community.profile.longest')} days={practice.longest}>
            <Icon name="star-four-points" tone="accent" />
          </Figure>
        </Row>
      )}
      {children}
    </Card>
  );
}
