import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../libs/common/metrics';
import { Column } from '../../../libs/components';
import { useAppDispatch, useAppSelector, useSession } from '../../../libs/core/store';
import { zoneOffer, type ZoneOffer } from '../../../libs/domain/travel';
import { selectHistory } from '../../../libs/redux/practice/history';
import { choose, selectTimeZone } from '../../../libs/redux/practice/member';
import { zoneDeclined } from '../../../libs/redux/practice/practiceSlice';
import { selectNow, selectPhoneTimeZone } from '../../../libs/redux/statusSlice';
import { TimeZoneRow } from '../Onboarding/TimeZoneRow';
import { ZoneQuestion } from '../Today/ZoneQuestion';

/** Asks first when the change would jump over an unmarked day. */
export function ZoneRow() {
  const dispatch = useAppDispatch();
  const { store } = useSession();
  const current = useAppSelector(selectTimeZone);
  const phoneZone = useAppSelector(selectPhoneTimeZone);
  const [move, setMove] = useState<ZoneOffer | null>(null);

  function switchTo(timeZone: string) {
    setMove(null);
    dispatch(choose({ timeZone }));
    // Someone who picks another zone on purpose need not be offered the phone's.
    dispatch(zoneDeclined(timeZone === phoneZone ? null : phoneZone));
  }

  function pick(timeZone: string) {
    const state = store.getState();
    const offer = zoneOffer(selectHistory(state), selectNow(state), current, timeZone);
    if (offer?.skips) {
      setMove(offer);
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
            onKeep={() => setMove(null)}
          />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ question: { padding: space.lg, paddingTop: 0 } });
