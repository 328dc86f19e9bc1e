import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../../libs/core/store';
import { useFormatTime } from '../../../../libs/core/useFormatTime';
import { localDateAt, MINUTE_MS } from '../../../../libs/domain/localDate';
import { dueAt } from '../../../../libs/domain/schedule';
import type { Moment } from '../../../../libs/domain/schedule/moment';
import { selectNow } from '../../../../libs/redux/core/statusSlice';
import { selectPlace } from '../../../../libs/redux/times/place';
import { selectDateAtPlace } from '../../../../libs/redux/times/schedule';

/** Words for a moment that is still to come, or whose window is open. */
export function useMomentWords(moment: Moment) {
  const { t } = useTranslation();
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectDateAtPlace);
  const timeZone = useAppSelector(selectPlace)?.timeZone ?? 'UTC';
  const due = dueAt(moment, now);
  const isOpen = moment.at <= now;
  const time = useFormatTime()(due, timeZone);
  const wait = Math.ceil((due - now) / MINUTE_MS);
  const [hours, minutes] = [Math.floor(wait / 60), wait % 60];
  const start = localDateAt(due, timeZone) > today ? 'times.atTomorrow' : 'times.at';
  const prayer = t(`traditions.moments.${moment.name}.name`);
  return {
    due,
    prayer,
    /** "Fajr tomorrow at 5:12", or "Mincha until 16:10". */
    label: t(isOpen ? 'traditions.until' : start, { prayer, time }),
    mealLabel: moment.meal && t(`traditions.ramadan.${moment.meal}`, { time }),
    wait: isOpen
      ? t(`traditions.left.${hours ? 'hours' : 'minutes'}`, { hours, minutes })
      : t(hours ? 'times.inHours' : 'times.inMinutes', { hours, minutes }),
    estimate: moment.estimated && t('times.estimate.label'),
  };
}
