import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { radius, space } from '../../../../libs/common/metrics';
import { themedStyles, useTheme } from '../../../../libs/common/theme';
import { AppText, useInputAlignment } from '../../../../libs/components';
import type { LocalDate } from '../../../../libs/domain/localDate';
import { formatDate } from '../../../../libs/localization/formats';

// Far past the limit, so that a long paste is kept whole for trimming, yet small enough to store.
const MAX_DRAFT_LENGTH = 100_000;

interface Props
  extends PropsWithChildren, Pick<TextInputProps, 'value' | 'onChangeText' | 'autoFocus'> {
  date: LocalDate;
}

/** The words take all the room above the keyboard, and scroll within it. `children` lie under them. */
export function WritingPage({ date, children, ...input }: Props) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const alignment = useInputAlignment(input.value);
  return (
    <View style={styles.page}>
      <AppText variant="label" tone="accent" role="heading">
        {formatDate(date, 'full')}
      </AppText>
      <TextInput
        multiline
        aria-label={t('journal.editor.label')}
        placeholder={t('journal.editor.placeholder')}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        maxLength={MAX_DRAFT_LENGTH}
        style={[styles.words, alignment]}
        {...input}
      />
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors, font }) => ({
  page: {
    flex: 1,
    gap: space.sm,
    padding: space.xl,
    paddingBottom: space.md,
    backgroundColor: colors.card,
    borderRadius: radius.card,
  },
  words: {
    ...font('passage'),
    flex: 1,
    padding: 0,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
