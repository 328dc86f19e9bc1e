import { randomUUID } from 'node:crypto';
import { range } from '../../dev/sample/members';
import { giveReflections } from '../../dev/sample/reflections';
import { givePrayedPost, makeFollower } from '../../dev/sample/social';
import { setFollowing } from '../../libs/domain/community/people';
import { DAY_MS } from '../../libs/domain/localDate';
import { shareReflection } from '../support/community';
import { expect, test } from '../support/journey';

const posts = app => app.page.getByRole('article');

async function openCommunity(app, member) {
  await app.signIn(member);
  await app.tab('Community');
  return app;
}

/** Everything that the page receives from here on, as text. */
async function tapWire(app) {
  await app.page.addInitScript(() => {
    const realFetch = fetch;
    window.wire = '';
    window.fetch = async (...request) => {
      const response = await realFetch(...request);
      response
        .clone()
        .body?.pipeThrough(new TextDecoderStream())
        .pipeTo(new WritableStream({ write: text => (window.wire += text) }))
        .catch(() => {});
      return response;
    };
  });
  return () => app.page.evaluate('wire');
}

test('acceptance 6: a private member’s posts stay hidden until they accept', async ({
  app,
  newApp,
  server,
}) => {
  const tag = randomUUID().slice(0, 6);
  const ana = await server.member({ displayName: 'Ana Costa' });
  const bea = await server.member({
    displayName: `Béatrice ${tag}`,
    tradition: 'judaism',
    timeZone: 'Atlantic/Reykjavik',
    prayedDaysAgo: [1, 2],
  });
  await shareReflection(server, bea, 'Candles lit, phones away.');
  const wire = await tapWire(app);
  const [, hers] = await Promise.all([openCommunity(app, ana), openCommunity(await newApp(), bea)]);

  await expect(app.text('It’s quiet here')).toBeVisible();
  await app.inspect('feed-empty');
  await app.tap('Find people to follow');
  await app.field('Search by name').fill(` BEATRICE  ${tag}`);
  await app.tap(`Follow ${bea.displayName}`);
  await app.inspect('find-people');
  await app.tap(bea.displayName);
  await expect(app.text('You’ve asked to follow')).toBeVisible();
  await app.inspect('profile-private');
  await app.tab('Community');
  await hers.tap('Activity, 1 new');
  await hers.inspect('activity-request');
  await expect(app.text('It’s quiet here')).toBeVisible();
  expect(await wire()).toContain(tag);
  expect(await wire()).not.toMatch(/Candles lit|"tradition":"judaism"/);

  await hers.tap('Accept Ana Costa');
  await expect(hers.text('Now follows you')).toBeVisible();
  await expect(app.text('Candles lit, phones away.')).toBeVisible();

  await hers.tab('Today');
  await hers.hold();
  await expect(app.text('3 days in a row')).toBeInViewport();
  await expect(app.button('Your profile')).toBeInViewport();
  await app.tap(/, Reflection · /);
  await expect(app.text('Judaism')).toBeVisible();
  await app.inspect('profile');
  expect(await wire()).not.toMatch(/Reykjavik|heldAt|utcOffset/);
});

