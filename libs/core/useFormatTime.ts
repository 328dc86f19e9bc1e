import { formatTime } from '../localization/formats';
import { useServices } from './services';

/** `formatTime` with the phone's 12- or 24-hour setting filled in. */
export function useFormatTime() {
  const uses24Hours = useServices().clock.uses24Hours();
  return (instant: number, timeZone: string) => formatTime(instant, timeZone, uses24Hours);
}
