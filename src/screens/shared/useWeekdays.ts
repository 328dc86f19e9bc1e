import { useServices } from '../../../libs/core/services';
import { addDays } from '../../../libs/domain/localDate';
import { formatDate, formatList } from '../../../libs/localization/formats';

const A_SUNDAY = '2023-01-01';

/** The days of the week in the phone's order, and how to list some of them. 0 is Sunday. */
export function useWeekdays() {
  const first = useServices().clock.firstWeekday();
  const week = Array.from({ length: 7 }, (_, index) => {
    const date = addDays(A_SUNDAY, first + index);
    const weekday = (first + index) % 7;
    return { weekday, name: formatDate(date, 'weekday'), short: formatDate(date, 'shortWeekday') };
  });
  const describe = (chosen: number[]) =>
    formatList(
      week.map(day => chosen.includes(day.weekday) && (chosen.length > 2 ? day.short : day.name)),
      'comma',
    );
  return { week, describe };
}
