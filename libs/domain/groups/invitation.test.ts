import { codeInLink, invitationLink } from './invitation';
import { findInviteCode } from './inviteCode';

test.each([
  [undefined, 'daywick://join/ACDE-2345'],
  ['https://pray2345.example', 'https://pray2345.example/join/ACDE-2345'],
  ['https://example.test/app/', 'https://example.test/app/join/ACDE-2345'],
])('with the site %s, the link %s gives its code back', (site, link) => {
  expect(invitationLink('ACDE2345', site)).toBe(link);
  expect(codeInLink(`${link.toLowerCase()}/?from=pray-2345`)).toBe('ACDE2345');
  expect(findInviteCode(`Join “PRAY-2345”\n${link}\nhttps://store.example/pray-2345`)).toBe(
    'ACDE2345',
  );
});

test.each(['', 'daywick://', 'daywick://join/', 'daywick://join/ACDE', 'https://pray2345.example'])(
  '“%s” is no invitation',
  link => {
    expect(codeInLink(link)).toBeNull();
  },
);

test.each(['ACDE-٢٣٤٥', 'acde ۲۳۴۵', '\u200fACDE–२३४५'])(
  '%s is read in any keyboard’s digits',
  typed => {
    expect(findInviteCode(typed)).toBe('ACDE2345');
  },
);