test('acceptance 12: a shared reflection reaches a friend without its photo', async ({
  app,
  newApp,
  server,
}) => {
  const ana = await server.member({ displayName: 'Ana Costa' });
  const ben = await server.member({ displayName: 'Ben Levi' });
  await makeFollower(server, ana.uid, ben.uid);
  const wire = await tapWire(app);
  const [, his] = await Promise.all([openCommunity(app, ana), openCommunity(await newApp(), ben)]);

  const text = 'Sunrise from the ridge. <b>Thankful</b> & {{name}} $t(common.back)';
  const [{ photoKey }] = await giveReflections(server, ben.uid, [
    { text, shared: true, photo: true },
    { text: 'For my eyes only.' },
  ]);
  await expect(posts(app)).toContainText(text);
  await expect(posts(app).locator('img')).toHaveCount(0);
  expect(await wire()).toContain('Sunrise from the ridge');
  expect(await wire()).not.toMatch(new RegExp(`${photoKey}|photoKey|For my eyes only`));

  await app.tap('Encourage Ben Levi, 0 encouragements');
  await expect(app.button('Encouraged Ben Levi, 1 encouragement')).toBeVisible();
  await his.tap('Activity, 2 new');
  await expect(his.text('Encouraged your reflection')).toBeVisible();
  await his.tap('Back');
  await expect(his.button('Activity')).toBeVisible();
  await his.tap('Your profile');
  await expect(his.text('1 encouragement')).toBeVisible();
  await his.inspect('profile-own');
  await his.text('1 encouragement').scrollIntoViewIfNeeded();
  await app.tap('Encouraged Ben Levi, 1 encouragement');
  await expect(his.text('0 encouragements')).toBeVisible();
});

test('the feed is kept offline, and an encouragement that comes too late is rolled back', async ({
  app,
  server,
}) => {
  const ana = await server.member();
  const noor = await server.member({ displayName: 'نور الهدى' });
  await makeFollower(server, ana.uid, noor.uid);
  const withdrawn = await shareReflection(server, noor, 'دعوت اليوم لأمي ولكل من أتعبه الانتظار.');
  await openCommunity(app, ana);
  await expect(posts(app)).toHaveCount(1);
  const saved = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(saved).toContain('دعوت');

  await app.goOffline();
  await app.restart();
  await app.tab('Community');
  await expect(app.text('Showing what was saved').last()).toBeVisible();
  await app.tap(/^Encourage /);
  await expect(app.text('Encouraged · 1')).toBeVisible();
  await app.inspect('feed-offline');

  await withdrawn.edit({ shared: false });
  await app.goOnline();
  await expect(app.text('your encouragement wasn’t sent')).toBeVisible();
  await expect(posts(app)).toHaveCount(0);
  await expect.poll(saved).not.toContain('دعوت');
});

test('the feed listens behind other tabs, until the app leaves the foreground', async ({
  app,
  server,
}) => {
  const [ana, noor] = [await server.member(), await server.member()];
  await makeFollower(server, ana.uid, noor.uid);
  const post = await shareReflection(server, noor, 'First words.');
  const saved = () => app.page.evaluate(() => JSON.stringify(localStorage));
  await openCommunity(app, ana);
  await expect(app.text('First words.')).toBeVisible();
  await app.tab('Today');
  await post.edit({ text: 'Second words.' });
  await expect.poll(saved).toContain('Second words.');

  await app.resume();
  await post.edit({ text: 'Third words.' });
  await server.db.doc(`users/${ana.uid}`).update({ displayName: 'Heard Afterwards' });
  await expect.poll(saved).toContain('Heard Afterwards');
  expect(await saved()).not.toContain('Third words.');
  await app.tab('Community');
  await expect(app.text('Third words.')).toBeVisible();
});

