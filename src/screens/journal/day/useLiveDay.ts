import { useMemo } from 'react';
import { useAppSelector } from '../../../../libs/core/store';
import { useLive } from '../../../../libs/core/useLive';
import { holdsAllOf } from '../../../../libs/domain/journal/paging';
import type { LocalDate } from '../../../../libs/domain/localDate';
import { liveDay, liveSummary } from '../../../../libs/redux/journal/reading';
import { selectLoaded } from '../../../../libs/redux/journal/selectors';

/** A recent day costs no read: the phone has it, and the summary says when that changes. */
export function useLiveDay(date: LocalDate) {
  const isHeld = useAppSelector(state => holdsAllOf(selectLoaded(state), date));
  return useLive(useMemo(() => (isHeld ? liveSummary : liveDay(date)), [isHeld, date]));
}
