import { useState, type ComponentProps, type PropsWithChildren } from 'react';
import { radius, space } from '../../../libs/common/metrics';
import { themedStyles } from '../../../libs/common/theme';
import { AppText, ChoiceSheet, Icon, Row, Touchable } from '../../../libs/components';
import { formatLabeled } from '../../../libs/localization/formats';

type Props<Value extends string> = PropsWithChildren<
  Pick<ComponentProps<typeof ChoiceSheet<Value>>, 'title' | 'options' | 'value' | 'onChoose'>
>;

/** The choice of what to pray with. `children` are the icon buttons beside it. */
export function Toolbar<Value extends string>({ children, ...choice }: Props<Value>) {
  const styles = useStyles();
  const [choosing, setChoosing] = useState(false);
  const chosen = choice.options.find(option => option.value === choice.value)?.label ?? '';
  return (
    <>
      <Row style={styles.bar}>
        <Touchable
          label={formatLabeled(choice.title, chosen)}
          onPress={() => setChoosing(true)}
          style={styles.choice}
        >
          <AppText variant="label" numberOfLines={1}>
            {chosen}
          </AppText>
          <Icon name="chevron-down" tone="muted" />
        </Touchable>
        {children}
      </Row>
      {choosing && <ChoiceSheet {...choice} onClose={() => setChoosing(false)} />}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  bar: { paddingHorizontal: space.lg },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingStart: space.lg,
    paddingEnd: space.md,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
}));
