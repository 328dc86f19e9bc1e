import { css, useReducedMotion } from 'react-native-reanimated';
import { useOnScreen } from '../../../../libs/core/useOnScreen';

const CATCH_MS = 900;
/** One way, so a whole breath takes five seconds. */
const BREATH_MS = 2500;

const pose = (scaleX: number, scaleY: number, lean: number) => ({
  transform: [{ scaleX }, { scaleY }, { rotate: `${lean}deg` }],
});
const light = (scale: number, opacity: number) => ({ opacity, transform: [{ scale }] });

const KEYFRAMES = {
  flame: [
    css.keyframes({
      from: pose(1, 1, 0),
      '25%': pose(1.06, 1.22, -3),
      '55%': pose(1.02, 0.96, 2),
      to: pose(1, 1, 0),
    }),
    css.keyframes({ from: pose(1, 1, 0), to: pose(0.98, 1.05, 1.2) }),
  ],
  glow: [
    css.keyframes({ from: light(1, 0.75), '25%': light(1.2, 1), to: light(1, 0.75) }),
    css.keyframes({ from: light(1, 0.75), to: light(1.08, 1) }),
  ],
};

/**
 * Styles that flare once and then breathe, while the flame is lit. They are CSS animations, which
 * run off the JavaScript thread, and they pause off screen.
 */
export function useFlameMotion(lit: boolean) {
  const still = useReducedMotion();
  const onScreen = useOnScreen();
  const motionOf = (part: keyof typeof KEYFRAMES) =>
    css.create({
      motion: {
        animationName: KEYFRAMES[part],
        animationDuration: [CATCH_MS, BREATH_MS],
        animationDelay: [0, CATCH_MS],
        animationIterationCount: [1, 'infinite'],
        animationDirection: 'alternate',
        animationTimingFunction: 'ease-in-out',
        animationPlayState: onScreen ? 'running' : 'paused',
      },
    }).motion;
  return lit && !still ? { flame: motionOf('flame'), glow: motionOf('glow') } : null;
}
