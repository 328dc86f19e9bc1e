import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../common/metrics';
import { addMonths, type Month } from '../../domain/localDate';
import { formatDate } from '../../localization/formats';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../Button/IconButton';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { ChoiceSheet } from '../Sheet/ChoiceSheet';
import { Touchable } from '../Touchable/Touchable';

interface Props {
  month: Month;
  first: Month;
  last: Month;
  /** How far an arrow moves. */
  step?: keyof typeof STEPS;
  onChange(month: Month): void;
}

const STEPS = {
  month: { months: 1, format: 'monthYear', previous: 'previousMonth', next: 'nextMonth' },
  year: { months: 12, format: 'year', previous: 'previousYear', next: 'nextYear' },
} as const;

const yearOf = (month: Month) => Number(month.slice(0, 4));

/** Arrows for the months, and a list of years so that a long history is two taps away. */
export function MonthPicker({ month, first, last, step = 'month', onChange }: Props) {
  const { t } = useTranslation();
  const [choosingYear, setChoosingYear] = useState(false);
  const { months, format, previous, next } = STEPS[step];
  const [earlier, later] = [addMonths(month, -months), addMonths(month, months)];
  const name = formatDate(month, format);
  const years = Array.from(
    { length: yearOf(last) - yearOf(first) + 1 },
    (_, back) => yearOf(last) - back,
  );
  return (
    <Row gap="xs" style={styles.picker}>
      <IconButton
        tinted
        repeats
        icon="chevron-left"
        label={t(`calendar.${previous}`)}
        disabled={earlier < first}
        onPress={() => onChange(earlier)}
      />
      <Touchable
        label={t('calendar.chooseYear', { month: name })}
        onPress={() => setChoosingYear(true)}
        style={styles.name}
      >
        <AppText variant="heading" centered>
          {name}
        </AppText>
        <Icon name="menu-down" tone="muted" />
      </Touchable>
      <IconButton
        tinted
        repeats
        icon="chevron-right"
        label={t(`calendar.${next}`)}
        disabled={later > last}
        onPress={() => onChange(later)}
      />
      {choosingYear && (
        <ChoiceSheet
          title={t('calendar.year')}
          options={years.map(year => ({ value: year, label: formatDate(`${year}-01`, 'year') }))}
          value={yearOf(month)}
          onChoose={year => onChange(addMonths(month, 12 * (year - yearOf(month))))}
          onClose={() => setChoosingYear(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { paddingHorizontal: space.md },
  name: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
