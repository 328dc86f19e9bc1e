import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../libs/common/theme';
import { AppText } from '../../../libs/components';

const LARGEST = 300;

interface Props extends PropsWithChildren {
  /** From 0 to 1. */
  progress: number;
  /** Drawn around the ring, on a grid that runs from -100 to 100. */
  around?: ReactNode;
}

/** A ring that fills clockwise from the top, with `children` at its centre. */
export function Ring({ progress, around, children }: Props) {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.min(LARGEST, width * 0.76, height * 0.35);
  const r = around ? 74 : 92;
  const length = 2 * Math.PI * r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
        {around}
        <Circle r={r} fill="none" stroke={colors.accentTint} strokeWidth={r / 7} />
        {progress > 0 && (
          <Circle
            r={r}
            fill="none"
            stroke={colors.accent}
            strokeWidth={r / 7}
            strokeLinecap="round"
            strokeDasharray={[length * progress, length]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

/** The large figure inside a ring, which cannot grow with the phone's text size. */
export function RingFigure({ long, children }: { long: boolean; children: string }) {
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
