import { useState, type ComponentProps } from 'react';
import { ChoiceSheet, ListRow } from '../../../../libs/components';

type Props<Value extends string | number | null> = Omit<
  ComponentProps<typeof ChoiceSheet<Value>>,
  'onClose'
> &
  Pick<ComponentProps<typeof ListRow>, 'icon' | 'hue'>;

/** A row that shows the selected option and opens a ChoiceSheet. */
export function ChoiceRow<Value extends string | number | null>({
  icon,
  hue,
  ...sheet
}: Props<Value>) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        hue={hue}
        title={sheet.title}
        description={sheet.options.find(option => option.value === sheet.value)?.label}
        onPress={() => setChoosing(true)}
      />
      {choosing && <ChoiceSheet {...sheet} onClose={() => setChoosing(false)} />}
    </>
  );
}
