import { useTranslation } from 'react-i18next';
import { PageTitle, Screen, SkeletonCard } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { selectHistoryKnown } from '../../../libs/redux/streak/selectors';
import { JournalRow } from '../journal/JournalRow';
import { CalendarCard } from '../streak/calendar/CalendarCard';
import { OfflineHoldBanner } from '../streak/OfflineHoldBanner';
import { Totals } from '../streak/Totals';
import { useCalendarHolyDays } from '../times/holyDays/useCalendarHolyDays';

export function CalendarScreen() {
  const { t } = useTranslation();
  const known = useAppSelector(selectHistoryKnown);
  const holyDays = useCalendarHolyDays();
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Calendar')} subtitle={t('calendar.subtitle')} />
      <OfflineHoldBanner />
      {known ? (
        <CalendarCard {...holyDays}>
          <JournalRow />
          <Totals />
        </CalendarCard>
      ) : (
        <>
          <SkeletonCard lines={10} />
          <JournalRow />
        </>
      )}
    </Screen>
  );
}
