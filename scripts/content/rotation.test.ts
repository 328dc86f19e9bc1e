import fc from 'fast-check';
import { GUIDE_KINDS } from '../../libs/domain/content/guide';
import { dayIndexAt } from '../../libs/domain/content/quote';
import { stepsOf } from '../../libs/domain/content/steps';
import { TRADITIONS } from '../../libs/domain/member';
import { readContent } from './readContent';
import { arrange } from './rotation';

/** The traditions in the order that a free member meets them, and a premium one. */
function cyclesOf(passages) {
  const { quotes, rotation } = arrange(passages);
  return [0, rotation.premium].map(premium =>
    Array.from({ length: rotation.free + premium }, (_, turn) => quotes[dayIndexAt(turn, { ...rotation, premium })].tradition),
  );
}

const repeatsIn = cycle => cycle.filter((tradition, day) => tradition === cycle.at(day - 1));

const passagesOf = (counts, premium) =>
  counts.flatMap((length, rank) =>
    Array.from({ length }, (_, verse) => ({
      tradition: TRADITIONS[rank],
      source: `Book ${rank}:${verse}`,
      text: `Words ${rank} ${verse} ${premium}`,
      premium,
    })),
  );

const tenCounts = (min, max) => fc.array(fc.integer({ min, max }), { minLength: 10, maxLength: 10 });
const libraries = fc
  .tuple(tenCounts(4, 14), tenCounts(0, 6))
  .map(([free, premium]) => [...passagesOf(free, false), ...passagesOf(premium, true)]);

test('any varied library is numbered without holes, and no tradition follows itself', () => {
  fc.assert(
    fc.property(libraries, passages => {
      const { quotes, rotation } = arrange(passages);
      expect(quotes.map(quote => quote.text).sort()).toEqual(passages.map(one => one.text).sort());
      expect(quotes.map(quote => [quote.dayIndex, quote.premium])).toEqual(passages.map((_, index) => [index, index >= rotation.free]));
      expect(cyclesOf(passages).flatMap(repeatsIn)).toEqual([]);
    }),
  );
});

test('sorting the spreadsheet changes nothing', () => {
  fc.assert(
    fc.property(libraries, passages => {
      expect(arrange([...passages].reverse()).rotation).toEqual(arrange(passages).rotation);
    }),
  );
});

test('a tradition with too many quotes to keep apart is named', () => {
  expect(arrange(passagesOf([2, 7, 2], false)).crowded).toEqual(['judaism']);
});

describe('the real content', () => {
  const { passages, guides, courses } = readContent();
  const cycles = cyclesOf(passages);

  test('has 366 free quotes and 100 premium ones, with no tradition two days running', () => {
    expect(passages.filter(passage => !passage.premium).length).toBeGreaterThanOrEqual(366);
    expect(passages.filter(passage => passage.premium).length).toBeGreaterThanOrEqual(100);
    expect(cycles.flatMap(repeatsIn)).toEqual([]);
  });

  test.each(TRADITIONS)('gives %s ten quotes or more, a fifth at most, evenly spread', tradition => {
    for (const cycle of cycles) {
      const days = cycle.flatMap((one, day) => (one === tradition ? [day] : []));
      const waits = days.map((day, index) => (day - days.at(index - 1) + cycle.length) % cycle.length);
      expect(days.length).toBeGreaterThanOrEqual(10);
      expect(days.length).toBeLessThanOrEqual(cycle.length / 5);
      expect(Math.max(...waits)).toBeLessThanOrEqual((2.5 * cycle.length) / days.length);
    }
  });

  test.each(TRADITIONS)('gives %s free guides of every kind, with steps, and a course', tradition => {
    for (const kind of GUIDE_KINDS) {
      expect(guides).toContainEqual(expect.objectContaining({ tradition, kind, premium: false, bodyMarkdown: expect.stringMatching(/^3\. /m) }));
    }
    for (const day of courses.find(course => course.tradition === tradition).days) {
      expect(day.bodyMarkdown).toMatch(/^## Reading\n\n> .*\n> \*\*.*## Prayer\n.*\n> /s);
    }
  });

  test.each([
    ['islam-beginner', 'FSBPP FSBPPT'],
    ['islam-three-rakahs', 'FSBPP FSBPPT FBPPT'],
    ['islam-four-rakahs', 'FSBPP FSBPPT FBPP FBPPT'],
  ])('steps through every rak‘ah of %s in order', (id, order) => {
    // Al-Fatihah, a surah, the bow, a prostration and the tashahhud.
    const parts = { ' F': 'Qur’an 1:1', S: 'Qur’an 112', B: ': bowing', P: ': prostrating', T: 'At-taḥiyyātu' };
    const met = stepsOf(guides.find(guide => guide.id === id).bodyMarkdown).flatMap(step =>
      Object.keys(parts).filter(part => step.markdown.includes(parts[part])),
    );
    expect(met.join('').trim()).toBe(order);
  });
});
