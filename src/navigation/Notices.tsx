import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, space } from '../../libs/common/metrics';
import { themedStyles } from '../../libs/common/theme';
import { Banner, IconButton } from '../../libs/components';
import { useAppDispatch, useAppSelector } from '../../libs/core/store';
import { useAnnouncement } from '../../libs/core/useAnnouncement';
import { noticeDismissed, selectNotice } from '../../libs/redux/noticesSlice';

const GOOD_NEWS_MS = 4_000;

function Notice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);
  const message = notice && t(notice.text, { ...notice.values });
  useAnnouncement(message);

  useEffect(() => {
    if (notice?.tone === 'success') {
      const timer = setTimeout(() => dispatch(noticeDismissed()), GOOD_NEWS_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, notice]);

  if (!notice || !message) {
    return null;
  }
  return (
    <View style={[styles.notice, { marginBottom: insets.bottom }]}>
      <Banner
        icon={notice.tone === 'error' ? 'alert-circle' : 'check-circle'}
        tone={notice.tone}
        title={message}
      >
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.dismiss')}
          onPress={() => dispatch(noticeDismissed())}
        />
      </Banner>
    </View>
  );
}

/** It stays mounted, so that it knows of a keyboard that opened before the notice came. */
export function Notices() {
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, layer]}>
      <Notice />
    </KeyboardAvoidingView>
  );
}

const { layer } = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    marginHorizontal: space.lg,
    // Above the tab bar, and clear of the header's buttons.
    bottom: 72,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
    boxShadow: shadow.raised,
  },
}));
