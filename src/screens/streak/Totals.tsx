import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card, Row, TintedIcon, type IconName } from '../../../libs/components';
import { useDeferredSelector } from '../../../libs/core/useDeferredSelector';
import { formatLabeled, formatNumber } from '../../../libs/localization/formats';
import { selectStreak } from '../../../libs/redux/streak/selectors';

function Total({ icon, label, days }: { icon: IconName; label: string; days: number }) {
  const figure = formatNumber(days);
  return (
    <Card
      tile
      accessible
      role="group"
      aria-label={formatLabeled(label, figure)}
      style={styles.tile}
    >
      <Row>
        <TintedIcon icon={icon} />
        <AppText variant="prompt">{figure}</AppText>
      </Row>
      <AppText variant="caption" tone="muted">
        {label}
      </AppText>
    </Card>
  );
}

export function Totals() {
  const { t } = useTranslation();
  const { longest, total } = useDeferredSelector(selectStreak);
  return (
    <Row gap="md">
      <Total icon="star-four-points" label={t('today.longest')} days={longest} />
      <Total icon="calendar-heart" label={t('today.total')} days={total} />
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, alignSelf: 'stretch' } });
