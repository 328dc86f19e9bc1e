import { useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { Column, LiveList, Screen, type LoadState } from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import type { Post, PostKey } from '../../../../libs/domain/community/post';
import { report } from '../../../../libs/redux/community/people';
import { ReportSheet } from '../../shared/ReportSheet';
import { PostCard } from './PostCard';

const VIEWABILITY = { minimumViewTime: 1_000, itemVisiblePercentThreshold: 1 };
/** How far beyond the screen cards are drawn, in points. */
const DRAW_AHEAD = 120;

interface Props extends PropsWithChildren {
  posts: PostKey[];
  live: LoadState;
  /** Mounted only once the reader nears it. */
  footer: ReactNode;
}

/** A full-screen list of posts. `children` is its header. */
export function PostList({ posts, live, footer, children }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [reported, setReported] = useState<Post | null>(null);
  const [viewedRows, setViewedRows] = useState<(number | null)[]>([]);
  // FlashList anchors its first visible row. The header is a row so that a new post cannot push it off screen.
  const rows = useMemo(() => ['header' as const, ...posts, 'footer' as const], [posts]);
  const ends = { header: children, footer };
  return (
    <Screen fixed>
      <LiveList
        live={live}
        data={rows}
        keyExtractor={row => (typeof row === 'string' ? row : row.shareId)}
        getItemType={row => (typeof row === 'string' ? row : 'post')}
        renderItem={({ item: row, index }) => (
          <Column gap="lg" style={styles.row}>
            {typeof row === 'string' ? (
              ends[row]
            ) : (
              <PostCard
                postId={row.postId}
                shareId={row.shareId}
                // The header shifts each row by one.
                next={posts[index]}
                viewed={viewedRows.includes(index)}
                onReport={setReported}
              />
            )}
          </Column>
        )}
        firstRows={2}
        maintainVisibleContentPosition={{ disabled: false }}
        drawDistance={DRAW_AHEAD}
        viewabilityConfig={VIEWABILITY}
        onViewableItemsChanged={({ viewableItems }) =>
          setViewedRows(viewableItems.map(row => row.index))
        }
      />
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

const styles = StyleSheet.create({ row: { paddingBottom: space.lg } });
