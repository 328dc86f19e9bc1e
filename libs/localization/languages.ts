import type { en } from './en';

export type Catalogue = typeof en;

interface Entry {
  /** What the language calls itself. */
  name: string;
  /** The BCP 47 tag of the variety that its catalogue is written in. */
  locale: string;
  /** `require` keeps each catalogue in the bundle, unevaluated until it is used. */
  load(): Catalogue;
}

const entries = {
  en: { name: 'English', locale: 'en', load: () => require('./en').en },
  es: { name: 'Español', locale: 'es', load: () => require('./es').es },
  pt: { name: 'Português', locale: 'pt-BR', load: () => require('./pt').pt },
  ar: { name: 'العربية', locale: 'ar', load: () => require('./ar').ar },
} satisfies Record<string, Entry>;

export type Language = keyof typeof entries;

export const LANGUAGES: Record<Language, Entry> = entries;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

/** The first of these tags, such as `pt-PT`, whose language the app has, or else English. */
export function bestLanguage(tags: readonly (string | null)[]): Language {
  const codes = tags.map(tag => tag?.toLowerCase().split(/[-_]/)[0]);
  return codes.flatMap(code => LANGUAGE_CODES.filter(known => known === code))[0] ?? 'en';
}
