import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../common/metrics';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Applies `flex: 1`. */
  fill?: boolean;
  centered?: boolean;
}

export function Column({ gap, fill, centered, style, ...view }: Props) {
  return (
    <View
      style={[gap && gaps[gap], fill && styles.fill, centered && styles.across, style]}
      {...view}
    />
  );
}

export function Row({ gap = 'sm', centered, wrap, style, ...column }: Props & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      centered
      style={[styles.row, centered && styles.along, wrap && styles.wrap, style]}
      {...column}
    />
  );
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  across: { alignItems: 'center' },
  along: { justifyContent: 'center' },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
