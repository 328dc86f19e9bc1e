import { courseFile, guideFile, testFolders } from '../../__tests__/support/content';
import { readContent } from './readContent';

const folderWith = testFolders();

const HEADER = 'tradition,source,text,premium';
const WATER = 'taoism,Tao Te Ching 8,"Be like water; it helps all, and competes with none.",no';
const NEAR = 'islam,Qur’an 2:186,"Say ""I am near"".",yes';
const CLEAN = `${HEADER}\n${WATER}\n${NEAR}\n`;
const PASSAGES = [
  { quoteId: 'tao-te-ching-8', translations: {}, tradition: 'taoism', source: 'Tao Te Ching 8', text: 'Be like water; it helps all, and competes with none.', premium: false },
  { quoteId: 'quran-2-186', translations: {}, tradition: 'islam', source: 'Qur’an 2:186', text: 'Say "I am near".', premium: true },
];

const withDelimiter = delimiter => CLEAN.replace(/,(?! )/g, delimiter);
const quotesIn = csv => readContent(folderWith({ 'quotes.csv': csv })).passages;
const guideIn = markdown => readContent(folderWith({ 'quotes.csv': CLEAN, 'guides/sitting.md': markdown })).guides[0];

describe('quotes', () => {
  test.each([
    ['nothing unusual', CLEAN],
    ['semicolons', withDelimiter(';')],
    ['tabs', withDelimiter('\t')],
    ['a byte-order mark', `\ufeff${CLEAN}`],
    ['Windows line ends', CLEAN.replace(/\n/g, '\r\n')],
    ['mixed line ends', CLEAN.replace('\n', '\r\n')],
    ['capitals and spaces in the header', CLEAN.replace(HEADER, 'Tradition, SOURCE ,Text,Premium')],
    ['TRUE and False', CLEAN.replace(',yes', ',TRUE').replace(',no', ',False')],
    ['a tradition with a capital', CLEAN.replace('islam', ' Islam ')],
    ['an accent, wide letters and a full stop', CLEAN.replace('islam', 'Islām.').replace('yes', 'ｙｅｓ')],
    ['empty rows', `\n${HEADER}\n,,,\n${WATER}\n\n${NEAR}\n , ,,\n`],
    ['a title row', `Daywick quotes, spring,,\n\n${CLEAN}`],
    ['a title row over semicolons', `Quotes, checked, final\n${withDelimiter(';')}`],
    ['a column of notes', `notes,${HEADER}\nchecked,${WATER}\n,${NEAR}`],
    ['two sheets pasted together', `${HEADER}\n${WATER}\n${HEADER}\n${NEAR}`],
    ['a line break and a no-break space', CLEAN.replace('Be like water', 'Be\u00a0like\nwater')],
  ])('are read the same with %s', (_form, csv) => {
    expect(quotesIn(csv)).toEqual(PASSAGES);
  });

  test.each([
    ['Windows-1252', Buffer.from(CLEAN.replace('’', '\x92'), 'latin1'), /the file is not UTF-8/],
    ['UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le'), /the file is not UTF-8/],
    ['unmarked UTF-16', Buffer.from(CLEAN, 'utf16le'), /line 1: .* not UTF-8/],
    ['text garbled earlier', CLEAN.replace('’', '\ufffd'), /line 3: .* not UTF-8/],
    ['an empty file', '', /no header row names the columns tradition, source, text, premium/],
    ['a header alone', HEADER, /no quotes under the header/],
    ['a doubled column', `${HEADER},Text\n${WATER},x`, /row 1: two columns are named text/],
    ['a quote above the header', `${NEAR}\n${HEADER}\n${WATER}`, /row 1: .* above the header/],
    ['an unknown tradition', CLEAN.replace('islam', 'islan'), /row 3: tradition must .* "islan"/],
    ['an empty premium cell', CLEAN.replace(',yes', ','), /row 3: premium must be yes or no/],
    ['a short row', `${CLEAN}islam,Qur’an 1:1`, /row 4: text must be .* but is empty/],
    ['a long text', `${CLEAN}islam,x,${'a'.repeat(501)},no`, /row 4: text must be .* 500/],
    ['an unquoted comma', `${CLEAN}islam,x,Say, no,yes`, /row 4: there are more cells/],
    ['an open quotation mark', `${CLEAN}islam,x,"Say,no`, /row 4: a quotation mark is not closed/],
    ['a repeated text', `${CLEAN}\nislam,x,say: I am NEAR,no`, /row 5: the text repeats row 3/],
    ['a repeated id', `id,${HEADER}\nOne,${WATER}\none,${NEAR}`, /row 3: the id repeats row 2/],
    ['an id with a dot', `id,${HEADER}\na.b,${WATER}`, /row 2: id must be plain letters/],
    ['only premium quotes', `${HEADER}\n${NEAR}`, /at least one free quote/],
    ['a file past the limit', CLEAN.repeat(10_000), /over 1000 KB/],
  ])('are refused for %s', (_fault, csv, message) => {
    expect(() => quotesIn(csv)).toThrow(message);
  });
});

