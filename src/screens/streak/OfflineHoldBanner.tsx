import { useTranslation } from 'react-i18next';
import { OfflineBanner } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useUnhurriedSelector } from '../../../libs/core/useUnhurriedSelector';
import { selectPrayedToday, selectUnsentHolds } from '../../../libs/redux/practice/history';
import { selectOnline } from '../../../libs/redux/statusSlice';

export function OfflineHoldBanner() {
  const { t } = useTranslation();
  const unsent = useUnhurriedSelector(selectUnsentHolds);
  const done = useUnhurriedSelector(selectPrayedToday);
  if (useAppSelector(selectOnline) || (done && !unsent)) {
    return null;
  }
  return (
    <OfflineBanner body={unsent ? t('today.unsent', { count: unsent }) : t('today.offline')} />
  );
}
