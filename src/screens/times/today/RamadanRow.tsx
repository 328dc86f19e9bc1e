import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, TRADITION_BADGES } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import type { Moment } from '../../../../libs/domain/schedule/moment';
import { hijriDateOf } from '../../../../libs/domain/times/hijri';
import { formatList } from '../../../../libs/localization/formats';
import { selectHijriShift } from '../../../../libs/redux/times/observance';
import { useMomentWords } from '../prayerTimes/useMomentWords';

/** The day of the fast, and the wait for its next turn. */
export function RamadanRow({ moment }: { moment: Moment }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { mealLabel, wait, estimate } = useMomentWords(moment);
  const number = hijriDateOf(moment.date, useAppSelector(selectHijriShift))?.day;
  const name = t('holyDays.days.ramadan.name');
  return (
    <ListRow
      {...TRADITION_BADGES.islam}
      title={t(`holyDays.heading.${moment.meal === 'iftar' ? 'day' : 'night'}`, { name, number })}
      description={formatList([mealLabel, wait, estimate], 'dot')}
      onPress={() => navigate('PrayerTimes')}
    />
  );
}