test('a long feed is read a page at a time, to its end', async ({ app, server }) => {
  const reader = await server.member();
  for (const [displayName, days] of [
    ['Wolfeschlegelsteinhausenberger', range(1, 12)],
    ['李明', range(13, 23)],
  ]) {
    const author = await server.member({ displayName });
    await Promise.all(
      days.map(day =>
        givePrayedPost({ ...server, now: () => Date.now() - day * DAY_MS }, author, 100 - day),
      ),
    );
    await makeFollower(server, reader.uid, author.uid);
  }
  for (const displayName of ['Wolfeschlegelsteinhausenberger', '🇧🇷 João', 'نور الهدى']) {
    const friend = await server.member({ displayName });
    await givePrayedPost(server, friend, displayName.length);
    await makeFollower(server, reader.uid, friend.uid);
  }
  const writer = await server.member({ displayName: 'Miriam Adler' });
  await makeFollower(server, reader.uid, writer.uid);
  await shareReflection(server, writer, `${'One slow breath after another. '.repeat(20)}Amen.`);

  await openCommunity(app, reader);
  await expect(app.button('Read more')).toBeVisible();
  await app.inspect('feed');
  await app.tap('Encourage 🇧🇷 João, 0 encouragements');
  await app.page.mouse.wheel(0, 450);
  await app.inspect('feed-day');
  await app.tap('Read more');
  await expect(async () => {
    await app.page.mouse.wheel(0, 900);
    await expect(app.text('You’re all caught up')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await expect(app.text('77 days in a row')).toBeInViewport();
  await app.inspect('feed-end');

  await app.goOffline();
  await expect(app.text('Showing what was saved').last()).toBeInViewport();
  await app.inspect('feed-end-offline');
});

test('a member reports a post, blocks its author and unblocks them', async ({ app, server }) => {
  const ana = await server.member();
  const max = await server.member({ displayName: 'Max Power', isPrivate: false });
  await makeFollower(server, ana.uid, max.uid);
  const { postId } = await shareReflection(server, max, 'Blessings for sale.');
  await openCommunity(app, ana);

  await app.tap('Report this post by Max Power');
  await app.page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await app.inspect('report');
  await app.tap('Send report');
  await expect(app.text('Thank you. We’ll look into it.')).toBeVisible();
  expect(await server.read(`reports/${ana.uid}_${postId}`)).toMatchObject({
    reason: 'spam',
    text: 'Blessings for sale.',
  });

  await app.tap(/^Max Power, Reflection/);
  await app.tap('Options for Max Power');
  await app.inspect('profile-menu');
  await app.tap('Block');
  await app.tap('Block this person');
  await expect(app.button('Block this person')).toBeHidden();
  await expect(app.text('You’ve blocked this person')).toBeVisible();
  await app.inspect('profile-blocked');
  await app.tap('Back');
  await expect(app.text('It’s quiet here')).toBeVisible();

  await app.openSettings('Privacy');
  await app.tap(/^Blocked people/i);
  await expect(app.button('Unblock Max Power')).toBeVisible();
  await app.inspect('blocked-people');
  await app.tap('Unblock Max Power');
  await app.tap('Unblock this person');
  await expect(app.text('No one is blocked')).toBeVisible();
});

test('a member declines a request, removes a follower and unfollows', async ({ app, server }) => {
  const ana = await server.member();
  const ben = await server.member({ displayName: 'Wolfeschlegelsteinhausenberger' });
  const noa = await server.member({ displayName: 'נועה לוי' });
  await makeFollower(server, ben.uid, ana.uid);
  await makeFollower(server, ana.uid, ben.uid);
  await server.call(noa.uid, setFollowing, { uid: ana.uid, following: true });
  const show = name => app.page.getByRole('radio', { name }).click();
  await openCommunity(app, ana);

  await app.tap('Your profile');
  await app.tap('Requests');
  await expect(app.button(`Decline \u2068${noa.displayName}\u2069`)).toBeVisible();
  await app.inspect('requests');
  await app.tap(`Decline \u2068${noa.displayName}\u2069`);
  await expect(app.text('No requests waiting')).toBeVisible();

  await show('Followers');
  await app.tap(`Remove ${ben.displayName}`);
  await app.inspect('remove-follower');
  await app.tap('Remove follower');
  await expect(app.text('No followers yet')).toBeVisible();

  await show('Following');
  await app.tap(`Unfollow ${ben.displayName}`);
  await app.tap('Stop following');
  await expect(app.button(`Follow ${ben.displayName}`)).toBeVisible();
  await expect.poll(() => server.read(`follows/${ana.uid}_${ben.uid}`)).toBeNull();
  expect(await server.read(`follows/${ben.uid}_${ana.uid}`)).toBeNull();
});
