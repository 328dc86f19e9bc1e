import { createInstance, type BackendModule, type i18n, type PostProcessorModule } from 'i18next';
import { anchored, directionOf, isolated } from '../domain/direction';
import { LANGUAGE_CODES, LANGUAGES, type Catalogue, type Language } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

export const directionIn = (language: Language) => directionOf(LANGUAGES[language].name, 'ltr');

function numberFormatIn(language: Language) {
  const own = new Intl.NumberFormat(LANGUAGES[language].locale);
  // Dates and times are written with 0 to 9. Phones differ on which digits Arabic has.
  return own.format(1) === '1' ? own : new Intl.NumberFormat('en');
}

// Creating an Intl formatter costs far more than using one.
const numberFormats: Partial<Record<Language, Intl.NumberFormat>> = {};

export const numberIn = (language: Language, value: number) =>
  (numberFormats[language] ??= numberFormatIn(language)).format(value);

/** Readies an i18next. It has no words until `changeLanguage`, which takes effect before it returns. */
export function setUp(instance: i18n) {
  const language = () => instance.language as Language;
  const catalogues: BackendModule = {
    type: 'backend',
    init() {},
    read: (code, _namespace, done) => done(null, LANGUAGES[code as Language].load()),
  };
  const anchor: PostProcessorModule = {
    type: 'postProcessor',
    name: 'anchor',
    process: text => anchored(text, directionIn(language())),
  };
  instance
    .use(catalogues)
    .use(anchor)
    .init({
      initAsync: false,
      supportedLngs: LANGUAGE_CODES,
      // Every catalogue is whole, so English need not be loaded behind another.
      fallbackLng: false,
      postProcess: anchor.name,
      // React draws text as text, so all that an inserted value can disturb is the order of words.
      interpolation: { escape: value => isolated(value, directionIn(language())) },
    });
  instance.services.formatter?.add('number', value => numberIn(language(), value));
  return instance;
}

/** One language's words, for the server and scripts, which have no current language. */
export function wordsIn(language: Language) {
  const instance = setUp(createInstance());
  instance.changeLanguage(language);
  return instance.t;
}
