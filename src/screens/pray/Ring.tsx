import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../libs/common/theme';
import { AppText } from '../../../libs/components';

const LARGEST = 300;

interface Props extends PropsWithChildren {
  radius: number;
  /** What fills and surrounds the track, on a grid that runs from -100 to 100. */
  drawing: ReactNode;
}

/** An empty track with `children` at its centre. */
export function Ring({ radius, drawing, children }: Props) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(LARGEST, width * 0.76, height * 0.35);
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        <Circle r={radius} fill="none" stroke={colors.accentTint} strokeWidth={radius / 7} />
        {drawing}
      </Svg>
      {children}
    </View>
  );
}

/** Fills the track clockwise from the top, as `progress` goes from 0 to 1. */
export function RingArc({ radius, progress }: { radius: number; progress: number }) {
  const { colors } = useTheme();
  const length = 2 * Math.PI * radius;
  return (
    progress > 0 && (
      <Path
        d={`M0 -${radius}A${radius} ${radius} 0 0 1 0 ${radius}A${radius} ${radius} 0 0 1 0 -${radius}`}
        fill="none"
        stroke={colors.accent}
        strokeWidth={radius / 7}
        strokeLinecap="round"
        strokeDasharray={[length * progress, length]}
      />
    )
  );
}

/** The large figure inside a ring, which cannot grow with the phone's text size. */
export function RingFigure({ long, children }: { long?: boolean; children: string }) {
  return (
    <AppText variant={long ? 'hero' : 'figure'} maxFontSizeMultiplier={1} style={styles.figure}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  figure: { fontVariant: ['tabular-nums'] },
});
