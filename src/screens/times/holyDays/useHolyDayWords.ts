import { useTranslation } from 'react-i18next';
import type { HolyDay } from '../../../../libs/domain/holyDays';
import { formatDate } from '../../../../libs/localization/formats';

export function useHolyDayWords({ id, date, lastDate, begins, varies }: HolyDay) {
  const { t } = useTranslation();
  const span =
    date === lastDate
      ? formatDate(date, 'weekdayDayMonth')
      : t('holyDays.when.range', {
          first: formatDate(date, 'dayMonth'),
          last: formatDate(lastDate, 'dayMonth'),
        });
  return {
    name: t(`holyDays.days.${id}.name`),
    about: t(`holyDays.days.${id}.about`),
    dates: begins ? t(`holyDays.when.${begins}`, { date: span }) : span,
    varies: varies && t(`holyDays.varies.${varies}`),
  };
}
