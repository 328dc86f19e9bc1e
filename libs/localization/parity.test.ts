import { readdirSync } from 'node:fs';
import { en } from './en';
import { LANGUAGE_CODES } from './languages';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (value, path = []) =>
  typeof value === 'string'
    ? [[path.join('.'), value]]
    : Object.entries(value).flatMap(([key, inner]) => flatten(inner, [...path, key]));

const placeholdersOf = text => new Set(text.match(/{{.*?}}|<\/?\w+\s*\/?>/g));

/** How a translation departs from the English, one line for each fault. */
function faultsOf(language, translation, original) {
  const rules = new Intl.PluralRules(language);
  const forms = rules.resolvedOptions().pluralCategories;
  const english = new Map(flatten(original));
  const texts = new Map(flatten(translation));
  const otherOf = key => english.get(key.replace(PLURAL, '_other'));
  const needed = new Set(
    [...english.keys()].flatMap(key =>
      PLURAL.test(key) && !key.endsWith('_zero')
        ? forms.map(form => key.replace(PLURAL, `_${form}`))
        : key,
    ),
  );
  // A form for one number alone may spell it out, as Arabic does with "two days".
  const isOneNumber = key =>
    key.endsWith('_zero') ||
    Array.from({ length: 200 }, (_, count) => count)
      .filter(count => count > 0 || !texts.has(key.replace(PLURAL, '_zero')))
      .filter(count => key.endsWith(`_${rules.select(count)}`)).length === 1;

  const faults = [...needed].filter(key => !texts.get(key)).map(key => `${key} is missing`);
  for (const [key, text] of texts) {
    // i18next lets any language word a count of nothing apart.
    if (!needed.has(key) && !(key.endsWith('_zero') && otherOf(key))) {
      faults.push(`${key} is not needed`);
      continue;
    }
    const given = placeholdersOf(text);
    const wanted = placeholdersOf(english.get(key) ?? otherOf(key));
    const allowed = new Set([...wanted, ...placeholdersOf(otherOf(key))]);
    faults.push(
      ...[...wanted]
        .filter(name => !given.has(name) && !(name.startsWith('{{count') && isOneNumber(key)))
        .map(name => `${key} lacks ${name}`),
      ...[...given].filter(name => !allowed.has(name)).map(name => `${key} has a stray ${name}`),
    );
  }
  return faults;
}

const folders = readdirSync(__dirname, { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

test.each(folders)('%s has every key, plural form and placeholder', language => {
  expect(faultsOf(language, require(`./${language}`)[language], en)).toEqual([]);
});

test('every catalogue is registered', () => expect([...LANGUAGE_CODES].sort()).toEqual(folders));

test.each(folders.filter(language => language !== 'en'))(
  '%s has no sentence left in English',
  language => {
    const words = require(`./${language}`)[language];
    const left = flatten(words).filter(([, text]) => /(^| )(the|your?|and|with|is) /i.test(text));
    expect(left).toEqual([]);
  },
);

test('the check names each kind of fault', () => {
  const original = {
    hello: 'Hello, {{name}}',
    bye: 'Bye',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
  };
  const translation = {
    hello: 'Olá, {{nome}}',
    thanks: 'Obrigado',
    days_one: 'Um dia',
    days_other: '{{count}} dias',
  };
  expect(faultsOf('pt', translation, original)).toEqual([
    'bye is missing',
    'days_many is missing',
    'hello lacks {{name}}',
    'hello has a stray {{nome}}',
    'thanks is not needed',
    'days_one lacks {{count}}',
  ]);
});
