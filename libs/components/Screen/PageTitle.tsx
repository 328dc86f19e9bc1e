import type { PropsWithChildren } from 'react';
import { AppText } from '../AppText/AppText';
import { Column, Row } from '../Layout/Layout';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** The large title of a tab's first screen. Its children are actions beside it. */
export function PageTitle({ title, subtitle, children }: Props) {
  return (
    <Row>
      <Column fill>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}
