import i18next from 'i18next';
import { PRAYERS, type Offsets } from '../../../../libs/domain/times/calculation';
import { formatList, formatNumber } from '../../../../libs/localization/formats';

/** "Fajr +2 min, Maghrib −5 min", or an empty string. */
export function formatOffsets(offsets: Offsets) {
  const moved = PRAYERS.filter(prayer => offsets[prayer] !== 0).map(prayer =>
    i18next.t('times.calculation.offsets.one', {
      prayer: i18next.t(`times.prayers.${prayer}`),
      minutes: formatNumber(offsets[prayer], 'signed'),
    }),
  );
  return formatList(moved, 'comma');
}
