import { expect, test } from '../support/journey';

const IN_LONDON = { locationAccess: 'granted', position: '51.5, -0.13' };

async function explore(app, row) {
  await app.tab('Explore');
  await app.tap(new RegExp(`^${row}`));
}

const tiles = app => app.page.getByRole('listitem');
const choice = (app, name) => app.page.getByRole('radio', { name });

test('acceptance 7: the compass shows 119° from London, and guides the turn', async ({
  app,
  server,
}) => {
  await app.signIn(await server.member(), { ...IN_LONDON, heading: '350' });
  await explore(app, 'Compass');
  await expect(app.text('119°')).toBeVisible();
  await expect(app.text(/^4,79\d km/)).toBeVisible();
  await expect(app.text('Turn right')).toBeVisible();
  await app.inspect('compass');

  const dialAngle = () =>
    app.page
      .getByTestId('dial')
      .evaluate(dial => parseFloat(dial.style.transform.replace('rotate(', '')));
  const before = await dialAngle();
  await app.control('heading', '10');
  await expect.poll(dialAngle).toBeCloseTo(before - 20, 0);

  for (const heading of ['118', '125', '116']) {
    await app.control('heading', heading);
    await expect(app.text('You’re facing Mecca')).toBeVisible();
  }
  expect(await app.happenings('haptic')).toEqual(['success']);
  await app.inspect('compass-facing');

  await app.tab('Today');
  await expect.poll(() => app.happenings('compass')).toEqual(['started', 'stopped']);

  await app.control('heading', 'no sensor');
  await app.tab('Explore');
  await expect(app.text('This phone has no compass')).toBeVisible();
  await expect(app.text('119°')).toBeVisible();
  await expect(app.page.getByTestId('dial')).toHaveCount(0);
  await app.inspect('compass-no-sensor');
});

test('acceptance 8: with location denied, a city gives five times, offline too', async ({
  app,
  server,
}) => {
  const member = await server.member();
  await app.signIn(member, { locationAnswer: 'denied', hours: '24-hour' });
  await app.goOffline();
  await app.setClock('2027-02-20T15:00Z');
  await explore(app, 'Prayer Times');
  await app.tap('Enable location');
  await expect(app.text('Location isn’t allowed')).toBeVisible();
  await app.inspect('times-prompt');

  await app.tap('Enter city');
  await app.field('City or town').fill('Hogwarts');
  await expect(app.text('City not found')).toBeVisible();
  await app.inspect('city-not-found');
  await app.field('City or town').fill('makk');
  await app.tap(/^Mecca, .*Saudi Arabia/);

  await expect(tiles(app)).toHaveText([/Fajr/, /Dhuhr/, /Asr/, /Maghrib18:21/, /Isha20:21/]);
  await expect(app.text('13 Ramadan 1448')).toBeVisible();
  await expect(app.text('Umm al-Qura, Makkah')).toBeVisible();
  const countdown = app.text(/^0:\d\d:\d\d$/);
  await expect(countdown).not.toHaveText(await countdown.textContent());
  await app.inspect('times');

  await app.tap('Timetable');
  await expect(app.text('Sat 20 · Today')).toBeInViewport();
  await app.inspect('timetable');
  await app.tap('Next month');
  await expect(app.text('22 Ramadan 1448')).toBeInViewport();

  await app.goOnline();
  await expect
    .poll(() => server.read(`prayerSettings/${member.uid}`))
    .toMatchObject({ manualCity: 'Mecca', lat: 21.43, lon: 39.83, timeZone: 'Asia/Riyadh' });
});

test('blocked or switched-off location leads to the settings, and is rechecked on resume', async ({
  app,
  server,
}) => {
  await app.signIn(await server.member(), {
    locationAccess: 'blocked',
    position: '69.6489, 18.9551',
  });
  await app.setClock('2027-06-21T21:30Z');
  await app.control('timeZone', 'Europe/Oslo');
  await explore(app, 'Prayer Times');
  await expect(app.text('Location is blocked')).toBeVisible();
  await app.tap('Enable location');

  await app.control('locationAccess', 'off');
  await app.resume();
  await expect(app.text('Location and Location Accuracy are both on')).toBeVisible();
  await expect(app.button('Enter city')).toBeVisible();
  await app.tap('Enable location');
  await expect.poll(() => app.happenings('locationSettings')).toEqual(['blocked', 'off']);

  await app.control('locationAccess', 'granted');
  await app.resume();
  await expect(app.button(/^Tromsø, Near your location/)).toBeVisible();
  await expect(app.text('These times are estimates')).toBeVisible();
  await expect(tiles(app).last()).toHaveAccessibleName(/^Isha at 12:\d\d AM, after midnight/);
  await app.inspect('times-polar');
});

