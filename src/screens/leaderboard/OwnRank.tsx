import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector, useSession } from '../../../libs/core/store';
import { earnsRank } from '../../../libs/domain/leaderboard/ranking';
import type { Board } from '../../../libs/domain/leaderboard/scores';
import { formatList } from '../../../libs/localization/formats';
import { selectOwnRank } from '../../../libs/redux/leaderboard/selectors';
import { selectIsPremium, selectMember } from '../../../libs/redux/member/selectors';
import { RankRow } from './RankRow';

export function OwnRank({ board }: { board: Board }) {
  const { t } = useTranslation();
  const { uid } = useSession().account;
  const { displayName, publicOnLeaderboard } = useAppSelector(selectMember);
  // Uses the confirmed value, not a pending change, so that "Not listed" never shows while still listed.
  const listed = useAppSelector(selectIsPremium) && publicOnLeaderboard;
  const { score, rank } = useAppSelector(state => selectOwnRank(state, board, uid));
  const title = t('leaderboard.own.title');
  const details = earnsRank(board, score)
    ? [t(`leaderboard.${board}.score`, { count: score }), !listed && t('leaderboard.own.unlisted')]
    : [t('leaderboard.own.notYet')];
  const spokenRank = rank !== null && t('leaderboard.rankSpoken', { rank });
  return (
    <View accessible role="group" aria-label={formatList([title, spokenRank, ...details], 'comma')}>
      <RankRow
        emphasis="filled"
        rank={rank}
        name={displayName}
        title={title}
        detail={formatList(details, 'dot')}
      />
    </View>
  );
}
