import i18next from 'i18next';
import { ENGLISH } from '../../../../libs/domain/content/language';
import { contentLanguage } from '../../../../libs/redux/content/language';

/** Adds "In English" to the label of content that the member's language does not have yet. */
export const withLanguageNote = (label: string, language: string) =>
  language === ENGLISH && contentLanguage() !== ENGLISH
    ? i18next.t('content.inEnglish', { label })
    : label;
