import { readFileSync } from 'node:fs';
import { en } from '../../libs/localization/en';
import { renderPages } from './pages';

const terms = { title: 'الشروط', sections: [{ title: '<b>', body: 'A & B' }] };
const pages = renderPages({ en, ar: { ...en, legal: { ...en.legal, terms } } }, 'us@example.test');

test.each([
  ['privacy.html', en.legal.privacy],
  ['terms.html', en.legal.terms],
  ['delete-account.html', en.legal.deletion],
])('%s has the app’s words and a way to write', (file, { sections }) => {
  for (const words of [...sections.map(({ body }) => body), 'href="mailto:us@example.test"']) {
    expect(pages.get(`en/${file}`)).toContain(words);
  }
});

test('another language gets its own folder and direction, and its text stays text', () => {
  expect(pages.get('ar/terms.html')).toContain('<html lang="ar" dir="rtl">');
  expect(pages.get('ar/terms.html')).toContain('<h2>&lt;b&gt;</h2><p>A &amp; B</p>');
});

test('the privacy page gives the backups the life that the release guide does', () => {
  const [, days] = /--retention[= ](\d+)d/.exec(readFileSync('docs/releasing.md', 'utf8'));
  expect(pages.get('en/privacy.html')).toContain(`backups for up to ${days} days`);
  expect(pages.get('en/delete-account.html')).toContain(`backups for up to ${days} days`);
});
