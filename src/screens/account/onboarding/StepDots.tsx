import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, TOUCH_TARGET } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import { Row } from '../../../../libs/components';

export function StepDots({ current, steps }: { current: number; steps: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      fill
      centered
      accessible
      role="img"
      aria-label={t('account.onboarding.step', { step: current + 1, steps })}
      style={styles.dots}
    >
      {Array.from({ length: steps }, (_, step) => (
        <View key={step} style={[styles.dot, step === current && styles.current]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // Balances the button on the other side.
  dots: { marginEnd: TOUCH_TARGET },
  dot: { width: 8, height: 8, borderRadius: radius.round, backgroundColor: colors.outline },
  current: { width: 18, backgroundColor: colors.accent },
}));
