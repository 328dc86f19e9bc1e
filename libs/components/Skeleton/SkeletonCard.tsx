import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { radius, space } from '../../common/metrics';
import { themedStyles } from '../../common/theme';
import { Card } from '../Card/Card';

const WIDTHS = ['45%', '92%', '78%', '64%'] as const;

export function SkeletonCard({ lines = 3 }: { lines?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true)),
    [opacity],
  );
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Animated.View style={[styles.bars, pulse]}>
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
