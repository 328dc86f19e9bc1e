import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../libs/common/metrics';
import { Column, Screen, Segments } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { BOARDS, type Board } from '../../../libs/domain/leaderboard/scores';
import { selectIsPremium } from '../../../libs/redux/member/selectors';
import { FreeBoard } from './FreeBoard';
import { FullBoard } from './FullBoard';

export function LeaderboardScreen() {
  const { t } = useTranslation();
  const [board, setBoard] = useState<Board>('today');
  const ShownBoard = useAppSelector(selectIsPremium) ? FullBoard : FreeBoard;
  return (
    <Screen fixed>
      <Column style={styles.tabs}>
        <Segments<Board>
          label={t('leaderboard.period')}
          options={BOARDS.map(value => ({ value, label: t(`leaderboard.${value}.tab`) }))}
          value={board}
          onChange={setBoard}
        />
      </Column>
      <ShownBoard key={board} board={board} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
