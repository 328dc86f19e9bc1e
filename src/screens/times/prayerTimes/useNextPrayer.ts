import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../../libs/core/store';
import { useFormatTime } from '../../../../libs/core/useFormatTime';
import { localDateAt } from '../../../../libs/domain/localDate';
import { selectPlace } from '../../../../libs/redux/times/place';
import { selectDateAtPlace, selectNextPrayer } from '../../../../libs/redux/times/schedule';

/** The next prayer, with a label such as "Fajr tomorrow at 5:12". */
export function useNextPrayer() {
  const { t } = useTranslation();
  const formatTime = useFormatTime();
  const place = useAppSelector(selectPlace);
  const today = useAppSelector(selectDateAtPlace);
  const next = useAppSelector(selectNextPrayer);
  if (!place || !next) {
    return null;
  }
  const label = t(localDateAt(next.at, place.timeZone) > today ? 'times.atTomorrow' : 'times.at', {
    prayer: t(`times.prayers.${next.prayer}`),
    time: formatTime(next.at, place.timeZone),
  });
  return { ...next, label };
}
