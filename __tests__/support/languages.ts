import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import dayjs from 'dayjs';
import { LANGUAGES } from '../../libs/localization/languages';

export const IN_ARABIC = { locale: 'ar-EG' };

const textsIn = value =>
  typeof value === 'string' ? value : Object.values(value).flatMap(textsIn);
const latinWords = text => text.toLowerCase().match(/\p{sc=Latin}{2,}/gu) ?? [];

/** The same in every language. */
const ABBREVIATIONS = ['UTC', 'AM', 'PM'];

/** Every word that a language's own catalogue, dates and content use. */
function vocabularyOf(language) {
  const catalogue = LANGUAGES[language].load();
  const content = readdirSync(`content/${language}`, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(({ parentPath, name }) => {
      const text = readFileSync(join(parentPath, name), 'utf8');
      return name === 'credits.md' ? text.replace(/^# .*/gm, '') : text;
    });
  const { months, monthsShort, weekdays, weekdaysShort } =
    dayjs.Ls[LANGUAGES[language].locale.toLowerCase()];
  const dates = [months, monthsShort, weekdays, weekdaysShort];
  // Placeholders, marks, fields and ids are English in every language.
  const prose = textsIn([catalogue, dates, content, ABBREVIATIONS])
    .join('\n')
    .replace(/{{.*?}}|\[(?!question)\w+.*?\]|^[a-z\d-]+[:,]|^## [a-z\d-]+$/gm, '');
  return new Set(latinWords(prose));
}

/**
 * Notes all that a page shows or tells a screen reader, if only for a frame. The function that it
 * gives lists the words since its last call that are neither the language's own nor in `known`.
 */
export async function watchWords({ page }) {
  await page.addInitScript(() => {
    const attributeFilter = ['aria-label', 'placeholder', 'alt'];
    const seen = new Set();
    function note() {
      const root = window.document.getElementById('root');
      for (const element of root?.querySelectorAll('*') ?? []) {
        attributeFilter.forEach(name => seen.add(element.getAttribute(name)));
        element.childNodes.forEach(node => seen.add(node.nodeValue));
      }
    }
    const changes = { subtree: true, childList: true, characterData: true, attributeFilter };
    new window.MutationObserver(note).observe(window.document, changes);
    window.takeWords = () => {
      note();
      const texts = [...seen].join('\n');
      seen.clear();
      return texts;
    };
  });
  return async (language, known = []) => {
    const own = vocabularyOf(language);
    const allowed = latinWords(
      [...known, ...Object.values(LANGUAGES).map(({ name }) => name)].join(),
    );
    const shown = new Set(latinWords(await page.evaluate(() => window.takeWords())));
    return [...shown].filter(word => !own.has(word) && !allowed.includes(word));
  };
}

/** Taps the row or card whose label opens with this title. */
export const openRow = (app, title) => app.tap(new RegExp(`^\\P{L}*${title}`, 'u'));
