import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../libs/common/metrics';
import { Column, IconButton, Row, Sheet } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import type { Board } from '../../../libs/domain/leaderboard/scores';
import { selectOptedIn } from '../../../libs/redux/leaderboard/listing';
import { LeaderboardSwitch } from './LeaderboardSwitch';
import { OwnRank } from './OwnRank';

/** The member's own rank, pinned below the list, with a button for the opt-in switch. */
export function PinnedRank({ board }: { board: Board }) {
  const { t } = useTranslation();
  const optedIn = useAppSelector(selectOptedIn);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Row style={styles.pinned}>
        <Column fill>
          <OwnRank board={board} />
        </Column>
        <IconButton
          tinted
          icon={optedIn ? 'eye-outline' : 'eye-off-outline'}
          label={t('leaderboard.own.choose')}
          onPress={() => setChoosing(true)}
        />
      </Row>
      {choosing && (
        <Sheet title={t('leaderboard.own.choose')} onClose={() => setChoosing(false)}>
          <View style={styles.edgeToEdge}>
            <LeaderboardSwitch />
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  edgeToEdge: { marginHorizontal: -space.lg },
});
