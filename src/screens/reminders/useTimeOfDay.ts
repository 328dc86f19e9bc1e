import { useClockTime } from '../../../libs/core/useClockTime';

/** Spells an `HH:mm` by the phone's 12- or 24-hour habit. */
export function useTimeOfDay() {
  const clockTime = useClockTime();
  return (time: string) => clockTime(Date.parse(`2000-01-01T${time}:00Z`), 'UTC');
}
