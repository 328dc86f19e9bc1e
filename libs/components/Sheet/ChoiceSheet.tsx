import { radius, space } from '../../common/metrics';
import { themedStyles } from '../../common/theme';
import { formatList } from '../../localization/formats';
import { AppText } from '../AppText/AppText';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';
import { Sheet, type SheetProps } from './Sheet';

interface Props<Value> extends SheetProps {
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value;
  onChoose(value: Value): void;
}

/** A radio list that closes on a choice. `children` go above the options. */
export function ChoiceSheet<Value extends string | number | null>({
  options,
  value,
  onChoose,
  children,
  ...sheet
}: Props<Value>) {
  const styles = useStyles();
  return (
    <Sheet {...sheet}>
      {children}
      <Column role="radiogroup" aria-label={sheet.title}>
        {options.map(({ label, description, ...option }) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={chosen}
              label={formatList([label, description], 'comma')}
              style={[styles.choice, chosen && styles.chosen]}
              onPress={() => {
                sheet.onClose();
                onChoose(option.value);
              }}
            >
              <Column fill>
                <AppText variant="row" tone={chosen ? 'accent' : 'text'}>
                  {label}
                </AppText>
                {description ? (
                  <AppText variant="caption" tone="muted">
                    {description}
                  </AppText>
                ) : null}
              </Column>
              {chosen && <Icon name="check" tone="accent" />}
            </Touchable>
          );
        })}
      </Column>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.accentTint },
}));
