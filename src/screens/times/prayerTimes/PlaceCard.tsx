import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import {
  AppText,
  Icon,
  Row,
  RowGroup,
  Touchable,
  type IconName,
} from '../../../../libs/components';
import type { Tradition } from '../../../../libs/domain/member';
import type { Place } from '../../../../libs/domain/times/place';
import { PlaceRow } from '../location/PlaceRow';

const COMPASSES: Partial<Record<Tradition, 'Compass' | 'JerusalemCompass'>> = {
  islam: 'Compass',
  judaism: 'JerusalemCompass',
};

function Shortcut({ icon, label, onPress }: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.shortcut}>
      <Icon name={icon} tone="accent" size={22} />
      <AppText variant="caption">{label}</AppText>
    </Touchable>
  );
}

export function PlaceCard({ place, tradition }: { place: Place; tradition: Tradition }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const compass = COMPASSES[tradition];
  return (
    <RowGroup>
      <PlaceRow place={place} />
      <Row wrap gap="xs">
        <Shortcut
          icon="calendar-text"
          label={t('times.timetable.title')}
          onPress={() => navigate('Timetable', { tradition })}
        />
        {compass && (
          <Shortcut
            icon="compass-outline"
            label={t('times.compass.title')}
            onPress={() => navigate(compass)}
          />
        )}
        <Shortcut
          icon="bell-outline"
          label={t('reminders.title')}
          onPress={() => navigate('Reminders')}
        />
      </Row>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  shortcut: { flexGrow: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.md },
});
