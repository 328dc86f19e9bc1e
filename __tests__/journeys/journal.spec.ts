import { giveReflections } from '../../dev/sample/reflections';
import { saveReflection } from '../../libs/domain/journal/endpoints';
import { addDays, DAY_MS } from '../../libs/domain/localDate';
import { fullDate } from '../support/dates';
import {
  beginReflection,
  daily,
  dayButton,
  edited,
  openToday,
  ownedIn,
  savedTexts,
} from '../support/journal';
import { expect, test } from '../support/journey';

const cards = app => app.page.getByRole('article');

test('acceptance 5: at 30 reflections Add opens the Paywall', async ({ app, server }) => {
  const member = await server.member();
  await giveReflections(server, member.uid, daily(30));
  await app.signIn(member);
  await openToday(app, member);
  await expect(app.text('You’ve used all 30 free reflections')).toBeVisible();
  await app.inspect('day-full');

  await app.tap('Add reflection');
  await expect(app.page.getByRole('heading', { name: 'Daywick Premium' })).toBeVisible();
  await expect(app.field('Your reflection')).toHaveCount(0);
});

test('a lapsed member with 35 reflections is told that deleting six makes room', async ({
  app,
  server,
}) => {
  const member = await server.member({ premiumUntil: Date.now() - DAY_MS });
  await giveReflections(server, member.uid, daily(35));
  await app.signIn(member);
  await openToday(app, member);
  await expect(app.text('Deleting 6 makes room')).toBeVisible();
  await app.inspect('day-over-limit');
});

test('a hold leads to a reflection, which is shared, edited, unshared and deleted', async ({
  app,
  server,
}) => {
  const member = await server.member();
  const stored = () => ownedIn(server, 'reflections', member);
  const words = 'الحمد لله على صباح هادئ وقلب مطمئن، وعلى كل من حملته اليوم في دعائي 🙏🏽';
  await app.signIn(member);
  await app.hold();
  await app.tap('Add reflection');
  await expect(app.page.getByRole('switch', { name: 'Share to feed' })).not.toBeChecked();
  await app.tap('Save');
  await expect(app.text('Write a few words')).toBeVisible();
  await app.inspect('editor-empty');
  await app.field('Your reflection').fill('<b>Thankful</b> {{today}}');
  await app.tap('Save');
  await expect(cards(app)).toContainText(['<b>Thankful</b> {{today}}']);
  await expect.poll(stored).toMatchObject([{ shared: false, localDate: member.today }]);

  await app.tap('Edit reflection');
  await app.field('Your reflection').fill(words);
  await app.toggle('Share to feed');
  await expect(app.text('Followers you’ve accepted and people in your groups')).toBeVisible();
  await app.inspect('editor-share');
  await app.tap('Cancel');
  await expect(app.page.getByRole('switch', { name: 'Share to feed' })).not.toBeChecked();
  await app.toggle('Share to feed');
  await app.tap('Share when I save');
  await app.tap('Save');
  await expect.poll(stored).toMatchObject([{ shared: true, text: words }]);
  await app.inspect('day-shared');

  await app.goOffline();
  await app.tap('Unshare');
  await expect(app.text('On the feed until this is sent')).toBeVisible();
  await app.goOnline();
  await expect(cards(app)).toContainText(['Private']);
  await expect.poll(stored).toMatchObject([{ shared: false, text: words }]);

  await app.tab('Calendar');
  await expect(dayButton(app, member.today)).toHaveAccessibleName(/has a reflection/);
  await dayButton(app, member.today).click();
  await app.tap('Delete reflection');
  await app.inspect('day-delete');
  await app.tap('Delete');
  await expect(app.text('Nothing written on this day').last()).toBeVisible();
  await expect.poll(stored).toEqual([]);
});

