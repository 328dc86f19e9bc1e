import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../common/metrics';
import { themedStyles, useTheme } from '../../common/theme';
import { AppText } from '../AppText/AppText';
import { useInputAlignment } from '../Layout/Directed';
import { Column, Row } from '../Layout/Layout';
import { InlineError } from './InlineError';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** A button inside the field, after the text. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const alignment = useInputAlignment(input.multiline ? input.value : undefined);
  const [focused, setFocused] = useState(false);
  return (
    <Column gap="sm">
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <Row style={[styles.field, focused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={2}
          style={[styles.input, alignment, input.multiline && styles.multiline, style]}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {trailing}
      </Row>
      <InlineError message={error} />
      {hint && !error ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles(({ colors, font }) => ({
  field: {
    backgroundColor: colors.field,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.field,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    color: colors.text,
    fontSize: font('button').fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 160,
    paddingVertical: space.md,
    textAlignVertical: 'top',
    lineHeight: font('button').lineHeight,
  },
}));
