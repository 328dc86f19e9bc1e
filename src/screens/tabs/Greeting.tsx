import { useTranslation } from 'react-i18next';
import { AppText, Column } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { wallClockAt } from '../../../libs/domain/localDate';
import { formatDate } from '../../../libs/localization/formats';
import { selectNow, selectPhoneTimeZone } from '../../../libs/redux/core/statusSlice';
import { selectToday } from '../../../libs/redux/member/selectors';

function partOfDay(hour: number) {
  if (hour >= 3 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function Greeting() {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const hour = wallClockAt(useAppSelector(selectNow), useAppSelector(selectPhoneTimeZone)).hour();
  return (
    <Column>
      <AppText variant="label">{formatDate(today, 'weekdayDayMonthHeading')}</AppText>
      <AppText variant="title" role="heading">
        {t(`today.greeting.${partOfDay(hour)}`)}
      </AppText>
    </Column>
  );
}
