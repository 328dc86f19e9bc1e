import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { GLOBE_COLORS } from '../../../../libs/common/globeColors';
import { useTheme } from '../../../../libs/common/theme';
import { Shading } from './Shading';

const { air, sea, seaLit, shade, star } = GLOBE_COLORS;

const AIR_REACH = 1.15;
const SUNWARD = { cx: '34%', cy: '26%', r: '82%' };

const AIR = [
  [0.86, air, 0.6],
  [0.885, air, 0.32],
  [0.92, air, 0.14],
  [0.96, air, 0.04],
  [1, air, 0],
] as const;
const SEA = [
  [0, seaLit, 1],
  [0.5, sea, 1],
  [1, shade, 1],
] as const;
const RIM = [
  [0.78, air, 0],
  [0.92, air, 0.1],
  [0.975, air, 0.28],
  [1, air, 0.7],
] as const;

// Irrational steps scatter them evenly, with no pattern to notice.
const STARS = Array.from({ length: 150 }, (_, index) => ({
  cx: `${(index ** 2 * Math.SQRT2 * 100) % 100}%`,
  cy: `${(index * Math.E * 100) % 100}%`,
  r: 0.5 + (index % 4) * 0.17,
  opacity: 0.25 + (index % 5) * 0.13,
}));

/** The layers that do not rotate: stars, atmosphere and sea. */
export const Backdrop = memo(({ radius }: { radius: number }) => {
  const size = 2 * radius * AIR_REACH;
  return (
    <>
      {useTheme().scheme === 'dark' && (
        <Svg width={size} height={size} style={styles.stars}>
          {STARS.map((place, index) => (
            <Circle key={index} fill={star} {...place} />
          ))}
        </Svg>
      )}
      <Shading radius={radius * AIR_REACH} stops={AIR} />
      <Shading radius={radius} stops={SEA} focus={SUNWARD} />
      <Shading radius={radius} stops={RIM} />
    </>
  );
});

const styles = StyleSheet.create({ stars: { position: 'absolute' } });
