import fc from 'fast-check';
import * as v from 'valibot';
import { addDays } from '../localDate';
import { asEditOf } from './draft';
import { NOTHING_LOADED, firstPageOf, PAGE_SIZE, withPage, withReflection } from './paging';
import { keptSize } from './photo';
import { newestFirst, reflectionTextSchema } from './reflection';
import { hasSeen, MAX_REVISIONS, revised } from './revisions';
import { excerptOf, matching, searchTerms } from './search';
import { anniversariesOf, changedSince, EMPTY_SUMMARY, isWrittenOn, summaryAfter } from './summary';

const DATES = Array.from({ length: 70 }, (_, days) => addDays('2027-12-15', days));
const anyDate = fc.constantFrom(...DATES);

test('the summary marks exactly the days that were last left written on', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(anyDate, fc.boolean()), { size: 'medium' }), changes => {
      const summary = changes.reduce(
        (built, [date, written]) => summaryAfter(built, { date, written, gained: 0 }),
        EMPTY_SUMMARY,
      );
      const expected = DATES.filter(date => new Map(changes).get(date));
      expect(DATES.filter(date => isWrittenOn(summary, date))).toEqual(expected);
      expect(Object.values(summary.months)).not.toContain(0);
    }),
  );
});

test('the summary names exactly what a phone has missed, or says that it cannot', () => {
  const anyIds = fc.array(fc.nat(20).map(String), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(anyIds, fc.nat(80), (ids, version) => {
      const summary = ids.reduce(
        (built, id) => summaryAfter(built, { id, date: DATES[0], written: true, gained: 0 }),
        EMPTY_SUMMARY,
      );
      const isInReach = version <= ids.length && ids.length - version <= 50;
      expect(changedSince(summary, version)).toEqual(
        isInReach ? [...new Set(ids.slice(version))] : null,
      );
    }),
  );
});

test('“On this day” has the same date in earlier years, latest first', () => {
  const summary = ['2021-03-09', '2027-03-09', '2026-03-10', '2025-03-09', '2025-04-09'].reduce(
    (built, date) => summaryAfter(built, { date, written: true, gained: 1 }),
    EMPTY_SUMMARY,
  );
  expect(anniversariesOf(summary, '2027-03-09')).toEqual(['2025-03-09', '2021-03-09']);
});

test('through any saves and deletes, the kept page is the start of the journal with no gap', () => {
  const anyId = fc.nat(60).map(String);
  const anyReflection = fc.record({ id: anyId, localDate: anyDate, createdAt: fc.nat(2) });
  const anyJournal = fc.uniqueArray(anyReflection, {
    selector: ({ id }) => id,
    maxLength: 45,
    size: 'max',
  });
  const anyChanges = fc.array(fc.tuple(anyReflection, fc.boolean()), { size: 'medium' });
  fc.assert(
    fc.property(anyJournal, anyChanges, (start, changes) => {
      let journal = [...start].sort(newestFirst);
      let loaded = withPage(NOTHING_LOADED, journal.slice(0, PAGE_SIZE), PAGE_SIZE);
      for (const [reflection, deleted] of changes) {
        const others = journal.filter(({ id }) => id !== reflection.id);
        journal = deleted ? others : [...others, reflection].sort(newestFirst);
        loaded = firstPageOf(withReflection(loaded, reflection.id, deleted ? null : reflection));
      }
      const length = loaded.complete ? journal.length : loaded.reflections.length;
      expect(loaded.reflections).toEqual(journal.slice(0, length));
    }),
  );
});

test('two edits of one version never pass for each other, however long the history', () => {
  const after = (base, name, count) =>
    Array.from({ length: count }, (_, index) => `${name}${index}`).reduce(revised, base);
  const anyCount = fc.integer({ min: 1, max: 2 * MAX_REVISIONS });
  fc.assert(
    fc.property(anyCount, anyCount, anyCount, (shared, onPhone, onTablet) => {
      const base = after([], 'shared', shared);
      const [phone, tablet] = [after(base, 'phone', onPhone), after(base, 'tablet', onTablet)];
      expect([hasSeen(phone, tablet), hasSeen(base, phone)]).toEqual([false, false]);
      expect(hasSeen(phone, base)).toBe(onPhone < MAX_REVISIONS);
    }),
  );
});

test('a picture is fitted within 1,600 pixels, in proportion and never enlarged', () => {
  const anySide = fc.integer({ min: 1, max: 20_000 });
  fc.assert(
    fc.property(anySide, anySide, (width, height) => {
      const kept = keptSize({ width, height });
      const longest = Math.max(kept.width, kept.height);
      const shortest = Math.min(kept.width, kept.height);
      expect(longest).toBe(Math.min(1_600, Math.max(width, height)));
      expect(shortest).toBeGreaterThan(0);
      const exact = (longest * Math.min(width, height)) / Math.max(width, height);
      expect(Math.abs(shortest - exact)).toBeLessThan(1);
    }),
  );
});

test.each([
  ['\u200b\u200b', false],
  [' \u200d\n\u2060\ufeff\u00ad', false],
  ['\u3164\u2800\ufe0f\u202e\u0000', false],
  ['\u200b.', true],
  ['👨‍👩‍👧', true],
  ['می\u200cخواهم', true],
])('%j is a reflection: %s', (text, expected) => {
  expect(v.safeParse(reflectionTextSchema, text).success).toBe(expected);
});

test.each([
  ['never had one', { photoKey: null }, 'theirs'],
  ['left the old one alone', { photoKey: 'old' }, 'theirs'],
  ['removed the old one', { photoKey: null, removedPhotoKey: 'old' }, 'theirs'],
  ['removed that very one', { photoKey: null, removedPhotoKey: 'theirs' }, null],
  ['chose a new one', { photoKey: 'mine', newPhoto: true }, 'mine'],
])('replacing a version that has a photo, from a draft that %s', (_what, draft, expected) => {
  expect(asEditOf(draft, { photoKey: 'theirs' }).photoKey).toBe(expected);
});

describe('search', () => {
  test.each([
    ['Tea at the CAFÉ with Zoë', 'zoe cafe', true],
    ['Tea at the cafe', 'Café', true],
    ['שָׁלוֹם', 'שלום', true],
    ['I didn’t expect it', "didn't", true],
    ['Tea at the café', 'tea cake', false],
    ['Tea at the café', '.*', false],
    ['Tea at the café', '“tea”, café.', true],
    ['Tea', 'MARCH tea', true],
    ['Tea', '9 Mar, 2025', true],
    ['Tea', 'ma', false],
    ['Tea', 'february', false],
    ['Tea', 'march 2024', false],
  ])('%s has %s: %s', (text, query, expected) => {
    const months = ['January', 'February', 'March'];
    const found = matching([{ text, localDate: '2025-03-09' }], searchTerms(query), months);
    expect(found).toHaveLength(Number(expected));
  });

  test.each(['Über die Brücke. ', '감사합니다', '🙏'])(
    'shows a match that lies deep in %s',
    filler => {
      const excerpt = excerptOf({ text: `${filler.repeat(200)} Zoë came.` }, ['zoe']);
      expect(excerpt).toMatch(/^….{0,32}Zoë came\.$/u);
    },
  );
});
