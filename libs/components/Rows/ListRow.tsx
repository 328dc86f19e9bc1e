import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../common/metrics';
import type { BadgeHue, Tone } from '../../common/palette';
import { formatList } from '../../localization/formats';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';
import { IconBadge } from '../Icon/IconBadge';
import { Column, Row } from '../Layout/Layout';
import { PendingNote } from '../Loadable/PendingNote';
import { Touchable } from '../Touchable/Touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  /** Says that the row's value has not reached the server yet. */
  pending?: boolean;
  tone?: Tone;
  icon?: IconName;
  hue?: BadgeHue;
  /** Replaces the icon, such as with an avatar. */
  leading?: ReactNode;
  /** Replaces the chevron. It is inside the row's touch target, so it must not be tappable itself. */
  trailing?: ReactNode;
  accessibilityLabel?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  description,
  pending,
  tone,
  icon,
  hue = 'teal',
  leading,
  trailing,
  accessibilityLabel,
  onPress,
}: ListRowProps) {
  const { t } = useTranslation();
  const content = (
    <Row gap="md" style={styles.row}>
      {icon ? <IconBadge icon={icon} hue={hue} /> : leading}
      <Column fill>
        <AppText variant="row" tone={tone}>
          {title}
        </AppText>
        {description ? (
          <AppText variant="caption" tone="muted">
            {description}
          </AppText>
        ) : null}
        {pending && <PendingNote />}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" tone="muted" />)}
    </Row>
  );
  if (!onPress) {
    return content;
  }
  return (
    <Touchable
      label={
        accessibilityLabel ??
        formatList([title, description, pending && t('common.pending')], 'comma')
      }
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md, minHeight: 56 },
});
