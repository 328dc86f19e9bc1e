import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import { DayMark, Icon, Touchable } from '../../../../libs/components';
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
  /** Undefined for a future day. */
  onOpen?(): void;
}

export function DayCell({ date, status, spoken, isToday, written, occasion, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = formatList(
    [written ? t('calendar.dayWritten', { day: spoken }) : spoken, occasion],
    'comma',
  );
  const content = (
    <View style={styles.disc}>
      <DayMark status={status} day={formatDate(date, 'day')} written={written} outlined={isToday} />
      {occasion ? (
        <View style={[styles.disc, styles.star]}>
          <Icon name="star-four-points" size={12} tone="warning" />
        </View>
      ) : null}
    </View>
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
  disc: { borderRadius: radius.round, backgroundColor: colors.card },
  star: { position: 'absolute', top: -3, start: -3 },
}));
