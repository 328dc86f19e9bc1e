import { bestLanguage } from './languages';

test.each([
  [['pt-PT'], 'pt'],
  [['es-419', 'ar'], 'es'],
  [['fr-MA', 'ar_MA', 'en'], 'ar'],
  [['fa-IR', 'constructor', null], 'en'],
  [[], 'en'],
])('a phone that prefers %j gets %s', (tags, language) =>
  expect(bestLanguage(tags)).toBe(language),
);

describe('a launch in Arabic, on an engine with no plural rules of its own', () => {
  const { PluralRules } = Intl;
  const evaluated = [];
  let t;

  beforeAll(() =>
    jest.isolateModules(() => {
      delete Intl.PluralRules;
      ['en', 'es', 'pt'].forEach(other => jest.doMock(`./${other}`, () => evaluated.push(other)));
      require('./formats');
      require('./places');
      require('i18next').changeLanguage('ar');
      ({ t } = require('i18next'));
    }),
  );
  afterAll(() => (Intl.PluralRules = PluralRules));

  test('evaluates no other catalogue', () => expect(evaluated).toEqual([]));

  test.each([
    [0, 'zero'],
    [1, 'one'],
    [2, 'two'],
    [3, 'few'],
    [103, 'few'],
    [11, 'many'],
    [100, 'other'],
  ])('counts %d days as "%s"', (count, form) => {
    expect(Intl.PluralRules).not.toBe(PluralRules);
    expect(t('common.days', { count, returnDetails: true }).exactUsedKey).toBe(
      `common.days_${form}`,
    );
  });
});
