import { useTranslation } from 'react-i18next';
import { OfflineBanner, PageTitle, Screen, SkeletonCard } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { selectHistoryKnown } from '../../../libs/redux/practice/history';
import { selectOnline } from '../../../libs/redux/statusSlice';
import { JournalRow } from '../journal/JournalRow';
import { MonthCard } from '../streak/calendar/MonthCard';

export function CalendarScreen() {
  const { t } = useTranslation();
  const known = useAppSelector(selectHistoryKnown);
  const online = useAppSelector(selectOnline);
  return (
    <Screen>
      <PageTitle title={t('common.tabs.Calendar')} subtitle={t('calendar.subtitle')} />
      {!online && <OfflineBanner />}
      {known ? <MonthCard /> : <SkeletonCard lines={10} />}
      <JournalRow />
    </Screen>
  );
}
