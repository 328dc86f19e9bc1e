import { View } from 'react-native';
import { radius, space } from '../../../libs/common/metrics';
import { themedStyles } from '../../../libs/common/theme';
import { AppText } from '../../../libs/components';

export function NewPill({ label }: { label: string }) {
  return (
    <View style={useStyles().pill}>
      <AppText variant="tiny" tone="onAccent" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
