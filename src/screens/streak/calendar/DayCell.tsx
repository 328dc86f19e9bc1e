import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DayMark, Touchable } from '../../../../libs/components';
import type { DayStatus } from '../../../../libs/domain/history';
import type { LocalDate } from '../../../../libs/domain/localDate';
import { formatDate } from '../../../../libs/localization/formats';

interface Props {
  date: LocalDate;
  status: DayStatus;
  spoken: string;
  written: boolean;
  /** Undefined for a future day. */
  onOpen?(): void;
}

export function DayCell({ date, status, spoken, written, onOpen }: Props) {
  const { t } = useTranslation();
  const label = written ? t('calendar.dayWritten', { day: spoken }) : spoken;
  const mark = <DayMark status={status} day={formatDate(date, 'day')} written={written} />;
  return onOpen ? (
    <Touchable label={label} onPress={onOpen} style={styles.cell}>
      {mark}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {mark}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
});
