import { randomUUID } from 'node:crypto';
import { givePrayedPost, makeFollower } from '../../dev/sample/social';
import {
  answerRequest,
  listPeople,
  setBlocked,
  setFollowing,
} from '../../libs/domain/community/people';
import { HOUR_MS } from '../../libs/domain/localDate';
import { shareReflection } from '../support/community';
import { expect, test } from '../support/journey';

test('a second tap on Accept does not let in the next person', async ({ app, server }) => {
  const ana = await server.member();
  for (const displayName of ['Ben Levi', 'Noa Adler']) {
    const { uid } = await server.member({ displayName });
    await server.call(uid, setFollowing, { uid: ana.uid, following: true });
  }
  await app.signIn(ana);
  await app.tab('Community');
  await app.tap('Your profile');
  await app.tap('Requests');
  const accepts = app.page.getByRole('button', { name: /^Accept / });
  await accepts.first().click();
  await app.page.waitForFunction('document.querySelectorAll("[aria-label^=Accept]").length === 1');
  await app.page.mouse.down();
  await app.page.mouse.up();

  await accepts.click({ trial: true, timeout: 3_000 });
  const waiting = await server.call(ana.uid, listPeople, { list: 'requests', from: null });
  expect(waiting.people).toHaveLength(1);
});

test('Find People shows an acceptance as it happens, and asks before the follow ends', async ({
  app,
  server,
}) => {
  const ana = await server.member();
  const bea = await server.member({ displayName: `Bea ${randomUUID().slice(0, 6)}` });
  await app.signIn(ana);
  await app.tab('Community');
  await app.tap('Find People');
  await app.field('Search by name').fill(bea.displayName);
  await app.tap(`Follow ${bea.displayName}`);
  const follow = () => server.read(`follows/${ana.uid}_${bea.uid}`);
  await expect.poll(follow).not.toBeNull();
  await server.call(bea.uid, answerRequest, { uid: ana.uid, accept: true });

  await expect(app.button(`Unfollow ${bea.displayName}`)).toBeVisible();
  await app.tap(`Unfollow ${bea.displayName}`);
  await app.inspect('unfollow');
  expect(await follow()).toMatchObject({ status: 'accepted' });
  await app.tap('Stop following');
  await expect.poll(follow).toBeNull();
});

test('an open profile closes when its member blocks the viewer', async ({ app, server }) => {
  const ana = await server.member();
  const max = await server.member({
    displayName: `Max ${randomUUID().slice(0, 6)}`,
    isPrivate: false,
  });
  await shareReflection(server, max, 'Between us.');
  await app.signIn(ana);
  await app.tab('Community');
  await app.tap('Find People');
  await app.field('Search by name').fill(max.displayName);
  await app.tap(max.displayName);
  await expect(app.text('Between us.')).toBeVisible();
  await server.call(max.uid, setBlocked, { uid: ana.uid, blocked: true });
  await expect(app.text('This profile is private')).toBeVisible();
  await expect(app.text('Between us.')).toBeHidden();
});

test('a prayer from the last clock hour is not called an hour old', async ({ app, server }) => {
  const [ana, bea] = await Promise.all([server.member(), server.member()]);
  await givePrayedPost({ ...server, now: () => Date.now() - HOUR_MS }, bea);
  await makeFollower(server, ana.uid, bea.uid);
  await app.signIn(ana);
  await app.tab('Community');
  await expect(app.page.getByRole('article')).toContainText('Within 2 hours');
});
