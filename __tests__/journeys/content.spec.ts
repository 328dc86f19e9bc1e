import { addDays, DAY_MS, daysBetween, MINUTE_MS, startOfDate } from '../../libs/domain/localDate';
import { expect, test } from '../support/journey';

const heading = (app, name) => app.page.getByRole('heading', { name, exact: true });
const savedText = app => app.page.evaluate(() => JSON.stringify(localStorage));
const headingsOf = guide => guide.bodyMarkdown.match(/(?<=^## ).*/gm);
const openGuide = (app, guide) => app.page.getByRole('button', { name: guide.title }).click();

async function freeQuoteOn(server, date) {
  const { rotation } = await server.read('catalogue/content');
  return server.read(`quotes/${daysBetween('2024-01-01', date) % rotation.free}`);
}

async function openGuides(app, member) {
  await app.signIn(member);
  await app.tab('Explore');
  await app.tap(/^Guides/);
}

test('the quote turns at the member’s midnight while offline, and can be shared, kept and turned off', async ({
  app,
  server,
}) => {
  const timeZone = 'Pacific/Auckland';
  const member = await server.member({ timeZone });
  const [eve, morrow] = [1, 2].map(days => addDays(member.today, days));
  const [first, second] = await Promise.all([eve, morrow].map(date => freeQuoteOn(server, date)));
  const midnight = startOfDate(morrow, timeZone);
  await app.signIn(member, { timeZone });
  await expect.poll(() => savedText(app)).toContain(second.source);

  await app.goOffline();
  await app.setClock(midnight - 10 * MINUTE_MS);
  await app.restart();
  await expect(app.text(first.text)).toBeVisible();
  await app.setClock(midnight - 1000);
  await expect(app.text(second.text)).toBeVisible();
  await expect(app.text(first.text)).toBeHidden();

  await app.tap('Share this quote');
  expect(await app.happenings('share')).toEqual([
    `${second.text}\n\n${second.source}, in a plain rendering from Daywick`,
  ]);
  await app.tap('Add to favourites');
  await app.text('A plain rendering').scrollIntoViewIfNeeded();
  await app.inspect('quote');

  await app.tap('Favourites');
  await expect(app.text(second.text)).toBeVisible();
  await app.inspect('quote-favourites');
  await app.tap('Back');
  await app.tap(/^Daily quote from/);
  await app.page.getByRole('radio', { name: /^None/ }).click();
  await expect(app.text(second.text)).toBeHidden();
  await app.tab('Settings');
  await app.tap(/^Daily quote, None/);
  await app.inspect('quote-choice');
});

test('a member’s own tradition comes first, and an opened guide reads offline', async ({
  app,
  server,
}) => {
  const opened = await server.read('guides/sikhism-beginner');
  await openGuides(app, await server.member({ tradition: 'sikhism' }));
  await expect(
    app.page.getByRole('button', { name: /minute read|^Christianity/ }).first(),
  ).toContainText(opened.title);
  await app.inspect('guides');
  await openGuide(app, opened);
  await expect(heading(app, headingsOf(opened)[0])).toBeVisible();
  await app.inspect('guide');
  await app.page.getByRole('img', { name: 'Step 3' }).scrollIntoViewIfNeeded();
  await app.inspect('guide-steps');

  await app.goOffline();
  await app.restart();
  await app.tab('Explore');
  await app.tap(/^Guides/);
  await openGuide(app, opened);
  await expect(heading(app, headingsOf(opened).at(-1))).toBeVisible();

  const unopened = await server.read('guides/sikhism-experienced');
  await openGuide(app, unopened);
  await expect(heading(app, 'You’re offline')).toBeInViewport();
  await app.inspect('guide-offline');
  await app.goOnline();
  await expect(heading(app, headingsOf(unopened)[0])).toBeVisible();
});

test('recited words show in each script, and a hidden layer stays hidden', async ({
  app,
  server,
}) => {
  await openGuides(app, await server.member());
  for (const [tradition, guide, words] of [
    [/^Islam/, /^Your first salah/, /^بِسْمِ.*الضَّالِّينَ/s],
    [/^Judaism/, /^Waking with thanks/, /^מוֹדֶה/],
    [/^Hinduism/, /^A simple puja/, /भर्गो देवस्य/],
    [/^Sikhism/, /^Japji Sahib/, /^ੴ ਸਤਿ/],
    [/^Shinto/, /^Greeting the kami/, /^かけまくも/],
    [/^Taoism/, /^Incense and quiet/, /^孰能/],
  ]) {
    await app.tap(tradition);
    await app.tap(guide);
    const original = app.text(new RegExp(words.source.normalize('NFC'), 's'));
    await original.evaluate(element => element.scrollIntoView({ block: 'start' }));
    await expect(original).toHaveCSS(
      'text-align',
      /Islam|Judaism/.test(tradition.source) ? 'right' : 'left',
    );
    await app.inspect(`script-${tradition.source.slice(1)}`);
    await app.tap('Back');
    await app.tap('Back');
  }

  await app.tap(/^Islam/);
  await app.tap(/^Your first salah/);
  await expect(app.text(/^Subḥāna rabbiyal-‘aẓīm/)).toBeVisible();
  await app.page.getByRole('checkbox', { name: 'Pronunciation' }).click();
  await expect.poll(() => savedText(app)).toContain('transliteration');
  await app.restart();
  await app.tab('Explore');
  for (const name of [/^Guides/, /^Islam/, /^Your first salah/]) {
    await app.tap(name);
  }
  await expect(app.text('Glory to my Lord, the Magnificent.')).toBeVisible();
  await expect(app.text(/^Subḥāna rabbiyal-‘aẓīm/)).toBeHidden();
  await app.page.getByRole('img', { name: /^Bowing/ }).scrollIntoViewIfNeeded();
  await app.inspect('guide-posture');
});

test('a course gives its first day free, keeps the place, and locks again when Premium ends', async ({
  app,
  server,
}) => {
  const [first, second] = await Promise.all(
    [1, 2].map(day => server.read(`guides/chinese-course-day-${day}`)),
  );
  await openGuides(app, await server.member({ tradition: 'chinese' }));
  await app.tap(/The first day is free$/);
  await app.tap('Open day 1');
  await app.tap('Write about this');
  await expect(app.page.getByRole('textbox')).toHaveValue(`${first.question}\n\n`);
  await app.tap('Close');
  await app.inspect('course-day');
  await app.tap('Finish day 1');
  await expect(app.button(/Day 1, finished$/)).toBeVisible();
  await app.inspect('course');
  expect(await savedText(app)).not.toContain(second.question);

  await app.tap(/Day 2, locked/);
  await expect(app.text(`Read “${second.title}”`)).toBeVisible();
  await expect(app.text(/clergy have not reviewed/)).toBeVisible();
  await app.inspect('course-paywall');
  await app.tap(/^Subscribe/);
  await app.tap('Open day 2');
  await expect(app.text(second.question)).toBeVisible();
  await expect.poll(() => savedText(app)).toContain(second.question);

  await app.goOffline();
  await app.setClock(Date.now() + 400 * DAY_MS);
  await expect(heading(app, 'This is part of Premium')).toBeVisible();
  await expect(app.text(second.question)).toBeHidden();
  await expect.poll(() => savedText(app)).not.toContain(second.question);
});
