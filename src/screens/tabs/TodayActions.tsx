import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { radius } from '../../../libs/common/metrics';
import { themedStyles } from '../../../libs/common/theme';
import { Column, Row } from '../../../libs/components';
import { useDeferredSelector } from '../../../libs/core/useDeferredSelector';
import { selectPrayedToday } from '../../../libs/redux/streak/selectors';
import { AddReflectionButton } from '../journal/AddReflectionButton';

/** The buttons under the ring. `children` are the quiet ones, side by side. */
export function TodayActions({ children }: PropsWithChildren) {
  const styles = useStyles();
  const done = useDeferredSelector(selectPrayedToday);
  return (
    <Column gap="sm" centered>
      {done && <AddReflectionButton />}
      <Row centered wrap>
        {Children.map(children, button => (
          <View style={styles.backing}>{button}</View>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // A tinted button would lose its contrast on the wash.
  backing: { borderRadius: radius.card, backgroundColor: colors.card },
}));
