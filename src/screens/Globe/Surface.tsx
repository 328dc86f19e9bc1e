import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { G, Path, type GProps } from 'react-native-svg';
import { GLOBE_COLORS } from '../../../libs/common/globeColors';
import type { Light } from '../../../libs/domain/globe/lights';
import { tiersOf, type Tier } from './brightness';
import { loadCoasts } from './earth';
import { CENTER, dotsPath, landPath, RADIUS } from './frame';
import type { GlobeView } from './Pin';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function LivePath({ outline, testID, ...paint }: GProps & { outline: DerivedValue<string> }) {
  const animated = useAnimatedProps(() => ({ d: outline.get() }));
  // In a browser every prop of an animated path is set again on each frame.
  return (
    <G {...paint}>
      <AnimatedPath testID={testID} animatedProps={animated} />
    </G>
  );
}

function Lights({ camera, points, discs }: Tier & Pick<GlobeView, 'camera'>) {
  const dots = useDerivedValue(() => dotsPath(points, camera.get()));
  return discs.map(([width, color, opacity], index) => (
    <LivePath
      key={width}
      testID={index === 0 ? 'globe-lights' : undefined}
      outline={dots}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={width}
      strokeLinecap="round"
    />
  ));
}

/** All that turns with the earth but its labels. */
export const Surface = memo(({ camera, radius, lights }: GlobeView & { lights: Light[] }) => {
  const [coasts] = useState(loadCoasts);
  const land = useDerivedValue(() => landPath(coasts, camera.get()));
  const tiers = useMemo(() => tiersOf(lights), [lights]);
  const size = (2 * CENTER * radius) / RADIUS;
  return (
    <View style={styles.layer}>
      <Svg width={size} height={size} viewBox={`0 0 ${2 * CENTER} ${2 * CENTER}`}>
        <LivePath testID="globe-land" outline={land} fill={GLOBE_COLORS.land} fillOpacity={0.4} />
        {tiers.map((tier, index) => (
          <Lights key={index} camera={camera} {...tier} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  // A 3D transform gives it a layer of its own, so a frame does not repaint what lies beneath.
  layer: { position: 'absolute', transform: [{ perspective: 1 }] },
});
