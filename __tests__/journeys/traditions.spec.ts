import { expect, test } from '../support/journey';

const IN_LONDON = { locationAccess: 'granted', position: '51.5, -0.13' };

const choose = (app, name) => app.page.getByRole('radio', { name }).click();
const cards = app => app.page.getByRole('listitem');

async function inspectAt(app, target, name) {
  await target.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await app.inspect(name);
}

test('a Christian gets the hours and Lent, and can pick another calendar or schedule', async ({
  app,
  server,
}) => {
  const member = await server.member({ tradition: 'christianity' });
  await app.signIn(member, IN_LONDON);
  await expect(app.text('By custom')).toBeVisible();
  await app.goOffline();
  await app.setClock('2028-03-01T14:00Z');
  await inspectAt(app, app.button(/^Ash Wednesday, Lent opens/), 'today-lent');
  await app.tap(/^Evening Prayer at 5:4\d PM, By custom/);
  await expect(app.text('a custom, not a rule')).toBeVisible();
  await app.inspect('hours-custom');
  expect(await app.everShown()).not.toMatch(/Fajr|Dhuhr|Jumu’ah|Asr|Maghrib|Isha/);

  await app.tap('Daily schedule, Automatic: Christianity');
  await choose(app, 'Sikhism');
  await expect(cards(app)).toHaveText([/Amrit Vela/, /Rehras/, /Sohila/]);

  await app.tab('Calendar');
  await expect(app.button(/1 March.*Ash Wednesday, Lent$/)).toBeVisible();
  await expect(app.button(/^(Journal,|The year ahead)/)).toHaveText([/Journal/, /The year ahead/]);
  await inspectAt(app, app.text('Holy days and seasons'), 'calendar-holy-days');
  await app.tap('The year ahead');
  await app.tap('Calendar, Automatic: Western');
  await choose(app, /^Orthodox, old/);
  await expect(cards(app).first()).toHaveText(/^Great LentNow28 February to 7 April/);
  await app.inspect('holy-days');

  await app.openSettings('Times and place');
  await app.toggle('Holy days and seasons');
  await app.inspect('settings-observance');
  await app.tab('Today');
  await app.tap('Back');
  await expect(app.button(/^Rehras Sahib at/)).toBeVisible();
  await expect(app.text('Great Lent')).toHaveCount(0);

  await app.goOnline();
  await expect
    .poll(() => server.read(`prayerSettings/${member.uid}`))
    .toMatchObject({ schedule: 'sikhism', branches: { christianity: 'oldCalendar' } });
});

test('Ramadan counts down to iftar, turns at Maghrib and moves with the Hijri date', async ({
  app,
  server,
}) => {
  await app.signIn(await server.member({ tradition: 'islam' }), IN_LONDON);
  await app.setClock('2027-02-12T10:00Z');
  await expect(app.button(/^Jumu’ah at 12:\d\d PM/)).toBeVisible();
  const fast = app.button(/^Ramadan, day 5, Iftar at 5:1\d PM · in 7 hr/);
  await inspectAt(app, fast, 'today-ramadan');
  await fast.click();
  await expect(app.page.getByRole('group', { name: /^Iftar at 5:1\d PM: 7:/ })).toBeVisible();
  await expect(app.text('5 Ramadan 1448')).toBeVisible();
  await app.inspect('times-ramadan');

  await app.setClock('2027-02-12T20:00Z');
  await expect(app.text('6 Ramadan 1448')).toBeVisible();
  await app.tap(/^Hijri date/);
  await app.inspect('hijri-adjustment');
  await choose(app, '1 day behind Mecca, That makes it 5 Ramadan 1448');
  await app.tap('Back');
  await expect(app.button(/ at 5:\d\d AM/)).toHaveText([
    /Suhoor ends at 5:\d\d.AMFajr · 5 Ramadan 1448 · in 9 hr/,
  ]);
});

test('a Jew is offered rest, and gets candle lighting, the zmanim and the way to Jerusalem', async ({
  app,
  server,
}) => {
  await app.signIn(await server.member({ tradition: 'judaism' }), { ...IN_LONDON, heading: '112' });
  await app.hold();
  await inspectAt(app, app.text('Do you rest on Shabbat?'), 'today-sabbath-offer');
  await app.tap('Yes, I rest');
  await expect(app.text('Do you rest on Shabbat?')).toHaveCount(0);
  await app.setClock('2027-05-07T09:00+01:00');
  await expect(app.page.getByRole('img', { name: /^Saturday 1 May 2027, Rest/ })).toBeVisible();
  const shabbat = app.button(/^Shabbat, Candles at 8:1\d PM · Ends Saturday at 9:3\d PM/);
  await expect(app.button(/^The Omer, day 15/)).toBeVisible();
  await inspectAt(app, shabbat, 'today-shabbat');
  await app.tap(/^Shacharit until 10:2\d AM, 30 Nisan 5787/);
  await expect(app.text('30 Nisan 5787')).toBeVisible();
  await expect(cards(app)).toHaveText([/Shacharit/, /Mincha/, /Candle lighting/, /Maariv/]);
  await app.inspect('hours-jewish');
  await inspectAt(app, app.text('Plag haMincha'), 'zmanim');

  await app.tap('Timetable');
  await expect(app.text('Fri 7 · Today')).toBeInViewport();
  await app.inspect('timetable-jewish');
  await app.tap('Back');
  await app.tap('Compass');
  await expect(app.text('114°')).toBeVisible();
  await expect(app.text('You’re facing Jerusalem')).toBeVisible();
  await app.inspect('compass-jerusalem');

  await app.tab('Today');
  await app.setClock('2027-05-07T19:00+01:00');
  await expect(app.button(/ at 8:1\d PM/)).toHaveText([/Candle lighting/]);
});
