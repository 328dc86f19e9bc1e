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

export const LANGUAGES = {
  en: { name: 'English', locale: 'en', load: () => require('./en').en },
} satisfies Record<string, Entry>;

export type Language = keyof typeof LANGUAGES;
