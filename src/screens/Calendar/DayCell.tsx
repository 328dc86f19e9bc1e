import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../../../libs/common/metrics';
import { themedStyles } from '../../../libs/common/theme';
import { Touchable } from '../../../libs/components';
import type { DayStatus } from '../../../libs/domain/history';
import { formatDate, type LocalDate } from '../../../libs/domain/localDate';
import { DayMark } from './DayMark';

export function WrittenDot() {
  return <View style={useStyles().dot} />;
}

interface Props {
  date: LocalDate;
  status: DayStatus;
  spoken: string;
  written: boolean;
  /** Missing for a day that has not come. */
  onOpen?(): void;
}

export function DayCell({ date, status, spoken, written, onOpen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = written ? t('calendar.dayWritten', { day: spoken }) : spoken;
  const marks = (
    <>
      <DayMark status={status} day={formatDate(date, 'D')} />
      {written && <WrittenDot />}
    </>
  );
  return onOpen ? (
    <Touchable label={label} onPress={onOpen} style={styles.cell}>
      {marks}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {marks}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  cell: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingTop: 4,
    gap: 3,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.warning },
}));
