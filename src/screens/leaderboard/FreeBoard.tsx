import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, PromptCard, RowGroup } from '../../../libs/components';
import type { Board } from '../../../libs/domain/leaderboard/scores';
import { BoardList } from './BoardList';
import { LeaderboardSwitch } from './LeaderboardSwitch';
import { OwnRank } from './OwnRank';
import { useStandings } from './useStandings';

export function FreeBoard({ board }: { board: Board }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const live = useStandings(board);
  return (
    <BoardList
      board={board}
      live={live}
      footer={
        <>
          <OwnRank board={board} />
          <PromptCard
            icon="lock-outline"
            title={t('leaderboard.unlock.title')}
            body={t('leaderboard.unlock.body')}
          >
            <Button
              kind="secondary"
              label={t('leaderboard.unlock.action')}
              onPress={() => navigate('Paywall', { benefit: 'leaderboard' })}
            />
          </PromptCard>
          <RowGroup>
            <LeaderboardSwitch />
          </RowGroup>
        </>
      }
    />
  );
}
