import { useTranslation } from 'react-i18next';
import { Banner } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { selectGracedYesterday } from '../../../libs/redux/streak/selectors';

export function GraceBanner() {
  const { t } = useTranslation();
  return useAppSelector(selectGracedYesterday) ? (
    <Banner icon="feather" title={t('premium.graced.title')} body={t('premium.graced.body')} />
  ) : null;
}
