import { rawTimeZones } from '@vvo/tzdb';
import { isTimeZone, utcOffsetMinutesAt } from '../../../libs/domain/localDate';

/** Android can name a zone `GMT+05:30`, which Intl rejects. A real zone with its time stands in. */
export function usableZone(name: string | null, now = new Date()) {
  if (name && isTimeZone(name)) {
    return name;
  }
  const offset = -now.getTimezoneOffset();
  const twin = rawTimeZones.find(
    zone =>
      zone.rawOffsetInMinutes === offset &&
      isTimeZone(zone.name) &&
      utcOffsetMinutesAt(now.getTime(), zone.name) === offset,
  );
  return twin?.name ?? 'UTC';
}
