import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../libs/core/store';
import { useDeferredSelector } from '../../../libs/core/useDeferredSelector';
import { dayStatus } from '../../../libs/domain/history';
import type { LocalDate } from '../../../libs/domain/localDate';
import { formatDate } from '../../../libs/localization/formats';
import { selectJoinedOn, selectToday } from '../../../libs/redux/member/selectors';
import { selectIsRestDay } from '../../../libs/redux/rest/selectors';
import { selectHistory } from '../../../libs/redux/streak/selectors';

/** Gives a date's status: prayed, missed and so on. */
export function useDayStatus() {
  const history = useDeferredSelector(selectHistory);
  const today = useAppSelector(selectToday);
  const joinedOn = useAppSelector(selectJoinedOn);
  const isRestDay = useAppSelector(selectIsRestDay);
  return (date: LocalDate) => dayStatus(history, date, { today, joinedOn, isRestDay });
}

/** Gives a date's status and its accessibility label. */
export function useDescribeDay() {
  const { t } = useTranslation();
  const statusOn = useDayStatus();
  return (date: LocalDate) => {
    const status = statusOn(date);
    const spoken = t('calendar.day', {
      date: formatDate(date, 'full'),
      status: t(`calendar.status.${status}`),
    });
    return { date, status, spoken };
  };
}
