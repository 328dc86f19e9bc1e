import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText } from '../../../../libs/components';
import { useDeferredSelector } from '../../../../libs/core/useDeferredSelector';
import type { RootState } from '../../../../libs/redux/core/types';
import { selectToday } from '../../../../libs/redux/member/selectors';
import { selectIsRestDay, selectRunAcrossRest } from '../../../../libs/redux/rest/selectors';
import {
  selectHistoryCurrent,
  selectHistoryKnown,
  selectPrayedToday,
  selectStreak,
} from '../../../../libs/redux/streak/selectors';

function selectHint(state: RootState) {
  const { total } = selectStreak(state);
  const known = selectHistoryKnown(state);
  if (selectPrayedToday(state)) {
    return known && total === 1 ? 'firstDone' : null;
  }
  if (selectIsRestDay(state)(selectToday(state))) {
    return null;
  }
  if (total === 0) {
    return known ? 'first' : null;
  }
  if (selectRunAcrossRest(state) > 0) {
    return null;
  }
  return selectHistoryCurrent(state) ? 'returning' : 'unconfirmed';
}

/** A line for the days that need one. An ordinary day has none, and a rest day has its own banner. */
export function HoldHint() {
  const { t } = useTranslation();
  const hint = useDeferredSelector(selectHint);
  return hint ? (
    <AppText centered style={styles.hint}>
      {t(`today.hold.${hint}`)}
    </AppText>
  ) : null;
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.xl } });
