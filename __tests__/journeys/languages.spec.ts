import { randomUUID } from 'node:crypto';
import { giveReflections } from '../../dev/sample/reflections';
import { addDays } from '../../libs/domain/localDate';
import { LANGUAGE_CODES, LANGUAGES } from '../../libs/localization/languages';
import { appOn } from '../support/app';
import { groupOf } from '../support/groups';
import { beginReflection, daily, openToday, savedTexts } from '../support/journal';
import { expect, test } from '../support/journey';
import { IN_ARABIC, openRow, watchWords } from '../support/languages';

const choose = (app, name) => app.page.getByRole('radio', { name, exact: true }).click();
const leftOf = async locator => (await locator.boundingBox()).x;
const daysThatAre = (app, status) =>
  app.page
    .getByLabel(new RegExp(`[,،] ${app.t(`calendar.status.${status}`)}([,،]|$)`))
    .filter({ visible: true });

async function enterCode(app, code) {
  await app.field(app.t('groups.join.code')).fill(code);
  await app.tap(app.t('groups.join.submit'));
}

for (const language of LANGUAGE_CODES.filter(code => code !== 'en')) {
  const { name, locale } = LANGUAGES[language];

  test(`acceptance 1 and 10 in ${name}: a newcomer holds, writes, joins and reads, with no stray English`, async ({
    newApp,
    server,
  }) => {
    const app = await newApp({ locale });
    const { t, page } = app;
    const strayWords = await watchWords(app);
    const email = `${randomUUID()}@example.test`;
    const group = await groupOf(server, [await server.member({ displayName: 'Ana' })], 'Ágape');
    await app.open();

    await app.tap(t('account.signUp'));
    const mailing = page.waitForRequest(/accounts:sendOobCode/);
    await app.enterCredentials({ email, password: 'long enough' }, t('account.signUp'));
    expect(await (await mailing).headerValue('X-Firebase-Locale')).toBe(locale);
    await app.field(t('account.displayName')).fill('Nur');
    await app.tap(t('common.continue'));
    await choose(app, t('common.traditions.christianity'));
    await app.tap(t('common.continue'));
    await app.tap(t('account.onboarding.skipLocation'));

    await app.hold();
    await app.expectStreak(1);
    await app.tap(t('journal.add'));
    await app.field(t('journal.editor.label')).fill('Amén.');
    await app.tap(t('common.save'));
    const member = await server.auth.getUserByEmail(email);
    await expect.poll(() => savedTexts(server, member)).toEqual(['Amén.']);
    const logId = `${member.uid}_${new Date().toISOString().slice(0, 10)}`;
    await expect.poll(() => server.read(`prayerLogs/${logId}`)).toMatchObject({ kind: 'prayed' });
    await app.tab('Calendar');
    await expect(daysThatAre(app, 'prayed').and(page.getByRole('button'))).toBeVisible();

    await app.tab('Community');
    await app.tap(t('community.actions.Groups'));
    await app.tap(t('groups.join.title'));
    await enterCode(app, 'ZZZZZZZZ');
    await expect(app.text(t('groups.join.notFound'))).toBeVisible();
    await enterCode(
      app,
      group.inviteCode.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
    );
    await expect(app.text(t('groups.detail.members', { count: 2 }))).toBeVisible();
    await app.tap(t('common.back'));
    await expect(page.getByRole('button', { name: 'Ágape' })).toBeVisible();

    const guide = await server.read(`guides/christianity-beginner.${language}`);
    await app.tab('Explore');
    await openRow(app, t('common.explore.Guides.title'));
    await page.getByRole('button', { name: guide.title }).click();
    const [heading] = guide.bodyMarkdown.match(/(?<=^## ).*/m);
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    expect(await strayWords(language, [email, 'Nur Ana Ágape Amén', group.inviteCode])).toEqual([]);
  });
}

test('a chosen language applies at once, to reminders and guides too, and loses nothing typed', async ({
  app,
  server,
}) => {
  const [arabic, spanish] = ['ar', 'es'].map(language => appOn(app.page, language));
  const { t } = arabic;
  const strayWords = await watchWords(app);
  const reminderTitle = async () => (await app.happenings('reminders')).at(-1)?.[0]?.title;
  const member = await server.member({ displayName: 'Nur', tradition: 'christianity' });
  await app.open();
  await app.tap('Language, English');
  await app.inspect('language');
  await choose(app, 'Español');
  await spanish.tap('Idioma, Español');
  await choose(app, 'English');

  await app.signIn(member);
  await openToday(app, member);
  await beginReflection(app, 'Shalom');
  await app.tap('Close');
  await app.tab('Community');
  await app.tap('Groups');
  await app.tap('Create a group');
  await app.field('Group name').fill('Ágape');
  await app.tab('Explore');
  await app.tap(/^Guides/);
  await app.openSettings('Reminders');
  await app.toggle('Daily reminder');
  await expect.poll(reminderTitle).toBe('A quiet moment');

  await app.openSettings('Language');
  await choose(app, 'العربية');
  await expect.poll(reminderTitle).toBe(t('reminders.notifications.daily.title'));
  expect(await strayWords('ar')).toContain('settings');
  await expect.poll(() => strayWords('ar', ['Nur Shalom Ágape'])).toEqual([]);
  const tabs = app.page.getByRole('tab');
  expect(await leftOf(tabs.first())).toBeGreaterThan(await leftOf(tabs.last()));
  await arabic.tab('Community');
  await expect(app.field(t('groups.create.name'))).toHaveValue('Ágape');
  await arabic.tab('Calendar');
  await expect(app.text('Shalom')).toHaveCSS('text-align', 'left');

  await app.restart();
  await arabic.tab('Settings');
  await openRow(app, t('language.title'));
  await app.page.getByRole('radio', { name: t('language.phone') }).click();
  await app.control('language', 'es-MX');
  await app.resume();
  await expect(app.button('Idioma, Español')).toBeVisible();
});

test('acceptance 2, 3, 5 and 11 in Arabic: a reset, an early release, an offline hold and a full journal', async ({
  newApp,
  server,
}) => {
  const app = await newApp(IN_ARABIC);
  const { t, page } = app;
  const member = await server.member({ prayedDaysAgo: [2, 3, 4] });
  const log = () => server.read(`prayerLogs/${member.uid}_${member.today}`);
  await giveReflections(server, member.uid, daily(30));
  await app.signIn(member);
  await expect(app.text(t('today.hold.returning'))).toBeVisible();
  await app.hold(1000);

  await app.tab('Calendar');
  await daysThatAre(app, 'open').and(page.getByRole('button')).click();
  await expect(app.text(t('journal.room.left', { count: 0, limit: 30 }))).toBeVisible();
  await app.tap(t('journal.add'));
  await expect(page.getByRole('heading', { name: t('premium.title') })).toBeVisible();
  await app.tap(t('common.close'));

  await app.tab('Today');
  await app.expectStreak(0);
  await app.goOffline();
  await app.hold();
  await app.expectStreak(1);
  expect(await log()).toBeNull();
  await app.goOnline();
  await expect.poll(log).toMatchObject({ kind: 'prayed' });
});

test('acceptance 4, 7 and 8 in Arabic: a grace day, a city’s times and a compass that is not mirrored', async ({
  newApp,
  server,
}) => {
  const app = await newApp(IN_ARABIC);
  const { t, page } = app;
  const member = await server.member({ premium: true, prayedDaysAgo: [2, 3, 4] });
  await app.signIn(member, { locationAnswer: 'denied', heading: '0' });
  await app.expectStreak(4);
  await expect
    .poll(() => server.read(`prayerLogs/${member.uid}_${addDays(member.today, -1)}`))
    .toMatchObject({ kind: 'grace' });
  expect(await leftOf(daysThatAre(app, 'graced'))).toBeGreaterThan(
    await leftOf(daysThatAre(app, 'open')),
  );

  await app.tab('Explore');
  await openRow(app, t('common.explore.PrayerTimes.title'));
  await app.tap(t('times.place.enable'));
  await expect(app.text(t('times.place.obstacles.denied'))).toBeVisible();
  await app.tap(t('times.place.enterCity'));
  await app.field(t('times.search.label')).fill('لندن، المملكة المتحدة');
  await openRow(app, 'لندن');
  await expect(page.getByRole('listitem')).toHaveText([
    /الفجر/,
    /الظهر|الجمعة/,
    /العصر/,
    /المغرب/,
    /العشاء/,
  ]);

  await app.tap(t('common.back'));
  await openRow(app, t('common.explore.Compass.title'));
  await expect(app.text('119°')).toBeVisible();
  await expect(app.text(t('times.compass.guidance.right'))).toBeVisible();
  const [, east, , west] = t('times.compass.points', { returnObjects: true }).map(point =>
    page.getByTestId('dial').getByText(point, { exact: true }),
  );
  expect(await leftOf(east)).toBeGreaterThan(await leftOf(west));
});

test('acceptance 6 and 12 in Arabic: a reflection shows only once its author accepts, and without its photo', async ({
  newApp,
  server,
}) => {
  const [app, hers] = await Promise.all([newApp(IN_ARABIC), newApp(IN_ARABIC)]);
  const { t } = app;
  const text = 'دعوت اليوم لأمي.';
  const ana = await server.member({ displayName: 'Ana Costa' });
  const maryam = await server.member({ displayName: `مريم ${randomUUID().slice(0, 6)}` });
  await giveReflections(server, maryam.uid, [{ text, shared: true, photo: true }]);
  await Promise.all([app.signIn(ana), hers.signIn(maryam)]);

  await app.tab('Community');
  await app.tap(t('community.feed.findPeople'));
  await app.field(t('community.search.label')).fill(maryam.displayName);
  await app.tap(t('community.follow.spoken.none', { name: maryam.displayName }));
  await app.tab('Community');
  await hers.tab('Community');
  await hers.tap(t('community.activity.unread', { count: 1 }));
  await expect(app.text(t('community.feed.emptyTitle'))).toBeVisible();
  expect(await app.everShown()).not.toContain(text);

  await hers.tap(t('community.request.acceptSpoken', { name: ana.displayName }));
  const post = app.page.getByRole('article');
  await expect(post).toContainText(text);
  await expect(post.locator('img')).toHaveCount(0);
  await app.inspect('feed-arabic');
});