test('an offline save counts against the limit, survives a restart and arrives once', async ({
  app,
  server,
}) => {
  const member = await server.member();
  await giveReflections(server, member.uid, [...daily(27), { text: 'From this morning.' }]);
  await app.signIn(member);
  await openToday(app, member);
  await expect(app.text('2 free reflections left')).toBeVisible();
  await app.goOffline();
  await beginReflection(app, 'Written in the tunnel.');
  await app.tap('Save');
  await expect(app.text('1 free reflection left')).toBeVisible();

  await app.restart();
  await openToday(app, member);
  await expect(cards(app)).toContainText(['Written in the tunnel.', 'From this morning.']);
  await expect(cards(app).first()).toContainText('Saved on this phone');
  await app.inspect('day-offline');

  await app.goOnline();
  await expect(cards(app).first()).not.toContainText('Saved on this phone');
  await expect(app.text('1 free reflection left')).toBeVisible();
  expect(await savedTexts(server, member)).toHaveLength(29);
});

test('a draft survives leaving and a kill, even pasted past the limit', async ({ app, server }) => {
  const member = await server.member();
  const pasted = '🕯'.repeat(5_002);
  await app.signIn(member);
  await openToday(app, member);
  await beginReflection(app, 'Half a thought');
  await app.tap('Close');
  await app.inspect('day-draft');
  await app.tab('Today');
  await app.button(/^Finish your reflection/).scrollIntoViewIfNeeded();
  await app.inspect('today-draft');
  await app.tap(/^Finish your reflection/);
  await expect(app.text('/ 5,000')).toHaveCount(0);
  await expect(app.field('Your reflection')).toHaveValue('Half a thought');

  await app.field('Your reflection').fill(pasted);
  await expect(app.text('2 characters too many')).toBeVisible();
  await app.tap('Save');
  await expect(app.text('Shorten it a little')).toBeVisible();
  await app.inspect('editor-too-long');

  await app.restart();
  await openToday(app, member);
  await app.tap('Add reflection');
  await expect(app.field('Your reflection')).toHaveValue(pasted);
  await app.field('Your reflection').fill('🕯'.repeat(5_000));
  await expect(app.text('5,000 / 5,000')).toBeVisible();
  await app.tap('Save');
  await expect.poll(() => savedTexts(server, member)).toEqual(['🕯'.repeat(5_000)]);
  await expect(app.button('Keep writing')).toHaveCount(0);
});

test('a refused save returns as a draft, which outlasts the Paywall', async ({ app, server }) => {
  const member = await server.member();
  await giveReflections(server, member.uid, daily(29));
  await app.signIn(member);
  await openToday(app, member);
  await expect(app.text('1 free reflection left')).toBeVisible();
  await app.goOffline();
  await beginReflection(app, 'One too many.');
  await app.tap('Save');
  await giveReflections(server, member.uid, daily(1));
  await app.goOnline();
  await expect(app.text('because your free journal was full')).toBeVisible();
  await expect(app.text('You’ve used all 30')).toBeVisible();
  await app.inspect('day-returned');

  await app.tap('Dismiss');
  await app.tap('Keep writing');
  await app.tap('Save');
  await app.tap(/^Subscribe/);
  await expect(app.field('Your reflection')).toHaveValue('One too many.');
  await app.tap('Save');
  await expect.poll(() => savedTexts(server, member)).toContain('One too many.');
});

test('when two devices edit one reflection, the member can keep both, and an unshare stands', async ({
  app,
  server,
}) => {
  const member = await server.member();
  const [first] = await giveReflections(server, member.uid, [
    { text: 'First words.', shared: true },
  ]);
  await app.signIn(member);
  await openToday(app, member);
  await app.tap('Edit reflection');
  await app.field('Your reflection').fill('From the phone.');
  await server.call(
    member.uid,
    saveReflection,
    edited(first, { text: 'From the tablet.', shared: false }),
  );
  await expect(app.text('There’s a newer version')).toBeVisible();
  await app.tap('Save');
  await expect(app.button('Keep both')).toBeInViewport({ ratio: 1 });
  await app.tap('Replace it with mine');
  await expect(app.text('gone for good')).toBeVisible();
  await app.inspect('editor-clash');

  await app.tap('Keep both');
  await expect
    .poll(() => savedTexts(server, member))
    .toEqual(['From the phone.', 'From the tablet.']);
  expect(await ownedIn(server, 'reflections', member)).toMatchObject([
    { shared: false },
    { shared: false },
  ]);
  await expect(app.button('Keep writing')).toHaveCount(0);
});

