import { View } from 'react-native';
import { radius } from '../../common/metrics';
import type { Tone } from '../../common/palette';
import { themedStyles, useTheme } from '../../common/theme';
import type { DayStatus } from '../../domain/history';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';

const TONES: Record<DayStatus, Tone> = {
  prayed: 'onAccent',
  graced: 'accent',
  rest: 'muted',
  missed: 'muted',
  open: 'accent',
  future: 'muted',
  beforeJoining: 'muted',
};

const EMBLEMS: Partial<Record<DayStatus, IconName>> = { graced: 'feather', rest: 'pause' };

export function WrittenDot({ tone }: { tone: Tone }) {
  return <View style={[useStyles().dot, { backgroundColor: useTheme().colors[tone] }]} />;
}

interface Props {
  status: DayStatus;
  day?: string;
  /** Whether the day has a reflection. */
  written?: boolean;
  /** Rings the day as today, whatever its status. */
  outlined?: boolean;
}

/** Each status has its own shape, so that colour is never the only cue. */
export function DayMark({ status, day, written, outlined }: Props) {
  const styles = useStyles();
  const emblem = status === 'prayed' && !day ? 'check-bold' : EMBLEMS[status];
  return (
    <View
      style={[
        styles.mark,
        day ? styles.inGrid : styles.small,
        styles[status],
        outlined && styles.open,
      ]}
    >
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
      {emblem && (
        <View style={!!day && styles.corner}>
          <Icon name={emblem} size={14} tone={TONES[status]} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  inGrid: { width: 38, height: 38 },
  small: { width: 24, height: 24 },
  dot: { width: 5, height: 5, borderRadius: radius.round },
  underDay: { position: 'absolute', top: '50%', marginTop: 9 },
  corner: {
    position: 'absolute',
    top: -4,
    end: -4,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  prayed: { backgroundColor: colors.accent },
  graced: { backgroundColor: colors.accentTint },
  rest: { backgroundColor: colors.field },
  missed: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline },
  open: { borderWidth: 2, borderColor: colors.accent },
  future: {},
  beforeJoining: {},
}));
