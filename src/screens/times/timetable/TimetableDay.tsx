import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { themedStyles, useTheme } from '../../../../libs/common/theme';
import { AppText, Card, Column, Row } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import type { DayTimes } from '../../../../libs/domain/prayerTimes';
import {
  formatDate,
  formatHijriDate,
  formatList,
  formatTimeParts,
} from '../../../../libs/localization/formats';

const COLUMNS = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
/** The screen's width, in font sizes, from which six times fit side by side. */
const SIX_COLUMNS_MIN_EMS = 25;

export function TimetableDay({ day, isToday }: { day: DayTimes; isToday: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uses24Hours = useServices().clock.uses24Hours();
  const { width, fontScale } = useWindowDimensions();
  const fits = width >= useTheme().font('label').fontSize * fontScale * SIX_COLUMNS_MIN_EMS;
  const [strong, quiet] = isToday
    ? (['onAccent', 'onAccent'] as const)
    : (['text', 'muted'] as const);
  const heading = [
    formatDate(day.date, 'shortWeekdayDay'),
    isToday && t('times.timetable.today'),
    day.estimated && t('times.estimate.label'),
  ];
  return (
    <Card tile accessible style={[styles.day, isToday && styles.today]}>
      <Row wrap style={styles.dates}>
        <AppText variant="row" tone={strong}>
          {formatList(heading, 'dot')}
        </AppText>
        <AppText variant="caption" tone={quiet}>
          {formatHijriDate(day.date)}
        </AppText>
      </Row>
      <Row wrap style={styles.times}>
        {COLUMNS.map(column => {
          const { digits, dayPeriod } = formatTimeParts(day[column], day.timeZone, uses24Hours);
          return (
            <Column key={column} centered style={fits ? styles.sixth : styles.third}>
              <AppText variant="tiny" tone={quiet}>
                {t(`times.prayers.${column}`)}
              </AppText>
              <AppText variant="label" tone={column === 'sunrise' ? quiet : strong}>
                {digits}
              </AppText>
              {dayPeriod && (
                <AppText variant="tiny" tone={quiet}>
                  {dayPeriod}
                </AppText>
              )}
            </Column>
          );
        })}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  day: { marginBottom: space.sm, paddingHorizontal: space.sm, paddingVertical: space.md },
  today: { backgroundColor: colors.accent },
  dates: { justifyContent: 'space-between', rowGap: 0, paddingHorizontal: space.sm },
  times: { columnGap: 0 },
  sixth: { flex: 1 },
  third: { width: '33%' },
}));
