import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, ConfirmSheet } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { notify } from '../../../../libs/redux/core/notices';
import { selectSharedPosition } from '../../../../libs/redux/globe/sharing';
import { selectAlertCount } from '../../../../libs/redux/reminders/selectors';
import { forgetPlace } from '../../../../libs/redux/times/place';

/** Says what depends on the place before forgetting it. */
export function ForgetButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const alertCount = useAppSelector(selectAlertCount);
  const isOnGlobe = useAppSelector(state => !!selectSharedPosition(state));
  const [asking, setAsking] = useState(false);

  function forget() {
    dispatch(forgetPlace());
    dispatch(notify({ text: 'times.place.forgotten', tone: 'success' }));
  }

  return (
    <>
      <Button kind="quietDanger" label={t('times.place.forget')} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          title={t('times.forget.title')}
          body={t('times.forget.body')}
          confirmLabel={t('times.forget.confirm')}
          onConfirm={forget}
          onClose={() => setAsking(false)}
        >
          {alertCount > 0 && <AppText>{t('times.forget.alerts', { count: alertCount })}</AppText>}
          {isOnGlobe && <AppText>{t('times.forget.globe')}</AppText>}
        </ConfirmSheet>
      )}
    </>
  );
}
