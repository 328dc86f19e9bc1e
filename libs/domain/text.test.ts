import * as v from 'valibot';
import { signInSchema } from './credentials';
import { reflectionTextSchema } from './journal/reflection';
import { displayNameSchema } from './member';
import { foldText, idSchema } from './text';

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
