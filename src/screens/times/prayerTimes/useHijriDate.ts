import { useTranslation } from 'react-i18next';
import type { LocalDate } from '../../../../libs/domain/localDate';
import { hijriDateOf } from '../../../../libs/domain/times/hijri';

/** Spells a date as "13 Ramadan 1448". */
export function useHijriDate() {
  const { t } = useTranslation();
  return (date: LocalDate) => {
    const hijri = hijriDateOf(date);
    const months = t('times.hijri.months', { returnObjects: true });
    return hijri ? t('times.hijri.date', { ...hijri, month: months[hijri.month - 1] }) : '';
  };
}
