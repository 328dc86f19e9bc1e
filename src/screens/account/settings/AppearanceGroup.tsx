import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_SCALES, type Appearance } from '../../../../libs/common/appearance';
import { radius, space } from '../../../../libs/common/metrics';
import { ACCENTS, type AccentName } from '../../../../libs/common/palette';
import { useTheme } from '../../../../libs/common/theme';
import { AppText, Column, Icon, RowGroup, Segments, Touchable } from '../../../../libs/components';
import { useDeviceDispatch, useDeviceSelector } from '../../../../libs/core/deviceStore';
import { appearanceChanged } from '../../../../libs/redux/device/appearanceSlice';

const MODES = ['light', 'dark', 'system'] as const;
const ACCENT_NAMES = Object.keys(ACCENTS) as AccentName[];
const TEXT_SIZES = Object.keys(TEXT_SCALES) as Appearance['textSize'][];

function Swatches({ value, onChange }: { value: AccentName; onChange(accent: AccentName): void }) {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={t('settings.accent')} style={styles.swatches}>
      {ACCENT_NAMES.map(accent => {
        const { solid } = ACCENTS[accent][scheme];
        const chosen = accent === value;
        return (
          <Touchable
            key={accent}
            role="radio"
            aria-checked={chosen}
            label={t(`settings.accents.${accent}`)}
            onPress={() => onChange(accent)}
            style={[styles.ring, { borderColor: chosen ? solid : colors.card }]}
          >
            <View style={[styles.swatch, { backgroundColor: solid }]}>
              {chosen && <Icon name="check" tone="onAccent" />}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

export function AppearanceGroup() {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const appearance = useDeviceSelector(state => state.appearance);
  const change = (part: Partial<Appearance>) => dispatch(appearanceChanged(part));
  return (
    <RowGroup>
      <Column gap="md" style={styles.body}>
        <Segments
          inCard
          label={t('settings.mode')}
          options={MODES.map(value => ({ value, label: t(`settings.modes.${value}`) }))}
          value={appearance.mode}
          onChange={mode => change({ mode })}
        />
        <AppText variant="label">{t('settings.accent')}</AppText>
        <Swatches value={appearance.accent} onChange={accent => change({ accent })} />
        <AppText variant="label">{t('settings.textSize')}</AppText>
        <Segments
          inCard
          label={t('settings.textSize')}
          options={TEXT_SIZES.map(value => ({
            value,
            label: t(`settings.textSizes.${value}.short`),
            accessibilityLabel: t(`settings.textSizes.${value}.spoken`),
          }))}
          value={appearance.textSize}
          onChange={textSize => change({ textSize })}
        />
      </Column>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  body: { padding: space.lg },
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
  ring: { width: 50, height: 50, alignItems: 'center', borderRadius: radius.round, borderWidth: 2 },
  swatch: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
