import { View } from 'react-native';
import { radius } from '../../../libs/common/metrics';
import { themedStyles } from '../../../libs/common/theme';
import { AppText, Column } from '../../../libs/components';

interface Props {
  label: string;
  done: number;
  total: number;
}

export function Progress({ label, done, total }: Props) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, done / Math.max(1, total)));
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="caption" tone="muted" centered>
        {label}
      </AppText>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.accentTint, overflow: 'hidden' },
  fill: { height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
}));
