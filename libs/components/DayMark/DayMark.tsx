import { View } from 'react-native';
import { radius } from '../../common/metrics';
import type { Tone } from '../../common/palette';
import { themedStyles, useTheme } from '../../common/theme';
import type { DayStatus } from '../../domain/history';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';

const TONES: Record<DayStatus, Tone> = {
  prayed: 'onAccent',
  graced: 'accent',
  missed: 'muted',
  open: 'accent',
  future: 'muted',
  beforeJoining: 'muted',
};

export function WrittenDot({ tone }: { tone: Tone }) {
  return <View style={[useStyles().dot, { backgroundColor: useTheme().colors[tone] }]} />;
}

interface Props {
  status: DayStatus;
  day?: string;
  /** Whether the day has a reflection. */
  written?: boolean;
}

/** Each status has its own shape, so that colour is never the only cue. */
export function DayMark({ status, day, written }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.mark, day ? styles.inGrid : styles.inLegend, styles[status]]}>
      {day ? (
        <AppText
          variant={TONES[status] === 'muted' ? 'caption' : 'label'}
          tone={TONES[status]}
          maxFontSizeMultiplier={1.2}
        >
          {day}
        </AppText>
      ) : null}
      {written && (
        <View style={styles.underDay}>
          <WrittenDot tone={status === 'prayed' ? 'onAccent' : 'accent'} />
        </View>
      )}
      {status === 'graced' && (
        <View style={!!day && styles.feather}>
          <Icon name="feather" size={14} tone="accent" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  inGrid: { width: 38, height: 38 },
  inLegend: { width: 20, height: 20 },
  dot: { width: 5, height: 5, borderRadius: radius.round },
  underDay: { position: 'absolute', top: '50%', marginTop: 9 },
  feather: {
    position: 'absolute',
    top: -4,
    right: -4,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  prayed: { backgroundColor: colors.accent },
  graced: { backgroundColor: colors.accentTint },
  missed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  open: { borderWidth: 2, borderColor: colors.accent },
  future: {},
  beforeJoining: {},
}));
