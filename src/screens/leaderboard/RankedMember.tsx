import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../libs/common/metrics';
import { Column, Flame, Touchable } from '../../../libs/components';
import { useAppSelector, useSession } from '../../../libs/core/store';
import type { RankedRow } from '../../../libs/domain/leaderboard/ranking';
import type { Board } from '../../../libs/domain/leaderboard/scores';
import { formatList } from '../../../libs/localization/formats';
import { selectMember } from '../../../libs/redux/member/selectors';
import { RankRow } from './RankRow';

/** The first three ranks get a flame. */
const FLAME_SIZES: Record<number, number> = { 1: 34, 2: 28, 3: 22 };

export function RankedMember({ board, row }: { board: Board; row: RankedRow }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { uid, displayName, rank, score } = row;
  const own = useSession().account.uid === uid;
  // A blocked person's name is hidden. Their row stays, so that no rank is skipped.
  const blocked = useAppSelector(state => selectMember(state).blockedIds.includes(uid));
  const title = blocked ? t('leaderboard.blocked') : displayName;
  const details = [t(`leaderboard.${board}.score`, { count: score }), own && t('leaderboard.you')];
  const flameSize = score > 0 && FLAME_SIZES[rank];
  return (
    <Touchable
      label={formatList([t('leaderboard.rankSpoken', { rank }), title, ...details], 'comma')}
      onPress={() => navigate('Profile', { uid, displayName })}
      style={styles.item}
    >
      <RankRow
        rank={rank}
        name={blocked ? '–' : displayName}
        title={title}
        detail={formatList(details, 'dot')}
        emphasis={own ? 'outlined' : undefined}
        trailing={
          flameSize ? (
            <Column centered style={styles.flame}>
              <Flame size={flameSize} />
            </Column>
          ) : null
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { marginTop: space.sm },
  flame: { width: FLAME_SIZES[1] },
});