describe('a guide', () => {
  test('takes its id from the file and its fields from the front matter', () => {
    expect(guideIn(guideFile({ premium: 'TRUE' }, 'word '.repeat(400)))).toMatchObject({
      id: 'sitting',
      tradition: 'taoism',
      title: 'Quiet sitting',
      premium: true,
      order: 1,
      minutes: 3,
    });
  });

  test.each([
    ['a byte-order mark and a blank first line', `\ufeff\n${guideFile()}`],
    ['Windows line ends and trailing spaces', guideFile().replace(/\n/g, ' \r\n')],
    ['capitals', guideFile({ tradition: 'Taoism' }).replace('title', 'Title')],
    ['no-break spaces', guideFile().replace(/ /g, '\u00a0')],
    ['false for no', guideFile({ premium: false })],
  ])('is read the same with %s', (_form, markdown) => {
    expect(guideIn(markdown)).toEqual(guideIn(guideFile()));
  });

  test.each([
    ['no front matter', '## Begin', /line 1: a guide starts with front matter/],
    ['unclosed front matter', '---\ntitle: Quiet\n\n## Begin', /line 1: a guide starts with/],
    ['an unquoted colon', guideFile({ title: 'Sitting: a start' }), /line 4: .* with a colon/],
    ['an unknown kind', guideFile({ kind: 'expert' }), /line 3: kind must be one of/],
    ['a missing premium', guideFile({ premium: '' }), /line 6: premium must be yes or no/],
    ['an order in words', guideFile({ order: 'first' }), /line 7: order must be a whole number/],
    ['no text', guideFile({}, ''), /the guide has no text/],
    ['a picture', guideFile({}, 'Sit.\n\n![A lamp](lamp.png)'), /line 12: .* links or pictures/],
    ['a forced line break', guideFile({}, 'Sit.\\\nBow.'), /line 10: .* backslash/],
    ['unknown words', guideFile({}, '[words: lost]'), /line 10: .* has no "lost"/],
    ['an unknown posture', guideFile({}, '[posture: flying]'), /line 10: the posture must be/],
    ['a mark inside a paragraph', guideFile({}, 'Bow.\n[posture: bowing]'), /line 11: .* of its own/],
    ['a repeat of a later step', guideFile({}, '1. Sit.\n\n   [repeat: 1-2]'), /line 12: a repeat/],
    ['a top heading', guideFile({}, '# Sitting'), /line 10: .* headings other than/],
  ])('is refused for %s', (_fault, markdown, message) => {
    expect(() => guideIn(markdown)).toThrow(message);
  });

  test.each(['js', ' JavaScript'])('never runs ---%s front matter', language => {
    expect(() => guideIn(`---${language}\n{ title: (globalThis.ran = 'yes') }\n---\nSit.`)).toThrow(/two lines of just ---/);
    expect(globalThis.ran).toBeUndefined();
  });
});

