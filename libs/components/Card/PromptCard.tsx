import type { PropsWithChildren } from 'react';
import { AppText } from '../AppText/AppText';
import type { IconName } from '../Icon/Icon';
import { TintedIcon } from '../Icon/IconBadge';
import { Column } from '../Layout/Layout';
import { Card } from './Card';

interface Props extends PropsWithChildren {
  icon: IconName;
  title: string;
  body: string;
}

/** An empty or error state. `children` are its buttons. */
export function PromptCard({ icon, title, body, children }: Props) {
  return (
    <Card>
      <Column gap="sm" centered>
        <TintedIcon icon={icon} large />
        <AppText variant="prompt" role="heading" centered>
          {title}
        </AppText>
        <AppText tone="muted" centered>
          {body}
        </AppText>
      </Column>
      {children}
    </Card>
  );
}
