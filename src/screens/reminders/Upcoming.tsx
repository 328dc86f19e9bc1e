import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../../../libs/common/metrics';
import { themedStyles } from '../../../libs/common/theme';
import { AppText, Column, RowGroup } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppSelector } from '../../../libs/core/store';
import { useFormatTime } from '../../../libs/core/useFormatTime';
import { localDateAt } from '../../../libs/domain/localDate';
import { formatDate } from '../../../libs/localization/formats';
import { selectPhoneTimeZone } from '../../../libs/redux/core/statusSlice';
import { selectUpcoming } from '../../../libs/redux/reminders/selectors';
import { wordsFor } from '../../../libs/redux/reminders/wording';
import { selectReminderAccess } from '../../../libs/redux/times/accessSlice';
import { selectPlace } from '../../../libs/redux/times/place';

/** The next few notifications on a timeline, so that the member sees what their choices add up to. */
export function Upcoming() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const styles = useStyles();
  const formatTime = useFormatTime();
  const place = useAppSelector(selectPlace);
  const zone = useAppSelector(selectPhoneTimeZone);
  const access = useAppSelector(selectReminderAccess);
  const upcoming = useAppSelector(selectUpcoming).filter(({ kind }) => access[kind]);
  if (upcoming.length === 0) {
    return null;
  }
  return (
    <RowGroup title={t('reminders.upcoming.title')}>
      <View style={styles.timeline}>
        {upcoming.map((reminder, index) => (
          <View key={index} accessible style={styles.stop}>
            <Column centered>
              <View style={styles.dot} />
              {index < upcoming.length - 1 && <View style={styles.line} />}
            </Column>
            <Column fill style={styles.words}>
              <AppText variant="row">
                {reminder.kind === 'daily'
                  ? t('reminders.daily')
                  : wordsFor(reminder, place, clock.uses24Hours()).title}
              </AppText>
              <AppText variant="caption" tone="muted">
                {t('reminders.upcoming.when', {
                  date: formatDate(localDateAt(reminder.at, zone), 'weekdayDayMonth'),
                  time: formatTime(reminder.at, zone),
                })}
              </AppText>
            </Column>
          </View>
        ))}
      </View>
    </RowGroup>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  timeline: { paddingHorizontal: space.xl, paddingTop: space.lg },
  stop: { flexDirection: 'row', gap: space.lg },
  dot: {
    width: 10,
    height: 10,
    marginVertical: 5,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  line: { flex: 1, width: 2, borderRadius: radius.round, backgroundColor: colors.accentTint },
  words: { paddingBottom: space.lg },
}));