test('the faults of every file are named together', () => {
  const folder = folderWith({
    'quotes.csv': CLEAN.replace('taoism', 'tao').replace(',yes', ',maybe'),
    'guides/.DS_Store': '',
    'guides/my guide.md': guideFile(),
    'guides/sitting.md.txt': guideFile(),
  });
  expect(() => readContent(folder)).toThrow(
    /^.*quotes.csv, row 2: .*\n.*quotes.csv, row 3: .*\n.*my guide.md: name the file .*\n.*sitting.md.txt: only .md files belong here.$/,
  );
});

test('two quotes with one source and no ids still load, each with an id of its own', () => {
  const ids = quotesIn(`${CLEAN}taoism,Tao Te Ching 8,Dwell low.,no`).map(quote => quote.quoteId);
  expect(new Set(ids).size).toBe(3);
});

describe('recited words, courses and translations', () => {
  const FILES = {
    'quotes.csv': CLEAN,
    'words/tao.md': '# An edition\n\n## water\n\n> > 水\n>\n> *shuǐ*\n>\n> Water',
    'guides/sitting.md': guideFile({ premium: 'yes' }, '1. Say:\n\n   [words: water]'),
    'courses/week.md': courseFile(),
    'es/quotes.csv': 'id;source;text\nquran-2-186;Corán 2:186;Estoy cerca.',
    'es/words/tao.md': '## water\n\n> Agua',
    'es/guides/sitting.md': '---\ntitle: Quietud\nsummary: Calma.\npremium: no\n---\n\n[words: water]',
  };
  const read = changes => readContent(folderWith({ ...FILES, ...changes }));

  test('words are written out under their step, and their edition is credited', () => {
    expect(read().guides[0]).toMatchObject({
      bodyMarkdown: '1. Say:\n\n   > > 水\n   >\n   > *shuǐ*\n   >\n   > Water',
      credits: ['An edition'],
    });
  });

  test('a translation keeps the checked original, and cannot unlock a guide', () => {
    expect(read().translations[0].guides[0]).toMatchObject({
      language: 'es',
      title: 'Quietud',
      premium: true,
      bodyMarkdown: '> > 水\n>\n> *shuǐ*\n>\n> Agua',
      credits: ['An edition'],
    });
  });

  test('an edition is credited in the reader’s language', () => {
    const [guide] = read({ 'es/credits.md': '# An edition\n\nUna edición' }).translations[0].guides;
    expect(guide.credits).toEqual(['Una edición']);
  });

  test('words in the reader’s own language need no meaning or transliteration', () => {
    const [guide] = read({ 'es/words/tao.md': '## water\n\n> **8**' }).translations[0].guides;
    expect(guide.bodyMarkdown).toBe('> > 水\n>\n> **8**');
  });

  test('only a course’s first day is free', () => {
    const { days } = read().courses[0];
    expect(days.filter(day => !day.premium)).toMatchObject([{ id: 'week-day-1', bodyMarkdown: 'A sample.', question: 'Why?' }]);
  });

  test.each([
    ['es/quotes.csv', 'id,source,text\n\nlost,A,B', /es.quotes.csv, row 3: no English quote has/],
    ['es/guides/lost.md', guideFile(), /lost.md: no English file has this name/],
    ['es/words/tao.md', '## water\n\n> > 冰\n>\n> Agua', /line 1: leave the original out/],
    ['es/words/tao.md', '', /tao.md: there are no words/],
    ['es/credits.md', '# Another\n\nOtra', /line 1: no English words have this credit/],
    ['es/citas.csv', '', /citas.csv: only quotes.csv/],
    ['spanish/quotes.csv', '', /spanish: name a translation's folder/],
    ['courses/week.md', courseFile().replace('# Part 7', ''), /a course is 7 days/],
    ['courses/week.md', courseFile().replace('[question: Why?]', ''), /line 10: a day needs/],
  ])('a faulty %s is refused', (name, text, message) => {
    expect(() => read({ [name]: text })).toThrow(message);
  });
});
