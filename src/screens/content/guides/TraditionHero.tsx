import { AppText, Column, HeroCard, Icon, Row, TRADITION_BADGES } from '../../../../libs/components';
import type { Tradition } from '../../../../libs/domain/member';

interface Props {
  tradition: Tradition;
  label?: string;
  title: string;
  summary: string;
}

export function TraditionHero({ tradition, label, title, summary }: Props) {
  return (
    <HeroCard>
      <Row>
        <Icon name={TRADITION_BADGES[tradition].icon} size={28} tone="onAccent" />
        {label ? (
          <AppText variant="label" tone="onAccent">
            {label}
          </AppText>
        ) : null}
      </Row>
      <Column gap="sm">
        <AppText variant="title" tone="onAccent" role="heading">
          {title}
        </AppText>
        {summary ? <AppText tone="onAccent">{summary}</AppText> : null}
      </Column>
    </HeroCard>
  );
}
