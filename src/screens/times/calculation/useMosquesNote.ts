import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../../libs/core/store';
import { mosquesDisagreeIn } from '../../../../libs/domain/times/calculation';
import { selectPlace } from '../../../../libs/redux/times/place';

/** A footnote for countries with no one timetable. */
export function useMosquesNote() {
  const { t } = useTranslation();
  const country = useAppSelector(selectPlace)?.country ?? null;
  return mosquesDisagreeIn(country) ? t('times.calculation.mosquesDisagree') : undefined;
}
