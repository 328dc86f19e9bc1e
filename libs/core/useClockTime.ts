import { useCallback } from 'react';
import { wallClockAt } from '../domain/localDate';
import { useServices } from './services';

/** Spells an instant's time in a zone, by the phone's 12- or 24-hour habit. */
export function useClockTime() {
  const pattern = useServices().clock.uses24Hours() ? 'HH:mm' : 'h:mm A';
  return useCallback(
    (instant: number, timeZone: string) => wallClockAt(instant, timeZone).format(pattern),
    [pattern],
  );
}
