import fc from 'fast-check';
import words from '../../localization/en/groups.json';
import { drawInviteCode, findInviteCode, formatInviteCode } from './inviteCode';

const codes = fc
  .infiniteStream(fc.noBias(fc.nat()))
  .map(draws => drawInviteCode(limit => draws.next().value % limit));

test('a code has 8 characters, a digit among them, and none that pass for another', () => {
  fc.assert(
    fc.property(codes, code => {
      expect(code).toMatch(/^(?=.*\d)[A-Z\d]{8}$/);
      expect(code).not.toMatch(/[0O1ILBGSUZ]/);
    }),
    { numRuns: 500 },
  );
});

test('a code is found in any case, with spaces and dashes anywhere', () => {
  const gap = fc.constantFrom('', '', ' ', '-', '–', '\u2011', '\u00a0', '\u200e', '\n');
  const styles = fc.array(fc.tuple(gap, fc.boolean()), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(codes, styles, gap, (code, style, end) => {
      const typed = style.map(
        ([before, lower], at) => before + (lower ? code[at].toLowerCase() : code[at]),
      );
      expect(findInviteCode(typed.join('') + end)).toBe(code);
    }),
  );
});

test('a pasted invitation gives its code, whatever the group is called', () => {
  const names = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 40 }),
    codes,
    codes.map(formatInviteCode),
  );
  const afterwards = fc.constantFrom('', '.', '\nAccepted? Then meet the pray-team 🙏');
  fc.assert(
    fc.property(codes, names, afterwards, (code, name, rest) => {
      const invitation = words.invite.message
        .replace('{{code}}', formatInviteCode(code))
        .replace('{{name}}', () => name);
      expect(findInviteCode(invitation + rest)).toBe(code);
    }),
  );
});

test.each([
  ['４Ｋ７Ｍ－９ＱＸＡ', '4K7M9QXA'],
  ['our code is 4k7m9qxa!', '4K7M9QXA'],
  ['コードは4K7M-9QXAです', '4K7M9QXA'],
  ['', null],
  ['4K7M-9QX', null],
  ['4K7M-9QXAA', null],
  ['Come and pray with us', null],
])('%j reads as %j', (text, code) => {
  expect(findInviteCode(text)).toBe(code);
});
