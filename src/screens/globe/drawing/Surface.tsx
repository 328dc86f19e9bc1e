import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';
import { GLOBE_COLORS } from '../../../../libs/common/globeColors';
import { MOVING_LAYER } from '../../../../libs/common/metrics';
import type { Light } from '../../../../libs/domain/globe/lights';
import { tiersOf, type Tier } from './brightness';
import { loadCoasts, loadRoughCoasts } from './earth';
import { CENTER, dotsPath, landPath, RADIUS } from './frame';
import type { GlobeView } from './Pin';

/** A narrower dot, under three points, looks much the same as a square, which has no curves to paint. */
const NARROWEST_ROUND = 16;

const AnimatedPath = Animated.createAnimatedComponent(Path);

function LivePath({ outline, ...paint }: PathProps & { outline: DerivedValue<string> }) {
  const animated = useAnimatedProps(() => ({ d: outline.get() }));
  return <AnimatedPath {...paint} animatedProps={animated} />;
}

interface Props extends GlobeView {
  lights: Light[];
  isRough: DerivedValue<boolean>;
}

function Lights({ camera, isRough, ...tier }: Tier & Pick<Props, 'camera' | 'isRough'>) {
  const { points, discs, goneAt, isFaint } = tier;
  const dots = useDerivedValue(() =>
    isFaint && isRough.get() ? '' : dotsPath(points, camera.get(), goneAt),
  );
  return discs.map(([width, color, opacity], index) => (
    <LivePath
      key={width}
      testID={index === 0 ? 'globe-lights' : undefined}
      outline={dots}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={width}
      strokeLinecap={width < NARROWEST_ROUND ? 'square' : 'round'}
    />
  ));
}

/** The land and the lights, which rotate. */
export const Surface = memo(({ camera, radius, lights, isRough }: Props) => {
  const [coasts] = useState(loadCoasts);
  const [roughCoasts] = useState(loadRoughCoasts);
  const land = useDerivedValue(() => landPath(isRough.get() ? roughCoasts : coasts, camera.get()));
  const tiers = useMemo(() => tiersOf(lights), [lights]);
  const size = (2 * CENTER * radius) / RADIUS;
  return (
    <View style={MOVING_LAYER}>
      <Svg width={size} height={size} viewBox={`0 0 ${2 * CENTER} ${2 * CENTER}`}>
        <LivePath testID="globe-land" outline={land} fill={GLOBE_COLORS.land} />
        {tiers.map((tier, index) => (
          <Lights key={index} camera={camera} isRough={isRough} {...tier} />
        ))}
      </Svg>
    </View>
  );
});
