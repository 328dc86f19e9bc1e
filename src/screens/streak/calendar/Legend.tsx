import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText, DayMark, Row, WrittenDot } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { selectRestChanges } from '../../../../libs/redux/rest/selectors';

const STATUSES = ['prayed', 'graced', 'missed', 'rest'] as const;

function Entry({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Row gap="xs">
      {children}
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </Row>
  );
}

/** Hidden from screen readers, which hear each day's status in its label. */
export function Legend({ withReflections }: { withReflections: boolean }) {
  const { t } = useTranslation();
  const hasRested = useAppSelector(selectRestChanges).length > 0;
  return (
    <Row gap="md" centered wrap aria-hidden style={styles.legend}>
      {STATUSES.filter(status => status !== 'rest' || hasRested).map(status => (
        <Entry key={status} label={t(`calendar.status.${status}`)}>
          <DayMark status={status} />
        </Entry>
      ))}
      {withReflections && (
        <Entry label={t('calendar.written')}>
          <WrittenDot tone="accent" />
        </Entry>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { paddingHorizontal: space.sm } });
