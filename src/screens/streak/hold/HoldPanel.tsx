import { useCallback, useDeferredValue, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText, Column } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useAnnouncement } from '../../../../libs/core/useAnnouncement';
import type { RootState } from '../../../../libs/redux/core/types';
import { markToday } from '../../../../libs/redux/streak/holds';
import {
  selectHistoryCurrent,
  selectPrayedToday,
  selectStreak,
} from '../../../../libs/redux/streak/selectors';
import { HoldRing } from './HoldRing';

function selectHoldState(state: RootState) {
  if (selectPrayedToday(state)) {
    return 'done';
  }
  const { current, total } = selectStreak(state);
  if (total === 0) {
    return 'first';
  }
  if (current > 0) {
    return 'continuing';
  }
  return selectHistoryCurrent(state) ? 'returning' : 'unconfirmed';
}

/** The hold ring and its caption. `children` appear once the day is marked. */
export function HoldPanel({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const holdState = useAppSelector(selectHoldState);
  const done = holdState === 'done';
  const deferredDone = useDeferredValue(done);
  useAnnouncement(deferredDone ? t('today.hold.doneTitle') : null);
  const { height } = useWindowDimensions();
  const complete = useCallback(
    (heldForMs: number) => {
      dispatch(markToday(heldForMs));
    },
    [dispatch],
  );
  return (
    <Column gap="lg" centered style={styles.panel}>
      <HoldRing size={height < 700 ? 156 : 200} done={done} onComplete={complete} />
      <Column gap="xs">
        <AppText variant="prompt" centered>
          {t(done ? 'today.hold.doneTitle' : 'today.hold.title')}
        </AppText>
        <AppText centered>{t(`today.hold.${holdState}`)}</AppText>
      </Column>
      {deferredDone && children}
    </Column>
  );
}

const styles = StyleSheet.create({ panel: { padding: space.md } });
