import { View, type ViewProps } from 'react-native';
import { radius, shadow, space } from '../../common/metrics';
import { themedStyles } from '../../common/theme';

/** `tile` is the smaller card, two to a row. */
export function Card({ tile, style, ...view }: ViewProps & { tile?: boolean }) {
  const styles = useStyles();
  return <View style={[styles.card, tile && styles.tile, style]} {...view} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    padding: space.xl,
    gap: space.md,
    boxShadow: shadow.card,
  },
  tile: { borderRadius: radius.tile, padding: space.lg, gap: space.sm },
}));
