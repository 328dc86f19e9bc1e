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

test('the quote turns at the member’s midnight while offline, and can be shared', async ({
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
  await app.text('A plain rendering').scrollIntoViewIfNeeded();
  await app.inspect('quote');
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

test('a locked guide opens after a purchase, and locks again when Premium ends', async ({
  app,
  server,
}) => {
  const prayers = await server.read('guides/chinese-prayers');
  const [section] = headingsOf(prayers);
  await openGuides(app, await server.member());
  await app.tap(/^Chinese Traditional Religion/);
  await expect(app.button(/locked, opens with Premium$/)).toContainText(prayers.title);
  await app.inspect('guides-tradition');
  expect(await savedText(app)).not.toContain(section);

  await openGuide(app, prayers);
  await app.tap(/^Subscribe/);
  await app.tap(/Prayers, \d+ minute read$/);
  await expect(heading(app, section)).toBeVisible();
  await expect.poll(() => savedText(app)).toContain(section);
  await app.inspect('guide-premium');

  await app.goOffline();
  await app.setClock(Date.now() + 400 * DAY_MS);
  await expect(heading(app, 'This is part of Premium')).toBeVisible();
  await expect(heading(app, section)).toBeHidden();
  await expect.poll(() => savedText(app)).not.toContain(section);
  await app.inspect('guide-locked');
});
