import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { Column, ZoneQuestion } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useDeferredSelector } from '../../../../libs/core/useDeferredSelector';
import { zoneOffer } from '../../../../libs/domain/travel';
import { selectNow } from '../../../../libs/redux/core/statusSlice';
import {
  selectChoicePending,
  selectTimeZone,
  selectToday,
} from '../../../../libs/redux/member/selectors';
import { updateMember } from '../../../../libs/redux/member/updateMember';
import { selectHistory } from '../../../../libs/redux/streak/selectors';
import { TimeZoneRow } from './TimeZoneRow';

/** Asks for confirmation when the new zone would skip a day that is not marked yet. */
export function TimeZoneSetting() {
  const dispatch = useAppDispatch();
  const current = useAppSelector(selectTimeZone);
  const history = useDeferredSelector(selectHistory);
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const pending = useAppSelector(state => selectChoicePending(state, 'timeZone'));
  const [picked, setPicked] = useState<string | null>(null);
  const move = picked === null ? null : zoneOffer(history, now, current, picked, today);

  function switchTo(timeZone: string) {
    setPicked(null);
    dispatch(updateMember({ timeZone }));
  }

  function pick(timeZone: string) {
    if (zoneOffer(history, now, current, timeZone, today)?.skips) {
      setPicked(timeZone);
    } else {
      switchTo(timeZone);
    }
  }

  return (
    <>
      <TimeZoneRow value={current} pending={pending} onChange={pick} />
      {move && (
        <Column gap="md" style={styles.question}>
          <ZoneQuestion
            offer={move}
            onSwitch={() => switchTo(move.to)}
            onKeep={() => setPicked(null)}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ question: { padding: space.lg, paddingTop: 0 } });
