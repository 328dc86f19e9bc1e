import i18next from 'i18next';
import { devServerDeps } from '../../dev/functions/deps';
import { range } from '../../dev/sample/members';
import { wordingIn } from '../../libs/domain/content/quote';
import { addDays, DAY_MS } from '../../libs/domain/localDate';
import { TRADITIONS } from '../../libs/domain/member';
import { contentFeature } from '../../libs/redux/content';
import { changeBookmarks } from '../../libs/redux/content/bookmarks';
import { loadCatalogue } from '../../libs/redux/content/catalogue';
import { loadCourse } from '../../libs/redux/content/courses';
import {
  loadFavourites,
  selectFavourites,
  setFavourite,
} from '../../libs/redux/content/favourites';
import { loadGuide, selectGuideSummary, selectSavedGuide } from '../../libs/redux/content/guides';
import { loadQuotes, selectQuote, selectRound } from '../../libs/redux/content/quotes';
import { clockRead } from '../../libs/redux/core/statusSlice';
import { memberFeature } from '../../libs/redux/member';
import { memberReceived } from '../../libs/redux/member/memberSlice';
import { openStore } from '../../libs/redux/session/store';
import { publish } from '../../scripts/content/publish';
import { readContent } from '../../scripts/content/readContent';
import { firestoreDatabase } from '../../src/services/firebase/database';
import { courseFile, guideFile, testFolders } from '../support/content';
import { testDevice } from '../support/device';
import { daysFromNow, testRules, userRecord } from '../support/rules';

// These tests edit the content, so they keep off the database that other tests share.
const rules = testRules();
const folderWith = testFolders();
let db;

const START = '2024-02-05';
const ROWS = range(0, 39).map(
  n => `${TRADITIONS[n % 10]},Book ${n},${n < 30 ? `Free words ${n},no` : `Paid words ${n},yes`}`,
);
const GUIDES = {
  'guides/sitting.md': guideFile(),
  'guides/prayers.md': guideFile({ premium: 'yes' }, 'Paid words.'),
  'courses/week.md': courseFile(),
};

function editorLoads(rows = ROWS, guides = GUIDES) {
  const csv = ['tradition,source,text,premium', ...rows].join('\n');
  return publish(db, readContent(folderWith({ 'quotes.csv': csv, ...guides })));
}

async function phoneOf(uid, premiumDays = 0) {
  const hardware = testDevice();
  const backend = firestoreDatabase(rules.as(uid), () => true);
  const reads = jest.spyOn(backend, 'get');
  const services = { ...hardware.boot().device, crashReports: {}, backendFor: () => backend };
  const { store, tools } = await openStore([memberFeature, contentFeature], services, { uid });
  const { dispatch } = store;
  const phone = {
    dispatch,
    select: (selector, ...args) => selector(store.getState(), ...args),
    quote: () => phone.select(selectQuote),
    turnTo(day) {
      const now = Date.parse(addDays(START, day));
      hardware.controls.setClock(now);
      dispatch(clockRead({ now, phoneTimeZone: 'UTC' }));
    },
    setPremiumDays: days =>
      dispatch(
        memberReceived({ timeZone: 'UTC', premiumUntil: Date.parse(START) + days * DAY_MS }),
      ),
    async readsOf(thunk) {
      reads.mockClear();
      await dispatch(thunk);
      return reads.mock.calls.length;
    },
    openToday: () => phone.readsOf(loadQuotes(phone.select(selectRound))),
    async onDisk() {
      await tools.saveNow();
      return [...hardware.controls.disk.values()].join();
    },
  };
  phone.turnTo(0);
  phone.setPremiumDays(premiumDays);
  contentFeature.tasks.forEach(task => task({ ...tools, dispatch }));
  await phone.openToday();
  return phone;
}

const quotesOver = (phone, days) =>
  days.map(day => {
    phone.turnTo(day);
    return phone.quote();
  });

beforeAll(() => {
  ({ db } = devServerDeps(rules.as(null).app.options.projectId));
});
afterAll(() => db.terminate());
beforeEach(async () => {
  await rules.reset({
    'users/free': userRecord(),
    'users/paying': userRecord({ premiumUntil: daysFromNow(1) }),
  });
  await editorLoads();
});

test('two weeks of quotes turn with no network, and after that the saved ones take turns', async () => {
  const phone = await phoneOf('free');
  // 5 February is 35 days after 1 January, and there are 30 free quotes.
  expect(quotesOver(phone, range(0, 14)).map(quote => quote.dayIndex)).toEqual(range(5, 19));
  expect(new Set(quotesOver(phone, range(15, 29)).map(quote => quote.text)).size).toBe(15);
});

