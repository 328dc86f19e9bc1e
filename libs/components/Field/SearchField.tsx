import { IconButton } from '../Button/IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'trailing'> {
  value: string;
  onChangeText(text: string): void;
  /** What a screen reader calls the button that empties the field. */
  clearLabel: string;
}

export function SearchField({ clearLabel, ...field }: Props) {
  const clear = (
    <IconButton
      icon="close-circle"
      tone="muted"
      label={clearLabel}
      onPress={() => field.onChangeText('')}
    />
  );
  return <TextField autoCorrect={false} trailing={field.value !== '' && clear} {...field} />;
}
