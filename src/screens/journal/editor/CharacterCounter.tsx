import { useTranslation } from 'react-i18next';
import { AppText, Column, Row } from '../../../../libs/components';
import { MAX_CHARACTERS } from '../../../../libs/domain/journal/reflection';
import { characterCount } from '../../../../libs/domain/text';

const SHOWN_FROM = 0.9 * MAX_CHARACTERS;

/** Shown only near the limit. */
export function CharacterCounter({ text }: { text: string }) {
  const { t } = useTranslation();
  const figures = { count: characterCount(text.trim()), max: MAX_CHARACTERS };
  if (figures.count < SHOWN_FROM) {
    return null;
  }
  const excess = figures.count - MAX_CHARACTERS;
  const tone = excess > 0 ? 'error' : 'muted';
  return (
    <Row>
      <Column fill>
        {excess > 0 && (
          <AppText variant="caption" tone={tone}>
            {t('journal.editor.over', { count: excess })}
          </AppText>
        )}
      </Column>
      <Column accessible role="group" aria-label={t('journal.editor.counterSpoken', figures)}>
        <AppText variant="caption" tone={tone}>
          {t('journal.editor.counter', figures)}
        </AppText>
      </Column>
    </Row>
  );
}
