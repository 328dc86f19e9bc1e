import { readFileSync } from 'node:fs';
import { ar } from '../../libs/localization/ar';
import { en } from '../../libs/localization/en';
import { renderPages } from './pages';

const pages = renderPages('us@example.test');

test.each([
  ['privacy.html', en.legal.privacy],
  ['terms.html', en.legal.terms],
  ['delete-account.html', en.legal.deletion],
])('%s has the app’s words and a way to write', (file, { sections }) => {
  for (const words of [...sections.map(({ body }) => body), 'href="mailto:us@example.test"']) {
    expect(pages.get(`en/${file}`)).toContain(words);
  }
});

test('another language gets its own folder, words and direction', () => {
  expect(pages.get('ar/terms.html')).toContain('<html lang="ar" dir="rtl">');
  expect(pages.get('ar/terms.html')).toContain(ar.legal.terms.sections[0].body);
});

test('text stays text', () => {
  expect(renderPages('<b>&@example.test').get('en/terms.html')).toContain(
    '>&lt;b&gt;&amp;@example',
  );
});

test('the privacy page gives the backups the life that the release guide does', () => {
  const [, days] = /--retention[= ](\d+)d/.exec(readFileSync('docs/releasing.md', 'utf8'));
  expect(pages.get('en/privacy.html')).toContain(`backups for up to ${days} days`);
  expect(pages.get('en/delete-account.html')).toContain(`backups for up to ${days} days`);
});
