import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../../../../libs/common/metrics';
import { withOpacity } from '../../../../libs/common/palette';
import { themedStyles } from '../../../../libs/common/theme';
import { DAY_MARK_SIZE, DayMark, Icon, Touchable } from '../../../../libs/components';
import type { DayStatus } from '../../../../libs/domain/history';
import type { LocalDate } from '../../../../libs/domain/localDate';
import { formatDate, formatList } from '../../../../libs/localization/formats';

interface Props {
  date: LocalDate;
  status: DayStatus;
  spoken: string;
  isToday: boolean;
  written: boolean;
  /** The name of a holy day or the like. */
  occasion?: string;
  /** Whether a run comes from the day before, and goes on to the day after. */
  joinsPrevious: boolean;
  joinsNext: boolean;
  /** Undefined for a future day. */
  onOpen?(): void;
}

export function DayCell({ date, status, spoken, written, occasion, onOpen, ...day }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = formatList(
    [written ? t('calendar.dayWritten', { day: spoken }) : spoken, occasion],
    'comma',
  );
  const content = (
    <>
      {day.joinsPrevious && <View testID="run-from-previous" style={[styles.run, styles.before]} />}
      {day.joinsNext && <View style={[styles.run, styles.after]} />}
      <View style={styles.disc}>
        <DayMark
          status={status}
          day={formatDate(date, 'day')}
          written={written}
          outlined={day.isToday}
        />
        {occasion ? (
          <View style={[styles.disc, styles.star]}>
            <Icon name="star-four-points" size={12} tone="warning" />
          </View>
        ) : null}
      </View>
    </>
  );
  return onOpen ? (
    <Touchable label={label} onPress={onOpen} style={styles.cell}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
  run: {
    position: 'absolute',
    width: '50%',
    height: DAY_MARK_SIZE,
    backgroundColor: withOpacity(colors.accentBright, 0.28),
  },
  before: { start: 0 },
  after: { end: 0 },
  disc: { borderRadius: radius.round, backgroundColor: colors.card },
  star: { position: 'absolute', top: -3, start: -3 },
}));
