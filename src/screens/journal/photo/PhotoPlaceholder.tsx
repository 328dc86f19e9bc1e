import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { useTheme } from '../../../../libs/common/theme';
import { AppText, Button, Column, Icon, type IconName } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { selectOnline } from '../../../../libs/redux/core/statusSlice';
import type { Photo } from './usePhoto';

export function PhotoNotice({
  icon,
  text,
  children,
}: PropsWithChildren<{ icon: IconName; text?: string }>) {
  return (
    <Column gap="xs" centered style={styles.notice}>
      <Icon name={icon} size={28} tone="muted" />
      {text ? (
        <AppText variant="caption" tone="muted" centered>
          {text}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}

/** A spinner or an error, until the photo has loaded. */
export function PhotoPlaceholder({ photo }: { photo: Photo }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const online = useAppSelector(selectOnline);
  if (photo.loaded) {
    return null;
  }
  if (!photo.failed) {
    return (
      <ActivityIndicator
        aria-label={t('journal.photo.loading')}
        color={colors.accent}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <PhotoNotice
      icon={online ? 'image-off-outline' : 'cloud-off-outline'}
      text={t(online ? 'journal.photo.failed' : 'journal.photo.offline')}
    >
      {online && (
        <Button
          compact
          kind="quiet"
          label={t('common.tryAgain')}
          accessibilityLabel={t('journal.photo.reload')}
          onPress={photo.retry}
        />
      )}
    </PhotoNotice>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, justifyContent: 'center', padding: space.md },
});
