import type { PropsWithChildren } from 'react';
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

/** `children` is one more line under it. Its text grows only so far, to keep the ring in view. */
export function Greeting({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const hour = wallClockAt(useAppSelector(selectNow), useAppSelector(selectPhoneTimeZone)).hour();
  return (
    <Column>
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {formatDate(today, 'weekdayDayMonthHeading')}
      </AppText>
      <AppText variant="prompt" role="heading" maxFontSizeMultiplier={1.3}>
        {t(`today.greeting.${partOfDay(hour)}`)}
      </AppText>
      {children}
    </Column>
  );
}
