import type { PropsWithChildren } from 'react';
import { radius, space } from '../../common/metrics';
import type { Tone } from '../../common/palette';
import { themedStyles } from '../../common/theme';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';

interface Props extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  body?: string;
}

/** A slim message above a screen's content. `children` is an optional trailing button. */
export function Banner({ icon, tone = 'accent', title, body, children }: Props) {
  const styles = useStyles();
  return (
    <Row gap="md" role="status" style={styles.banner}>
      <Icon name={icon} tone={tone} size={22} />
      <Column fill style={styles.words}>
        <AppText variant="label">{title}</AppText>
        {body ? (
          <AppText variant="caption" tone="muted">
            {body}
          </AppText>
        ) : null}
      </Column>
      {children}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: { backgroundColor: colors.card, borderRadius: radius.field, paddingHorizontal: space.lg },
  words: { paddingVertical: space.md },
}));
