import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText, Icon, Row, RowGroup, Touchable } from '../../../../libs/components';
import type { Place } from '../../../../libs/domain/times/place';
import { PlaceRow } from '../location/PlaceRow';

const SHORTCUTS = [
  { route: 'Timetable', icon: 'calendar-text', label: 'times.timetable.title' },
  { route: 'Compass', icon: 'compass-outline', label: 'times.compass.title' },
  { route: 'Reminders', icon: 'bell-outline', label: 'reminders.title' },
] as const;

export function PlaceCard({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <RowGroup>
      <PlaceRow place={place} />
      <Row wrap gap="xs">
        {SHORTCUTS.map(({ route, icon, label }) => (
          <Touchable
            key={route}
            label={t(label)}
            onPress={() => navigate(route)}
            style={styles.shortcut}
          >
            <Icon name={icon} tone="accent" size={22} />
            <AppText variant="caption">{t(label)}</AppText>
          </Touchable>
        ))}
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.md },
});