test('the method, Asr school and offsets change the times', async ({ app, server }) => {
  await app.signIn(await server.member(), { timeZone: 'Asia/Dubai' });
  await app.setClock('2027-03-15T06:00Z');
  await explore(app, 'Prayer Times');
  await app.tap('Enter city');
  await expect(app.button(/^Dubai, /)).toBeVisible();
  await app.field('City or town').fill('کراچی');
  await app.inspect('city-right-to-left');
  await app.tap(/^Karachi/);
  await expect(tiles(app).nth(2)).toHaveText(/Asr5:0\d PM/);
  await tiles(app).last().scrollIntoViewIfNeeded();
  await app.inspect('times-twelve-hours');
  await app.tap('Timetable');
  await app.inspect('timetable-twelve-hours');
  await app.tap('Back');

  await app.tap(/^Method and calculation/);
  await app.tap('Asr time, Automatic: Hanafi');
  await choice(app, /^Standard/).click();
  await app.tap(/^Method, Automatic/);
  await app.inspect('methods');
  await choice(app, /^ISNA/).click();
  await app.tap('Dhuhr a minute later');
  await app.tap('Dhuhr a minute later');
  await app.inspect('calculation');
  await app.tap('Back');
  await expect(tiles(app)).toHaveText([/5:39 AM/, /12:44 PM/, /4:0\d PM/, /6:4\d PM/, /7:4\d PM/]);
});

test('Today shows the next prayer until it is hidden, or the location forgotten', async ({
  app,
  server,
}) => {
  await app.signIn(await server.member({ prayedDaysAgo: [1, 2] }), IN_LONDON);
  const tile = app.button(/ at \d+:\d\d [AP]M, Islamic prayer time/);
  await tile.scrollIntoViewIfNeeded();
  await app.inspect('today-next-prayer');
  await app.tap('Hide prayer times');
  await expect(tile).toHaveCount(0);

  await app.openSettings('Times and place');
  await app.toggle('Next prayer on Today');
  await app.inspect('settings-times');
  await app.tab('Today');
  await tile.click();
  await app.tap(/^London, Near your location/);
  await app.inspect('location');
  await app.tap('Forget location');
  await app.tap('Forget it');
  await expect(app.button('Enable location')).toBeVisible();

  await app.restart();
  await app.openSettings('Times and place');
  await expect(app.button('Location, Not set')).toBeVisible();
});

test('a journey asks about the place and the adjustments, and forgetting says what will stop', async ({
  app,
  server,
}) => {
  const member = await server.member({
    timeZone: 'America/New_York',
    coarseLat: 55,
    coarseLon: -1.6,
  });
  await server.db
    .doc(`prayerSettings/${member.uid}`)
    .update({ alerts: { fajr: true }, offsets: { maghrib: -5 } });
  await app.signIn(member, { timeZone: 'America/New_York' });
  await app.tap('Set a place');
  await app.control('timeZone', 'Europe/London');
  await app.resume();
  await app.tap('Enter city');
  await app.field('City or town').fill('Newcastle');
  await app.inspect('city-home-zone');
  await app.field('City or town').press('Enter');
  await expect(app.text('The city you chose · United Kingdom')).toBeVisible();
  await app.tap('Back');

  await app.control('timeZone', 'America/New_York');
  await app.resume();
  const question = app.text('Still in Newcastle upon Tyne?');
  await app.button('Update place').scrollIntoViewIfNeeded();
  await app.inspect('today-place-offer');
  await app.openSettings('Reminders');
  await expect(question).toBeVisible();
  await explore(app, 'Compass');
  await expect(question).toBeVisible();
  await expect(app.page.getByTestId('dial')).toHaveCount(0);
  await app.inspect('compass-place-offer');
  await app.tap('Update place');
  await app.tap('Enter city');
  await app.tap(/^New York/);

  await app.tab('Today');
  await app.tap(/Islamic prayer time/);
  await expect(app.button(/Standard Asr.*Maghrib −5 min/)).toBeVisible();
  await expect(app.text(/^Mosques in this country/)).toBeVisible();
  await app.inspect('times-reset-offer');
  await app.tap('Reset adjustments');
  await expect(app.button(/Standard Asr$/)).toBeVisible();

  await app.tap(/^New York.*Change location/);
  await app.tap('Forget location');
  await expect(app.text('Your prayer alert will stop.')).toBeVisible();
  await expect(app.text('You’ll leave the Globe.')).toBeVisible();
  await app.inspect('forget-location');
});
