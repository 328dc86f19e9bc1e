import { useAppSelector } from '../../../../libs/core/store';
import type { LocalDate } from '../../../../libs/domain/localDate';
import type { Tradition } from '../../../../libs/domain/member';
import { formatHebrewDate, formatHijriDate } from '../../../../libs/localization/formats';
import { selectHijriShift } from '../../../../libs/redux/times/observance';

/** Writes a date in the Hijri or Hebrew calendar. Other traditions get null. */
export function useOwnDate(tradition: Tradition) {
  const hijriShift = useAppSelector(selectHijriShift);
  return (date: LocalDate) => {
    if (tradition === 'islam') {
      return formatHijriDate(date, hijriShift);
    }
    return tradition === 'judaism' ? formatHebrewDate(date) : null;
  };
}
