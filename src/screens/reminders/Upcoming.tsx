import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space } from '../../../libs/common/metrics';
import { themedStyles } from '../../../libs/common/theme';
import { AppText, Column, RowGroup } from '../../../libs/components';
import { useAppSelector } from '../../../libs/core/store';
import { useFormatTime } from '../../../libs/core/useFormatTime';
import { localDateAt } from '../../../libs/domain/localDate';
import { minutesAhead } from '../../../libs/domain/reminders/alerts';
import { formatDate, formatList } from '../../../libs/localization/formats';
import { selectPhoneTimeZone } from '../../../libs/redux/core/statusSlice';
import { selectUpcoming } from '../../../libs/redux/reminders/selectors';
import { selectReminderAccess } from '../../../libs/redux/times/accessSlice';
import { describeLead } from './describeLead';

/** The next few notifications on a timeline, so that the member sees what their choices add up to. */
export function Upcoming() {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatTime = useFormatTime();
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
                  : formatList(
                      [
                        t(`traditions.moments.${reminder.moment.name}.name`),
                        describeLead(minutesAhead(reminder)),
                      ],
                      'dot',
                    )}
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
