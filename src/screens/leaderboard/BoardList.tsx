import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../libs/common/metrics';
import {
  AppText,
  Banner,
  Column,
  LiveList,
  Loadable,
  OfflineBanner,
  PromptCard,
  SkeletonCard,
  usePagePadding,
  type LoadState,
} from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import type { Board } from '../../../libs/domain/leaderboard/scores';
import { selectLoweredByLateHolds, selectRows } from '../../../libs/redux/leaderboard/selectors';
import { RankedMember } from './RankedMember';
import { useCramped } from './useCramped';

interface Props {
  board: Board;
  live: LoadState;
  footer: ReactNode;
  onEndReached?(): void;
}

export function BoardList({ board, live, footer, onEndReached }: Props) {
  const { t } = useTranslation();
  const rows = useAppSelector(state => selectRows(state, board));
  const lowered = useAppSelector(state => selectLoweredByLateHolds(state, board));
  const cramped = useCramped();
  const saved = rows !== undefined;
  const pinsBanner = saved && live.status === 'offline';
  return (
    <>
      {pinsBanner && (
        <Column style={styles.banner}>
          <OfflineBanner body={cramped ? '' : undefined} />
        </Column>
      )}
      <LiveList
        keyExtractor={person => person.uid}
        live={live}
        data={rows}
        renderItem={({ item }) => <RankedMember board={board} row={item} />}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
        contentContainerStyle={{ ...usePagePadding(), ...styles.content }}
        ListHeaderComponent={
          <Column gap="md">
            <AppText variant="caption" tone="muted" centered>
              {t(`leaderboard.${board}.about`)}
            </AppText>
            {lowered && (
              <Banner
                icon="clock-outline"
                title={t('leaderboard.late.title')}
                body={t('leaderboard.late.body')}
              />
            )}
            <Loadable
              state={pinsBanner ? { ...live, status: 'ready' } : live}
              saved={saved}
              skeleton={<SkeletonCard lines={6} />}
            >
              {rows?.length === 0 && (
                <PromptCard
                  icon="podium"
                  title={t(`leaderboard.${board}.emptyTitle`)}
                  body={t(`leaderboard.${board}.emptyBody`)}
                />
              )}
            </Loadable>
          </Column>
        }
        ListFooterComponent={
          <Column gap="lg" style={styles.footer}>
            {footer}
          </Column>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { paddingTop: 0 },
  footer: { paddingTop: space.lg },
});
