import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { space } from '../../../../libs/common/metrics';
import { withOpacity } from '../../../../libs/common/palette';
import { useTheme } from '../../../../libs/common/theme';
import { AppText, Touchable, useDirection } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppSelector } from '../../../../libs/core/store';
import { isInRun, monthsOfYear, stretchesOf, weeksOf } from '../../../../libs/domain/calendar';
import type { DayStatus } from '../../../../libs/domain/history';
import { monthOf, type LocalDate, type Month } from '../../../../libs/domain/localDate';
import { formatDate, formatList } from '../../../../libs/localization/formats';
import { selectToday } from '../../../../libs/redux/member/selectors';
import { useDayStatus } from '../../shared/useDescribeDay';

// Each day has a 10 by 10 cell, and these start from its middle.
const CELL = 10;
const DOT = 'h0.01';
const RING = 'm-3 0a3 3 0 1 0 6 0a3 3 0 1 0-6 0';
const PAUSE = 'm-1.4-1.8v3.6m2.8 0v-3.6';

interface MonthProps {
  month: Month;
  isCurrent: boolean;
  statusOn(date: LocalDate): DayStatus;
  onOpen(): void;
}

/** One path for each kind of day, so that a year is a few dozen views and not several hundred. */
function SmallMonth({ month, isCurrent, statusOn, onOpen }: MonthProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl';
  const weeks = weeksOf(month, useServices().clock.firstWeekday()).map(week =>
    week.map(date => (date ? statusOn(date) : null)),
  );
  const moveTo = (column: number, row: number) => `M${(column + 0.5) * CELL} ${(row + 0.5) * CELL}`;
  const cellsOf = (...statuses: DayStatus[]) =>
    weeks.flatMap((week, row) =>
      week.flatMap((status, column) =>
        status && statuses.includes(status) ? moveTo(column, row) : [],
      ),
    );
  const runs = weeks.flatMap((week, row) =>
    stretchesOf(week.map(isInRun)).map(
      ({ from, to }) => `${moveTo(from, row)}h${(to - from) * CELL}`,
    ),
  );
  const layers = [
    [cellsOf('future', 'beforeJoining'), DOT, withOpacity(colors.outline, 0.45), 2],
    [cellsOf('missed'), RING, colors.outline, 0.5],
    [cellsOf('rest'), PAUSE, colors.outline, 1.2],
    [cellsOf('open'), RING, colors.accent, 1.4],
    [runs, DOT, colors.accent, 7.4],
    [cellsOf('graced'), DOT, colors.card, 3.6],
  ] as const;
  return (
    <Touchable
      label={formatList(
        [
          formatDate(month, 'monthYear'),
          t('calendar.prayedInMonth', { count: cellsOf('prayed').length }),
        ],
        'comma',
      )}
      onPress={onOpen}
      style={styles.month}
    >
      <AppText variant="label" tone={isCurrent ? 'accent' : 'text'} numberOfLines={1}>
        {formatDate(month, 'shortMonth')}
      </AppText>
      <View style={[styles.days, isMirrored && styles.mirrored]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${7 * CELL} ${6 * CELL}`}>
          <G fill="none" strokeLinecap="round">
            {layers.map(
              ([cells, shape, stroke, strokeWidth], index) =>
                cells.length > 0 && (
                  <Path
                    key={index}
                    d={cells.map(cell => cell + shape).join('')}
                    stroke={stroke}
                    strokeWidth={strokeWidth}
                  />
                ),
            )}
          </G>
        </Svg>
      </View>
    </Touchable>
  );
}

/** The year that `month` is in. */
export function YearGrid({ month, onOpen }: { month: Month; onOpen(month: Month): void }) {
  const statusOn = useDayStatus();
  const current = monthOf(useAppSelector(selectToday));
  return (
    <View style={styles.year}>
      {monthsOfYear(month).map((each, index) => (
        <SmallMonth
          key={index}
          month={each}
          isCurrent={each === current}
          statusOn={statusOn}
          onOpen={() => onOpen(each)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  year: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: space.xs },
  month: { width: '33.3%', paddingHorizontal: space.sm, paddingVertical: space.xs },
  days: { aspectRatio: 7 / 6 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
