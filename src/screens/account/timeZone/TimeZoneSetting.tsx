import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { Column, ZoneQuestion } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { useUnhurriedSelector } from '../../../../libs/core/useUnhurriedSelector';
import { zoneOffer } from '../../../../libs/domain/travel';
import { selectHistory } from '../../../../libs/redux/practice/history';
import { choose, selectTimeZone } from '../../../../libs/redux/practice/member';
import { zoneDeclined } from '../../../../libs/redux/practice/practiceSlice';
import { selectNow, selectPhoneTimeZone } from '../../../../libs/redux/statusSlice';
import { TimeZoneRow } from './TimeZoneRow';

/** Asks for confirmation when the new zone would skip a day that is not marked yet. */
export function TimeZoneSetting() {
  const dispatch = useAppDispatch();
  const current = useAppSelector(selectTimeZone);
  const phoneZone = useAppSelector(selectPhoneTimeZone);
  const history = useUnhurriedSelector(selectHistory);
  const now = useAppSelector(selectNow);
  const [picked, setPicked] = useState<string | null>(null);
  const move = picked === null ? null : zoneOffer(history, now, current, picked);

  function switchTo(timeZone: string) {
    setPicked(null);
    dispatch(choose({ timeZone }));
    // Someone who picks another zone on purpose need not be offered the phone's.
    dispatch(zoneDeclined(timeZone === phoneZone ? null : phoneZone));
  }

  function pick(timeZone: string) {
    if (zoneOffer(history, now, current, timeZone)?.skips) {
      setPicked(timeZone);
    } else {
      switchTo(timeZone);
    }
  }

  return (
    <>
      <TimeZoneRow value={current} onChange={pick} />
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
