import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { radius, space } from '../../libs/common/metrics';
import { themedStyles } from '../../libs/common/theme';
import { Banner, IconButton, usePagePadding } from '../../libs/components';
import { useAppDispatch, useAppSelector } from '../../libs/core/store';
import { useAnnouncement } from '../../libs/core/useAnnouncement';
import {
  noticeKey,
  noticeRemoved,
  selectNotices,
  type Notice,
} from '../../libs/redux/core/notices';

const GOOD_NEWS_MS = 4_000;

function NoticeBanner({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const message = t(notice.text, { ...notice.values });
  useAnnouncement(message);

  useEffect(() => {
    if (notice.tone === 'success') {
      const timer = setTimeout(() => dispatch(noticeRemoved(notice)), GOOD_NEWS_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, notice]);

  return (
    <View style={styles.notice}>
      <Banner
        icon={notice.tone === 'error' ? 'alert-circle' : 'check-circle'}
        tone={notice.tone}
        title={message}
      >
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.dismiss')}
          onPress={() => dispatch(noticeRemoved(notice))}
        />
      </Banner>
    </View>
  );
}

function NoticeList({ notices }: { notices: Notice[] }) {
  const styles = useStyles();
  const marginBottom = usePagePadding().paddingBottom - space.xl;
  return useIsFocused() ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.list, { marginBottom }]}
      contentContainerStyle={styles.notices}
    >
      {notices.map(notice => (
        <NoticeBanner key={noticeKey(notice)} notice={notice} />
      ))}
    </ScrollView>
  ) : null;
}

/** They take their own room under the open screen's content, so they cover nothing. */
export function Notices() {
  const notices = useAppSelector(selectNotices);
  return notices.length > 0 ? <NoticeList notices={notices} /> : null;
}

const useStyles = themedStyles(({ colors }) => ({
  list: {
    flexGrow: 0,
    flexShrink: 0,
    maxHeight: '45%',
    width: '100%',
    maxWidth: 600,
    alignSelf: 'center',
  },
  notices: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  notice: {
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
}));
