import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import {
  Column,
  LiveList,
  Loadable,
  OfflineBanner,
  Screen,
  type LoadState,
} from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import type { FeedRow } from '../../../../libs/domain/community/feedRows';
import type { Post } from '../../../../libs/domain/community/post';
import { report } from '../../../../libs/redux/community/people';
import { ReportSheet } from '../../shared/ReportSheet';
import { PostCard } from './PostCard';
import { PrayedRow } from './PrayedRow';

// A long feed has large pages, which take longer to come. A short one should not read what nobody will see.
const LONG_FEED = 100;
const SCREENS_AHEAD = { short: 0.3, long: 5 };

interface Props extends PropsWithChildren {
  rows: FeedRow[];
  live: LoadState;
  /** Whether the rows are known, even if there are none. */
  saved: boolean;
  header: ReactNode;
  /** Under the header, once the rows are known. */
  intro: ReactNode;
  footer?: ReactNode;
  onNearEnd?(): void;
}

/** A full-screen list of posts. `children` stay mounted however far it scrolls. */
export function PostList({ rows, live, saved, header, intro, footer, onNearEnd, children }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [reported, setReported] = useState<Post | null>(null);
  const pinsBanner = saved && live.status === 'offline';
  // FlashList anchors its first visible row. The header is a row so that a new post cannot push it off screen.
  const data = [
    { kind: 'header' as const, key: 'header' },
    ...rows,
    // A new footer for each page, or the list would follow the old one down.
    { kind: 'footer' as const, key: `after ${rows.at(-1)?.key}` },
  ];
  const ends = {
    header: (
      <>
        {header}
        <Loadable state={pinsBanner ? { ...live, status: 'ready' } : live} saved={saved}>
          {intro}
        </Loadable>
      </>
    ),
    footer,
  };
  return (
    <Screen fixed>
      {pinsBanner && (
        <Column style={styles.banner}>
          <OfflineBanner />
        </Column>
      )}
      <LiveList
        live={live}
        data={data}
        keyExtractor={row => row.key}
        getItemType={row => row.kind}
        renderItem={({ item: row }) =>
          row.kind === 'prayed' ? (
            <PrayedRow
              post={row.post}
              date={row.date}
              spansMidnight={row.spansMidnight}
              isFirst={row.isFirst}
              isLast={row.isLast}
            />
          ) : (
            <Column gap="lg" style={styles.row}>
              {row.kind === 'post' ? (
                <PostCard post={row.post} onReport={setReported} />
              ) : (
                ends[row.kind]
              )}
            </Column>
          )
        }
        onEndReached={onNearEnd}
        onEndReachedThreshold={rows.length < LONG_FEED ? SCREENS_AHEAD.short : SCREENS_AHEAD.long}
        maintainVisibleContentPosition={{ disabled: false }}
      />
      {children}
      {reported && (
        <ReportSheet
          title={t('community.report.postTitle')}
          onSend={reason =>
            dispatch(report({ uid: reported.userId, postId: reported.postId, reason }))
          }
          onClose={() => setReported(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: space.lg },
  banner: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
