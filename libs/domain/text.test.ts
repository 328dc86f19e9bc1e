import * as v from 'valibot';
import { signInSchema } from './credentials';
import { reflectionTextSchema } from './journal/reflection';
import { displayNameSchema } from './member';
import { firstGrapheme, foldedWords, foldText, idSchema } from './text';

test.each([
  ['ÉLODIE', 'elodie'],
  ['İSMAİL', 'ısmail'],
  ['Łukasz', 'lukasz'],
  ['ΟΔΥΣΣΈΑΣ', 'οδυσσεασ'],
  ['Ёлка', 'елка'],
  ['مُحَمَّد', 'محمد'],
  ['أحمد', 'احمد'],
  ['שָׁלוֹם', 'שלום'],
  ['Ｓａｍ', 'sam'],
  ['Sa’id', "sa'id"],
  ['فاطمة', 'فاطمه'],
  ['علی', 'علي'],
  ['ٱلْحَمْدُ', 'الحمد'],
  ['محـــمد', 'محمد'],
  ['ACDE-٢٣٤٥', 'acde-2345'],
  ['۱۰۸ १०८ ๑๐๘', '108 108 108'],
  ['Ma\u00adri\u200fa', 'maria'],
  ['❤️', '❤'],
])('%s matches %s', (written, typed) => {
  expect(foldText(written)).toBe(foldText(typed));
});

test('vowel signs that make another word are kept', () => {
  expect(foldText('राम')).not.toBe(foldText('रम'));
});

test.each([
  ['  Mary \n Jane ', 'Mary Jane'],
  ['李明', '李明'],
  ['\u202eSam', 'Sam'],
  ['🙏'.repeat(30), '🙏'.repeat(30)],
  ['Sam \ud83d', 'Sam \ufffd'],
  ['🙏', undefined],
  ['\u200b\u200b\u200b', undefined],
  ['\u3164\u3164', undefined],
  ['\u2800\u2800', undefined],
  ['\u200d\u2060\u0301', undefined],
  [`Sax${'\u0301'.repeat(20)}`, `Sax${'\u0301'.repeat(4)}`],
  ['x'.repeat(31), undefined],
])('the name %j is stored as %j', (typed, stored) => {
  const { success, output } = v.safeParse(displayNameSchema, typed);
  expect(success ? output : undefined).toBe(stored);
});

test('spaces and capitals around an email do not matter, but a password is left alone', () => {
  expect(v.parse(signInSchema, { email: ' Sam@Example.COM\u00a0', password: ' Secret ' })).toEqual({
    email: 'sam@example.com',
    password: ' Secret ',
  });
});

test.each(['', 'a/b', '..', '__id__'])('%j is no id', id => {
  expect(v.is(idSchema, id)).toBe(false);
});

test('each half of a broken emoji in a reflection becomes a replacement character', () => {
  expect(v.parse(reflectionTextSchema, '\ude4f\ud83d🙏\ude4f')).toBe('\ufffd\ufffd🙏\ufffd');
});

test('words are split at spaces, punctuation and emoji, but not at an apostrophe', () => {
  expect(foldedWords('🙏Mira  O’Neil-Sól')).toEqual(['mira', 'oneil', 'sol']);
});

test.each(['🇧🇷', '🙏🏽', '👨‍👩‍👧', 'रा', 'É'])('%s is one character to a reader', first => {
  expect(firstGrapheme(`${first}🇵🇹 Ana`)).toBe(first);
});
