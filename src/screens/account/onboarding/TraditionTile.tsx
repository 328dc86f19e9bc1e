import { radius, shadow, space } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import { AppText, IconBadge, Touchable, TRADITION_BADGES } from '../../../../libs/components';
import type { Tradition } from '../../../../libs/domain/member';

const UNSAID = { icon: 'dots-horizontal', hue: 'night' } as const;

interface Props {
  tradition: Tradition | null;
  label: string;
  selected: boolean;
  onPress(): void;
}

/** Two to a row where their names fit, and otherwise one. */
export function TraditionTile({ tradition, label, selected, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={label}
      onPress={onPress}
      style={[styles.tile, selected && styles.selected]}
    >
      <IconBadge {...(tradition ? TRADITION_BADGES[tradition] : UNSAID)} />
      <AppText variant="label" tone={selected ? 'accent' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, font }) => ({
  tile: {
    flexGrow: 1,
    flexBasis: 76 + 6 * font('label').fontSize,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  selected: { borderColor: colors.accent },
}));
