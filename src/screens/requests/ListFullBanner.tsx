import { useTranslation } from 'react-i18next';
import { Banner } from '../../../libs/components';

export function ListFullBanner() {
  const { t } = useTranslation();
  return (
    <Banner
      icon="playlist-check"
      tone="warning"
      title={t('requests.full.title')}
      body={t('requests.full.body')}
    />
  );
}
