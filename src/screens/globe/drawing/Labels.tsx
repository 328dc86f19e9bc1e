import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { GLOBE_COLORS } from '../../../../libs/common/globeColors';
import { radius as corner, space } from '../../../../libs/common/metrics';
import { withOpacity } from '../../../../libs/common/palette';
import { useTheme } from '../../../../libs/common/theme';
import { AppText, Flame } from '../../../../libs/components';
import { clustersOf } from '../../../../libs/domain/globe/clusters';
import { peopleIn, type Light } from '../../../../libs/domain/globe/lights';
import { DEGREE, vectorOf } from '../../../../libs/domain/globe/sphere';
import type { Position } from '../../../../libs/domain/times/place';
import { formatNumber } from '../../../../libs/localization/formats';
import { Pin, type GlobeView } from './Pin';
import { Shading } from './Shading';

/** Nearer the horizon, foreshortening would run the counts together. */
const COUNTS_GONE_AT = 0.5;
const FORESHORTENING = 0.7;
const DIGIT_WIDTH_EM = 0.6;
const FLAME_SIZE = 26;

const OWN_GLOW = [
  [0, GLOBE_COLORS.core, 1],
  [0.12, GLOBE_COLORS.core, 1],
  [0.2, GLOBE_COLORS.glow, 0.7],
  [0.5, GLOBE_COLORS.glow, 0.22],
  [1, GLOBE_COLORS.glow, 0],
] as const;

interface CountsProps extends GlobeView {
  lights: Light[];
  ownLight: Position | null;
  isRough: DerivedValue<boolean>;
}

export const Counts = memo(({ lights, ownLight, isRough, camera, radius }: CountsProps) => {
  const { fontSize } = useTheme().font('tiny');
  const widest = String(peopleIn(lights)).length * fontSize * DIGIT_WIDTH_EM + space.md;
  const degreesApart = widest / FORESHORTENING / radius / DEGREE;
  const clusters = useMemo(
    () => clustersOf(lights, degreesApart, ownLight),
    [lights, degreesApart, ownLight],
  );
  const view = { radius, camera: useDerivedValue(() => (isRough.get() ? null : camera.get())) };
  return clusters.map(({ vector, count }, index) => (
    <Pin key={index} testID="globe-count" vector={vector} goneAt={COUNTS_GONE_AT} {...view}>
      <View style={styles.count}>
        <AppText variant="tiny" allowFontScaling={false} style={styles.figure}>
          {formatNumber(count)}
        </AppText>
      </View>
    </Pin>
  ));
});

/** The member's own flame, standing on their light. Only they see it. */
export function OwnFlame({ position, ...view }: GlobeView & { position: Position }) {
  const vector = useMemo(() => vectorOf(position), [position]);
  return (
    <Pin testID="globe-own-flame" vector={vector} goneAt={0} {...view}>
      <Shading radius={FLAME_SIZE} stops={OWN_GLOW} />
      <View style={styles.flame}>
        <Flame size={FLAME_SIZE} />
      </View>
    </Pin>
  );
}

const styles = StyleSheet.create({
  count: {
    // Hangs just under its light, so as not to hide it.
    marginTop: 26,
    paddingHorizontal: space.xs + 1,
    borderRadius: corner.round,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: withOpacity(GLOBE_COLORS.glow, 0.45),
    backgroundColor: withOpacity(GLOBE_COLORS.shade, 0.72),
  },
  figure: { color: GLOBE_COLORS.core },
  flame: { marginBottom: FLAME_SIZE + space.xs },
});
