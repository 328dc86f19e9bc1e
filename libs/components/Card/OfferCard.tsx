import type { PropsWithChildren } from 'react';
import { AppText } from '../AppText/AppText';
import type { IconName } from '../Icon/Icon';
import { TintedIcon } from '../Icon/IconBadge';
import { Column, Row } from '../Layout/Layout';
import { Card } from './Card';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  body: string;
}

/** Something that the app offers unasked. `children` are its compact buttons. */
export function OfferCard({ icon, title, body, children }: Props) {
  return (
    <Card tile>
      <Row gap="md">
        <TintedIcon icon={icon} />
        <Column fill>
          <AppText variant="row" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" tone="muted">
            {body}
          </AppText>
        </Column>
      </Row>
      <Row wrap>{children}</Row>
    </Card>
  );
}
