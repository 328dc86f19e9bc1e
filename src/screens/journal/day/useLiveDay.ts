import { useMemo } from 'react';
import { useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import { coversDate } from '../../../../libs/domain/journal/paging';
import type { LocalDate } from '../../../../libs/domain/localDate';
import { liveDay, liveSummary } from '../../../../libs/redux/journal/reading';
import { selectLoaded } from '../../../../libs/redux/journal/selectors';

/** Subscribes to a day. A cached day needs only the journal summary, which reports any change. */
export function useLiveDay(date: LocalDate) {
  const isCached = useAppSelector(state => coversDate(selectLoaded(state), date));
  return useLive(useMemo(() => (isCached ? liveSummary : liveDay(date)), [isCached, date]));
}
