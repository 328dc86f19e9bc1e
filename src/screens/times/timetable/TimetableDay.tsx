import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { themedStyles, useTheme } from '../../../../libs/common/theme';
import { AppText, Card, Column, Row } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import type { TimetableRow } from '../../../../libs/domain/schedule/timetable';
import { formatDate, formatList, formatTimeParts } from '../../../../libs/localization/formats';

/** The screen's width, in font sizes, from which six times fit side by side. */
const SIX_COLUMNS_MIN_EMS = 25;

interface Props {
  day: TimetableRow;
  /** In the Hijri or Hebrew calendar. */
  ownDate: string | null;
  timeZone: string;
  isToday: boolean;
}

export function TimetableDay({ day, ownDate, timeZone, isToday }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const uses24Hours = useServices().clock.uses24Hours();
  const { width, fontScale } = useWindowDimensions();
  const fits = width >= useTheme().font('label').fontSize * fontScale * SIX_COLUMNS_MIN_EMS;
  const [strong, quiet] = isToday
    ? (['onAccent', 'onAccent'] as const)
    : (['text', 'muted'] as const);
  const wrapped = day.columns.length % 3 === 0 ? styles.third : styles.half;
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
          {ownDate}
        </AppText>
      </Row>
      <Row wrap style={styles.times}>
        {day.columns.map(({ name, at }) => {
          const { digits, dayPeriod } = formatTimeParts(at, timeZone, uses24Hours);
          return (
            <Column key={name} centered style={[styles.column, fits ? styles.share : wrapped]}>
              <AppText variant="tiny" tone={quiet} centered>
                {t(
                  name === 'sunrise' ? 'times.prayers.sunrise' : `traditions.moments.${name}.name`,
                )}
              </AppText>
              <AppText variant="label" tone={name === 'sunrise' ? quiet : strong}>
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
  column: { alignSelf: 'flex-end' },
  share: { flex: 1 },
  half: { width: '50%' },
  third: { width: '33%' },
}));