test('the journal pages through everything, and one search finds drafts, months and the oldest', async ({
  app,
  server,
}) => {
  const member = await server.member({ premium: true, prayedDaysAgo: [1, 2, 4] });
  const oldest = `${'The walk was long and the morning cold. '.repeat(9)}Then tea with Zoë at the CAFÉ.`;
  await giveReflections(server, member.uid, [
    { text: 'תודה על הבוקר השקט ועל האנשים שסביבי.', shared: true },
    { text: oldest.slice(0, 300), photo: true },
    ...daily(68),
    { daysAgo: 400, text: oldest },
    // Four years back is the same date, even from 29 February.
    { daysAgo: 1_461, text: 'A first candle.' },
  ]);
  await app.signIn(member);
  await app.tab('Calendar');
  await expect(app.text('72 reflections')).toBeVisible();
  await app.inspect('calendar-written');
  await app.tap(/^Journal/);
  await expect(app.button(/^4 years ago.*A first candle\.$/)).toBeVisible();
  await app.inspect('journal');
  await app.text('On this day').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 4000);
    await expect(app.text('tea with Zoë')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await app.restart();
  await app.tab('Calendar');
  await app.tap(/^Journal/);
  await beginReflection(app, 'Ask Zoe about the cafe');
  await app.tap('Close');
  await app.goOffline();
  await app.field('Search your journal').fill('cafe ZOE');
  await expect(app.text('Searched 30 of 72')).toBeVisible();
  await expect(app.text('Ask Zoe about the cafe')).toBeVisible();
  await app.inspect('journal-searching');
  await app.goOnline();
  const found = app.text(/^….{0,40}CAFÉ\.$/);
  await expect(found).toBeVisible();

  await giveReflections(server, member.uid, [{ text: 'Zoe’s cafe, from the tablet.' }]);
  await expect(app.text('3 found')).toBeVisible();
  await app.inspect('journal-search');
  const month = fullDate(addDays(member.today, -400)).split(' ').slice(-2).join(' ');
  await app.field('Search your journal').fill(month);
  await expect(app.text('1 found')).toBeVisible();
  await app.text('tea with Zoë').click();
  await expect(cards(app)).toContainText([oldest]);
});

test('a list on a tab that has been left draws no more rows', async ({ app, server }) => {
  const member = await server.member({ premium: true });
  await giveReflections(server, member.uid, daily(60));
  await app.signIn(member);
  await app.tab('Calendar');
  await app.tap(/^Journal/);
  await expect(app.text('Quiet thought 1.')).toBeVisible();
  await app.tab('Settings');
  await app.tap(/^Appearance,/);
  await app.tab('Calendar');
  await expect(app.text('Quiet thought 1.')).toBeVisible();
  expect(await app.page.getByText(/^Quiet thought/).count()).toBeLessThan(20);
});

test('the calendar opens no future date, and reaches a reflection from before joining', async ({
  app,
  server,
}) => {
  const member = await server.member();
  const [early] = await giveReflections(server, member.uid, [{ daysAgo: 70 }, ...daily(69)]);
  const midMonth = `${addDays(member.today, 31).slice(0, 7)}-15`;
  await app.signIn(member);
  await app.setClock(`${midMonth}T12:00Z`);
  await app.tab('Calendar');
  const tomorrow = fullDate(addDays(midMonth, 1));
  await app.page.getByRole('img', { name: `${tomorrow}, Still to come` }).click();
  await expect(app.button('Add reflection')).toHaveCount(0);

  await expect(app.text('70 reflections')).toBeVisible();
  while (!(await dayButton(app, early.localDate).isVisible())) {
    await app.tap('Previous month');
  }
  await dayButton(app, early.localDate).click();
  await expect(cards(app)).toContainText(early.text);
});

test('an empty journal invites the first reflection', async ({ app, server }) => {
  await app.signIn(await server.member());
  await app.tab('Calendar');
  await app.tap(/^Journal/);
  await expect(app.text('Your journal begins here')).toBeVisible();
  await app.inspect('journal-empty');
  await beginReflection(app, 'A beginning.');
  await app.tap('Save');
  await expect(app.button(/A beginning\.$/)).toBeVisible();
});
