import { useTranslation } from 'react-i18next';
import { Banner, OfflineBanner } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useDeferredSelector } from '../../../libs/core/useDeferredSelector';
import { selectOnline } from '../../../libs/redux/core/statusSlice';
import {
  holdsLane,
  selectPrayedToday,
  selectUnsentHolds,
} from '../../../libs/redux/streak/selectors';

export function OfflineHoldBanner() {
  const { t } = useTranslation();
  const unsent = useDeferredSelector(selectUnsentHolds);
  const done = useDeferredSelector(selectPrayedToday);
  const pending = useAppSelector(holdsLane.selectIsPending);
  if (!useAppSelector(selectOnline)) {
    const otherwise = done ? 'common.offlineSaved' : 'today.offline';
    return <OfflineBanner body={unsent ? t('today.unsent', { count: unsent }) : t(otherwise)} />;
  }
  return pending ? (
    <Banner
      icon="cloud-upload-outline"
      tone="warning"
      title={t('common.pending')}
      body={t('today.pending')}
    />
  ) : null;
}
