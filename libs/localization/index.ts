// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next, { type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { reasonOf } from '../ports/errors';
import { LANGUAGES, type Language } from './languages';
import { setUp } from './translator';

export type TextKey = ParseKeys;

setUp(i18next.use(initReactI18next));

export const currentLanguage = () => i18next.language as Language;

/** Going through this module sets i18next up first, also in a wake-up that loads no screens. */
export const setLanguage = (language: Language) => i18next.changeLanguage(language);

/** The words for a failure. `known` gives a screen's own wording for the reasons that it expects. */
export function errorText(error: unknown, known: Record<string, TextKey> = {}): TextKey {
  const reason = reasonOf(error);
  const isWorded = reason in LANGUAGES[currentLanguage()].load().errors;
  return known[reason] ?? (isWorded ? (`errors.${reason}` as TextKey) : 'errors.unknown');
}
