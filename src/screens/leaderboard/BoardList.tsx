import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../libs/common/metrics';
import {
  Column,
  LiveList,
  Loadable,
  PromptCard,
  SkeletonCard,
  type LoadState,
} from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import type { Board } from '../../../libs/domain/leaderboard/scores';
import { selectRows } from '../../../libs/redux/leaderboard/selectors';
import { RankedMember } from './RankedMember';

interface Props {
  board: Board;
  live: LoadState;
  footer: ReactNode;
  onEndReached?(): void;
}

export function BoardList({ board, live, footer, onEndReached }: Props) {
  const { t } = useTranslation();
  const rows = useAppSelector(state => selectRows(state, board));
  return (
    <LiveList
      keyExtractor={person => person.uid}
      live={live}
      data={rows}
      renderItem={({ item }) => <RankedMember board={board} row={item} />}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <Column gap="md">
          <Loadable state={live} saved={rows !== undefined} skeleton={<SkeletonCard lines={6} />}>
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
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: space.lg },
});
