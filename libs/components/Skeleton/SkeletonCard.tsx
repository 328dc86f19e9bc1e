import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { radius, space } from '../../common/metrics';
import { themedStyles } from '../../common/theme';
import { Card } from '../Card/Card';

const WIDTHS = ['45%', '92%', '78%', '64%'] as const;

const PULSE = {
  animationName: { to: { opacity: 0.45 } },
  animationDuration: 800,
  animationIterationCount: 'infinite',
  animationDirection: 'alternate',
} as const;

export function SkeletonCard({ lines = 3 }: { lines?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const still = useReducedMotion();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.bars, !still && PULSE]}>
        {Array.from({ length: lines }, (_, line) => (
          <View key={line} style={[styles.bar, { width: WIDTHS[line % WIDTHS.length] }]} />
        ))}
      </Animated.View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bars: { gap: space.md },
  bar: { height: 16, borderRadius: radius.round, backgroundColor: colors.skeleton },
}));
