import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../libs/components';
import { useAppDispatch, useAppSelector, useSession } from '../../../libs/core/store';
import { formatDate } from '../../../libs/domain/localDate';
import { zoneCity, zoneOffer } from '../../../libs/domain/travel';
import { selectHistory } from '../../../libs/redux/practice/history';
import { choose, selectTimeZone } from '../../../libs/redux/practice/member';
import { zoneDeclined } from '../../../libs/redux/practice/practiceSlice';
import { selectNow, selectPhoneTimeZone } from '../../../libs/redux/statusSlice';
import { TimeZoneRow } from '../Onboarding/TimeZoneRow';

/** Asks first when the change would jump over an unmarked day. */
export function ZoneRow() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { store } = useSession();
  const current = useAppSelector(selectTimeZone);
  const phoneZone = useAppSelector(selectPhoneTimeZone);
  const [move, setMove] = useState<ReturnType<typeof zoneOffer>>(null);

  function switchTo(timeZone: string) {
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
      {move?.skips && (
        <ConfirmSheet
          title={t('today.zone.switch', { to: zoneCity(move.to) })}
          body={t('today.zone.skips', {
            from: zoneCity(move.from),
            day: formatDate(move.skips, 'dddd'),
          })}
          confirmLabel={t('today.zone.switchAnyway')}
          onConfirm={() => switchTo(move.to)}
          onClose={() => setMove(null)}
        />
      )}
    </>
  );
}
