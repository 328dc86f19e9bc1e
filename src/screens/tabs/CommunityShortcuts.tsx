import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { NARROW_PHONE, space, typeScale } from '../../../libs/common/metrics';
import { AppText, Card, IconBadge, Touchable } from '../../../libs/components';

const ACTIONS = [
  { route: 'FindPeople', icon: 'account-search', hue: 'teal' },
  { route: 'Groups', icon: 'account-group', hue: 'violet' },
  { route: 'Leaderboard', icon: 'podium', hue: 'amber' },
] as const;

export function CommunityShortcuts() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isNarrow = useWindowDimensions().width < NARROW_PHONE;
  return (
    <Card style={styles.strip}>
      {ACTIONS.map(({ route, icon, hue }) => {
        const label = t(`community.actions.${route}`);
        return (
          <Touchable key={route} label={label} onPress={() => navigate(route)} style={styles.cell}>
            <IconBadge icon={icon} hue={hue} />
            <AppText
              variant="label"
              maxFontSizeMultiplier={1.2}
              centered
              style={isNarrow && styles.narrowLabel}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs, gap: 0 },
  narrowLabel: { fontSize: typeScale.label.fontSize },
  cell: {
    flexGrow: 1,
    minWidth: 76,
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
  },
});
