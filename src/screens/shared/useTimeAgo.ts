import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../libs/core/store';
import { DAY_MS, HOUR_MS, localDateAt, MINUTE_MS } from '../../../libs/domain/localDate';
import { formatDate } from '../../../libs/localization/formats';
import { selectNow } from '../../../libs/redux/core/statusSlice';
import { selectTimeZone } from '../../../libs/redux/member/selectors';

/** Formats an instant as "3 hours ago". Pass `toTheHour` for a prayer, whose time is known only to the hour. */
export function useTimeAgo() {
  const { t } = useTranslation();
  const now = useAppSelector(selectNow);
  const timeZone = useAppSelector(selectTimeZone);
  return (instant: number, toTheHour = false) => {
    const age = now - instant;
    if (age >= 7 * DAY_MS) {
      return formatDate(localDateAt(instant, timeZone), 'dayMonthYear');
    }
    if (age >= DAY_MS) {
      return t('community.ago.days', { count: Math.floor(age / DAY_MS) });
    }
    if (toTheHour) {
      return t('community.ago.within', { count: Math.floor(Math.max(age, 0) / HOUR_MS) + 1 });
    }
    if (age >= HOUR_MS) {
      return t('community.ago.hours', { count: Math.floor(age / HOUR_MS) });
    }
    return age >= MINUTE_MS
      ? t('community.ago.minutes', { count: Math.floor(age / MINUTE_MS) })
      : t('community.ago.now');
  };
}