test('a new day costs one read, and opening Today again costs none', async () => {
  const phone = await phoneOf('paying', 30);
  expect(await phone.openToday()).toBe(0);
  phone.turnTo(1);
  expect(await phone.openToday()).toBe(1);
});

test('an edit to a saved quote arrives with the next day’s read', async () => {
  const phone = await phoneOf('free');
  const [{ text }] = quotesOver(phone, [1]);
  await editorLoads(ROWS.map(row => row.replace(`${text},`, 'Better words,')));
  await phone.openToday();
  expect(phone.quote().text).toBe('Better words');
});

test('removing quotes leaves no hole, though the phone asks for a place that has gone', async () => {
  const phone = await phoneOf('free');
  await editorLoads(ROWS.slice(0, 10));
  phone.turnTo(1);
  await phone.openToday();
  expect(quotesOver(phone, range(1, 6)).map(quote => quote.dayIndex)).toEqual([6, 7, 8, 9, 0, 1]);
});

test('a free phone gets locked titles but no premium text, even when it believes it has paid', async () => {
  const phone = await phoneOf('free', 30);
  await expect(phone.dispatch(loadGuide('prayers'))).rejects.toThrow('refused');
  expect(phone.select(selectGuideSummary, 'prayers')).toMatchObject({
    title: 'Quiet sitting',
    premium: true,
  });
  expect(await phone.onDisk()).toContain('Free words');
  expect(await phone.onDisk()).not.toContain('Paid words');
});

test('when Premium ends offline its text leaves the phone, and every day still has a quote', async () => {
  const phone = await phoneOf('paying', 1);
  await phone.dispatch(loadGuide('prayers'));
  expect(await phone.onDisk()).toMatch(/Paid words \d.*Paid words\./);

  for (const quote of quotesOver(phone, range(1, 20))) {
    expect(quote.text).toMatch(/^Free/);
  }
  expect(await phone.onDisk()).not.toContain('Paid words');
});

test('when Premium starts, the saved quote stays until the full rotation can be read', async () => {
  const phone = await phoneOf('paying');
  phone.setPremiumDays(30);
  expect(phone.quote().dayIndex).toBe(5);
  await phone.openToday();
  expect(phone.quote().text).toMatch(/^Paid/);
});

test('a guide is read once, and again only after an edit', async () => {
  const phone = await phoneOf('free');
  expect(await phone.readsOf(loadGuide('sitting'))).toBe(1);
  expect(await phone.readsOf(loadGuide('sitting'))).toBe(0);

  await editorLoads(ROWS, { 'guides/sitting.md': guideFile({}, 'Sit longer.') });
  await phone.dispatch(loadCatalogue);
  expect(phone.select(selectSavedGuide, 'sitting').bodyMarkdown).toContain('Sit still.');
  await phone.dispatch(loadGuide('sitting'));
  expect(phone.select(selectSavedGuide, 'sitting').bodyMarkdown).toBe('Sit longer.');
});

test.each([
  ['withdrawn', {}],
  ['made premium', { 'guides/sitting.md': guideFile({ premium: 'yes' }) }],
])('a saved guide leaves the phone once it is %s', async (_change, guides) => {
  const phone = await phoneOf('free');
  await phone.dispatch(loadGuide('sitting'));
  await editorLoads(ROWS, guides);
  await phone.dispatch(loadCatalogue);
  expect(await phone.onDisk()).not.toContain('Sit still.');
});

test('a project with no content gives no quote and no failure, until some is loaded', async () => {
  await rules.reset();
  const phone = await phoneOf('free');
  expect(phone.quote()).toBeUndefined();
  await editorLoads();
  await phone.openToday();
  expect(phone.quote().dayIndex).toBe(5);
});

test('"Mine" gives only the member’s tradition, still at one read a day, and "None" reads nothing', async () => {
  const phone = await phoneOf('free');
  phone.dispatch(memberReceived({ timeZone: 'UTC', tradition: 'islam' }));
  phone.dispatch(changeBookmarks({ quotesFrom: 'mine' }));
  expect(phone.quote().tradition).toBe('islam');
  await phone.openToday();
  expect(
    quotesOver(phone, range(0, 2))
      .map(quote => quote.text)
      .sort(),
  ).toEqual(['Free words 12', 'Free words 2', 'Free words 22']);
  phone.turnTo(1);
  expect(await phone.openToday()).toBe(1);

  phone.dispatch(changeBookmarks({ quotesFrom: 'none' }));
  phone.turnTo(2);
  expect(await phone.openToday()).toBe(0);
});

