import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../../../libs/common/metrics';
import { withOpacity } from '../../../../libs/common/palette';
import { useTheme } from '../../../../libs/common/theme';
import { AppText } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppSelector } from '../../../../libs/core/store';
import { isInRun, stretchesOf, weeksOf } from '../../../../libs/domain/calendar';
import { isWrittenOn } from '../../../../libs/domain/journal/summary';
import type { LocalDate, Month } from '../../../../libs/domain/localDate';
import { formatDate } from '../../../../libs/localization/formats';
import { selectSummary } from '../../../../libs/redux/journal/selectors';
import { selectToday } from '../../../../libs/redux/member/selectors';
import { useDayStatus, useDescribeDay } from '../../shared/useDescribeDay';
import { DayCell } from './DayCell';

export const GRID_MIN_WIDTH = 7 * TOUCH_TARGET;

/** The band behind a week's consecutive days. `from` and `to` are columns. */
function Run({ from, to }: { from: number; to: number }) {
  const backgroundColor = withOpacity(useTheme().colors.accentBright, 0.28);
  const across = (columns: number) => `${(100 * columns) / 7}%` as const;
  return (
    <View
      testID="run"
      style={[styles.run, { backgroundColor, start: across(from), end: across(6 - to) }]}
    />
  );
}

interface Props {
  month: Month;
  occasions?: Record<LocalDate, string>;
}

export function MonthGrid({ month, occasions }: Props) {
  const weeks = weeksOf(month, useServices().clock.firstWeekday());
  const describeDay = useDescribeDay();
  const statusOn = useDayStatus();
  const { navigate } = useNavigation();
  const today = useAppSelector(selectToday);
  const summary = useAppSelector(selectSummary);
  const [, fullWeek] = weeks;
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {fullWeek?.map(date => (
          <AppText
            key={date}
            variant="tiny"
            tone="muted"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {date && formatDate(date, 'shortWeekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, row) => (
        <View key={row} style={styles.week}>
          {stretchesOf(week.map(date => !!date && isInRun(statusOn(date)))).map(
            run => run.to > run.from && <Run key={run.from} {...run} />,
          )}
          {week.map((date, column) =>
            date ? (
              <DayCell
                key={date}
                {...describeDay(date)}
                isToday={date === today}
                written={isWrittenOn(summary, date)}
                occasion={occasions?.[date]}
                onOpen={date <= today ? () => navigate('DayDetail', { date }) : undefined}
              />
            ) : (
              <View key={column} style={styles.blank} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: space.sm },
  run: { position: 'absolute', top: 2, bottom: 2, marginHorizontal: 1, borderRadius: radius.round },
  blank: { flex: 1 },
});
