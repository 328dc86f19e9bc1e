import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector, useSession } from '../../../libs/core/store';
import { earnsRank } from '../../../libs/domain/leaderboard/ranking';
import type { Board } from '../../../libs/domain/leaderboard/scores';
import { formatList } from '../../../libs/localization/formats';
import { selectOwnRank } from '../../../libs/redux/leaderboard/selectors';
import { selectIsPremium, selectMember } from '../../../libs/redux/practice/member';
import { PlaceRow } from './PlaceRow';

export function OwnPlace({ board }: { board: Board }) {
  const { t } = useTranslation();
  const { uid } = useSession().account;
  const { displayName, publicOnLeaderboard } = useAppSelector(selectMember);
  // The server's word, not an unsent choice: "Not listed" has to be true when it is said.
  const listed = useAppSelector(selectIsPremium) && publicOnLeaderboard;
  const { score, rank } = useAppSelector(state => selectOwnRank(state, board, uid));
  const title = t('leaderboard.own.title');
  const details = earnsRank(board, score)
    ? [t(`leaderboard.${board}.score`, { count: score }), !listed && t('leaderboard.own.unlisted')]
    : [t('leaderboard.own.notYet')];
  const spokenRank = rank !== null && t('leaderboard.rankSpoken', { rank });
  return (
    <View accessible role="group" aria-label={formatList([title, spokenRank, ...details], 'comma')}>
      <PlaceRow
        emphasis="filled"
        rank={rank}
        name={displayName}
        title={title}
        detail={formatList(details, 'dot')}
      />
    </View>
  );
}