test('a favourite follows its quote through a rewording and a new order, and leaves if withdrawn', async () => {
  const phone = await phoneOf('free');
  const [reworded, withdrawn] = quotesOver(phone, [0, 1]);
  [reworded, withdrawn].forEach(quote => phone.dispatch(setFavourite(quote, true)));
  await editorLoads(
    ROWS.filter(row => !row.includes(`${withdrawn.text},`)).map(row =>
      row.replace(`${reworded.text},`, 'Better words,'),
    ),
  );
  await phone.openToday();
  expect(await phone.readsOf(loadFavourites)).toBe(1);
  expect(phone.select(selectFavourites).quotes).toMatchObject([{ text: 'Better words' }]);
  expect(await phone.readsOf(loadFavourites)).toBe(0);
});

test('a premium favourite and course leave with Premium, and the favourite returns with it', async () => {
  const phone = await phoneOf('paying', 1);
  const paid = phone.quote();
  phone.dispatch(setFavourite(paid, true));
  await phone.dispatch(loadCourse('week', true));
  expect(phone.select(selectSavedGuide, 'week-day-7').question).toBe('Paid words?');

  phone.turnTo(2);
  expect(await phone.onDisk()).not.toContain('Paid words');
  expect(phone.select(selectFavourites)).toMatchObject({ quotes: [], locked: 1 });
  phone.setPremiumDays(30);
  await phone.dispatch(loadFavourites);
  expect(phone.select(selectFavourites).quotes).toMatchObject([{ text: paid.text }]);
});

describe('in another language', () => {
  const SPANISH = {
    ...GUIDES,
    'es/quotes.csv': 'id,source,text\nbook-0,Libro 0,Palabras',
    'es/guides/sitting.md': guideFile({ title: 'Quietud' }, 'Siéntate.'),
    'es/courses/week.md': courseFile('De pago'),
  };
  afterEach(() => delete i18next.language);

  test('a member gets what is translated, and the rest in English', async () => {
    await editorLoads(ROWS.slice(0, 2), SPANISH);
    const phone = await phoneOf('free');
    await phone.dispatch(loadGuide('sitting'));
    i18next.language = 'es-MX';
    expect(await phone.openToday()).toBe(1);
    await phone.dispatch(loadGuide('sitting'));
    expect(phone.select(selectSavedGuide, 'sitting').bodyMarkdown).toBe('Siéntate.');
    expect(phone.select(selectGuideSummary, 'prayers').language).toBe('en');
    expect(quotesOver(phone, [1, 2]).map(quote => wordingIn('es', quote))).toMatchObject([
      { text: 'Palabras', language: 'es' },
      { text: 'Free words 1', language: 'en' },
    ]);
  });

  test.each(['en', 'es'])(
    'the rules give a free member only a course’s first day in %s',
    async language => {
      await editorLoads(ROWS, SPANISH);
      i18next.language = language;
      const phone = await phoneOf('free', 30);
      await phone.dispatch(loadGuide('week-day-1'));
      for (const day of range(2, 7)) {
        await expect(phone.dispatch(loadGuide(`week-day-${day}`))).rejects.toThrow('refused');
      }
      expect(await phone.onDisk()).toContain('A sample');
      expect(await phone.onDisk()).not.toMatch(/Paid words|De pago/);
    },
  );

  test('version 1 documents open as English, and a favourite among them outlasts the next load', async () => {
    const quote = {
      tradition: 'christianity',
      source: 'Book 0',
      text: 'Old words',
      premium: false,
    };
    const guide = {
      id: 'sitting',
      tradition: 'taoism',
      kind: 'beginner',
      title: 'Sitting',
      summary: 'Calm.',
      premium: false,
      order: 1,
      minutes: 1,
      revision: 'a',
    };
    await rules.reset({
      'catalogue/content': { rotation: { free: 1, premium: 0, edition: 'a' }, guides: [guide] },
      'quotes/0': { ...quote, dayIndex: 0, edition: 'a' },
      'guides/sitting': { ...guide, bodyMarkdown: 'Sit.' },
    });
    i18next.language = 'es';
    const phone = await phoneOf('free');
    await phone.dispatch(loadGuide('sitting'));
    expect(phone.select(selectSavedGuide, 'sitting')).toMatchObject({
      language: 'en',
      bodyMarkdown: 'Sit.',
    });
    phone.dispatch(setFavourite(phone.quote(), true));
    phone.turnTo(1);
    expect(await phone.openToday()).toBe(1);

    await editorLoads();
    await phone.dispatch(loadCatalogue);
    await phone.dispatch(loadFavourites);
    expect(phone.select(selectFavourites).quotes).toMatchObject([{ text: 'Free words 0' }]);
  });
});
