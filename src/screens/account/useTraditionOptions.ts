import { useTranslation } from 'react-i18next';
import { TRADITIONS } from '../../../libs/domain/member';

export function useTraditionOptions() {
  const { t } = useTranslation();
  return [
    ...TRADITIONS.map(value => ({ value, label: t(`common.traditions.${value}`) })),
    { value: null, label: t('account.noTradition') },
  ];
}
