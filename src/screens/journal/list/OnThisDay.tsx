import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText, Column } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { anniversariesOf } from '../../../../libs/domain/journal/summary';
import type { LocalDate } from '../../../../libs/domain/localDate';
import { selectReflectionsOn, selectSummary } from '../../../../libs/redux/journal/selectors';
import { selectToday } from '../../../../libs/redux/member/selectors';
import { JournalEntry } from './JournalEntry';

const yearOf = (date: LocalDate) => Number(date.slice(0, 4));

function Memory({ date, yearsAgo }: { date: LocalDate; yearsAgo: number }) {
  const { t } = useTranslation();
  const [reflection] = useAppSelector(state => selectReflectionsOn(state, date));
  return (
    reflection && (
      <JournalEntry
        reflection={reflection}
        title={t('journal.list.yearsAgo', { count: yearsAgo })}
      />
    )
  );
}

function Heading({ children }: { children: string }) {
  return (
    <AppText variant="section" tone="muted" role="heading" style={styles.heading}>
      {children}
    </AppText>
  );
}

/** One reflection from today's date in each of the latest years that have one. */
export function OnThisDay() {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const dates = anniversariesOf(useAppSelector(selectSummary), today);
  const isLoaded = useAppSelector(state =>
    dates.some(date => selectReflectionsOn(state, date).length > 0),
  );
  if (!isLoaded) {
    return null;
  }
  return (
    <Column>
      <Heading>{t('journal.list.onThisDay')}</Heading>
      {dates.map(date => (
        <Memory key={date} date={date} yearsAgo={yearOf(today) - yearOf(date)} />
      ))}
      <Heading>{t('journal.list.all')}</Heading>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { padding: space.sm } });
