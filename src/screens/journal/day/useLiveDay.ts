import { useMemo } from 'react';
import { useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import type { LocalDate } from '../../../../libs/domain/localDate';
import { loadOnce } from '../../../../libs/redux/core/liveQuery';
import { liveSummary } from '../../../../libs/redux/journal/queries';
import { readDay } from '../../../../libs/redux/journal/reading';
import { selectHasDay } from '../../../../libs/redux/journal/selectors';

/** Reads a day once. After that it needs only the journal's summary, which reports any change. */
export function useLiveDay(date: LocalDate) {
  const isRead = useAppSelector(state => selectHasDay(state, date));
  return useLive(useMemo(() => (isRead ? liveSummary : loadOnce(readDay(date))), [isRead, date]));
}
