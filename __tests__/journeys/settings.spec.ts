import { expect, test } from '../support/journey';

const choose = (app, name) => app.page.getByRole('radio', { name }).click();

test('name, tradition, zone and privacy apply at once, offline too, and reach the server', async ({
  app,
  server,
}) => {
  const member = await server.member();
  await app.signIn(member);
  await app.tab('Settings');
  await app.inspect('settings');
  await app.openSettings('Profile');
  await app.goOffline();

  await app.tap(/^Name/);
  await app.field('Display name').fill('Élodie Marchand');
  await app.inspect('settings-name');
  await app.tap('Save');
  await app.tap(/^Tradition/);
  await app.inspect('settings-tradition');
  await choose(app, 'Taoism');
  await app.tap(/^Time zone/);
  await app.field('Search by city or country').fill('sao paulo');
  await choose(app, 'São Paulo');
  await expect(app.button(/^Name, Élodie Marchand(, Waiting to be sent)?$/)).toBeVisible();
  await app.openSettings('Privacy');
  await app.toggle('Private profile');
  await expect(app.text('Any member can follow you')).toBeVisible();

  await app.goOnline();
  await expect
    .poll(() => server.read(`users/${member.uid}`))
    .toMatchObject({
      displayName: 'Élodie Marchand',
      tradition: 'taoism',
      timeZone: 'America/Sao_Paulo',
      isPrivate: false,
    });
  await expect
    .poll(() => server.read(`profiles/${member.uid}`))
    .toMatchObject({
      displayName: 'Élodie Marchand',
      searchKeys: expect.arrayContaining(['elodie', 'marchand']),
    });
});

test('a change of zone that would skip an unmarked day asks first', async ({ app, server }) => {
  await app.signIn(await server.member({ timeZone: 'Pacific/Honolulu' }));
  await app.openSettings('Profile');
  for (const [answer, zone] of [
    ['Keep Honolulu', 'Honolulu'],
    ['Switch anyway', 'Kiritimati'],
  ]) {
    await app.tap(/^Time zone/);
    await app.field('Search by city or country').fill('kiritimati');
    await choose(app, 'Kiritimati');
    await app.inspect('settings-zone-skips');
    await app.tap(answer);
    await expect(app.button(`Time zone, ${zone}`)).toBeVisible();
  }
});

test('once that day is marked, the warning gives way to a plain switch', async ({
  app,
  server,
}) => {
  const timeZone = 'Pacific/Honolulu';
  await app.signIn(await server.member({ timeZone }), { timeZone });
  await app.openSettings('Profile');
  await app.tap(/^Time zone/);
  await app.field('Search by city or country').fill('kiritimati');
  await choose(app, 'Kiritimati');
  await app.tab('Today');
  await app.hold();
  await app.tab('Settings');
  await app.tap('Switch to Kiritimati');
  await expect(app.button('Time zone, Kiritimati')).toBeVisible();
});

test('a refused change rolls back, and says so', async ({ app, server }) => {
  // The rules accept no change to a record whose name is too short.
  await app.signIn(await server.member({ displayName: 'X' }));
  await app.openSettings('Privacy');
  await app.toggle('Private profile');
  await expect(app.text('we put it back as it was')).toBeVisible();
  await expect(app.page.getByRole('switch', { name: 'Private profile' })).toBeChecked();
});

test('the globe and leaderboard switches work from Settings', async ({ app, server }) => {
  const member = await server.member({ premium: true });
  const place = {
    followsPhone: false,
    manualCity: 'Suva',
    lat: -18.14,
    lon: 178.44,
    country: 'FJ',
    timeZone: 'Pacific/Fiji',
  };
  await server.db.doc(`prayerSettings/${member.uid}`).set({ userId: member.uid, ...place });
  await app.signIn(member);
  await app.openSettings('Times and place');
  await expect(app.button('Location, Suva, Fiji')).toBeVisible();
  await app.openSettings('Privacy');
  for (const saved of [
    { publicOnLeaderboard: true, coarseLat: -18.1 },
    { publicOnLeaderboard: false, coarseLat: null },
  ]) {
    await app.toggle('Appear on the globe');
    await app.toggle('Appear on the leaderboard');
    await expect.poll(() => server.read(`users/${member.uid}`)).toMatchObject(saved);
  }
});

test('mode, accent and text size apply at once and are remembered', async ({ app, server }) => {
  await app.signIn(await server.member());
  await app.openSettings('Appearance');
  for (const name of ['Dark', 'Orange', 'Extra large']) {
    await choose(app, name);
  }
  await app.inspect('settings-appearance');
  await app.restart();

  const tabLabel = app.page.getByRole('tab', { name: 'Today' }).getByText('Today');
  await expect(tabLabel).toHaveCSS('color', 'rgb(255, 164, 92)');
  await expect(tabLabel).toHaveCSS('font-size', '13.2px');
  await app.inspect('today-orange');
});

test('About gives the version, a contact, credits and the terms', async ({ app, server }) => {
  await app.signIn(await server.member());
  await app.tab('Settings');
  await app.tap(/^About/);
  for (const words of [/^Version \d/, 'hello@example.test', /^GeoNames/, 'Natural Earth']) {
    await expect(app.text(words)).toBeVisible();
  }
  await app.inspect('about');
  await app.page.evaluate(() => (window.open = address => (window.opened = address)));
  await app.tap(/^Contact us/);
  expect(await app.page.evaluate('opened')).toBe('mailto:hello@example.test');
  await app.tap('Terms');
  await expect(app.text('Your words stay yours')).toBeVisible();
});
