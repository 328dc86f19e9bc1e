import { expect, test } from '../support/journey';
import { mockServer } from '../support/mockServer';

async function crashAndRecover(app) {
  await app.control('drawing', 'crashes the screen');
  await app.tab('Explore');
  await expect(app.text('Something went wrong here')).toBeVisible();
  await app.inspect('crashed');
  await app.control('drawing', 'works');
  await app.tap('Try again');
  await expect(app.button(/^Guides/)).toBeVisible();
  expect(app.faults.splice(0).join()).toContain('A dev control crashed this screen');
}

async function signInReportingTo(app, member, sentry) {
  await app.open({ sentryDsn: `http://key@${sentry.host}/1` });
  await app.restart();
  await app.signIn(member);
}

test('Sentry is sent the error and the user id, and nothing else', async ({ app, server }) => {
  const sentry = await mockServer();
  const member = await server.member({
    email: `crash.${Date.now()}@example.test`,
    displayName: 'Perpetua',
  });
  await signInReportingTo(app, member, sentry);
  await app.page.evaluate(() => setTimeout(() => JSON.parse('my secret')));
  await crashAndRecover(app);

  const items = () =>
    sentry.requests.flatMap(({ body }) =>
      body
        .split('\n')
        .slice(1)
        .map(line => JSON.parse(line)),
    );
  const events = () => items().filter(item => item.event_id);
  await expect
    .poll(() => events().map(event => event.exception.values[0].type))
    .toEqual(expect.arrayContaining(['SyntaxError', 'Error']));
  expect(items().filter(item => !item.event_id)).toEqual(events().map(() => ({ type: 'event' })));
  for (const event of events()) {
    expect(Object.keys(event).sort()).toEqual([
      'event_id',
      'exception',
      'level',
      'platform',
      'release',
      'sdk',
      'timestamp',
      'user',
    ]);
    expect(event.user).toEqual({ id: member.uid });
    expect(event.sdk.settings).toEqual({ infer_ip: 'never' });
  }
  expect(events().at(-1).exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
  expect(JSON.stringify(sentry.requests)).not.toMatch(/secret|Perpetua|example\.test/);
  sentry.close();
});

test('with Sentry unreachable, a crashed screen still recovers', async ({ app, server }) => {
  const sentry = await mockServer();
  sentry.close();
  await signInReportingTo(app, await server.member(), sentry);
  await crashAndRecover(app);
});

test('and so it does with Sentry not configured', async ({ app, server }) => {
  await app.signIn(await server.member());
  await crashAndRecover(app);
});
