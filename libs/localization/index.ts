// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import i18next, { type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { reasonOf } from '../ports/errors';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type TextKey = ParseKeys;

i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native draws text as text; escaping would only garble names.
  interpolation: { escapeValue: false },
});

/** The words for a failure. `known` gives a screen's own wording for the reasons that it expects. */
export function errorText(error: unknown, known: Record<string, TextKey> = {}): TextKey {
  const reason = reasonOf(error);
  return (
    known[reason] ?? (reason in en.errors ? (`errors.${reason}` as TextKey) : 'errors.unknown')
  );
}
