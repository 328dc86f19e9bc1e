import { GUIDE_KINDS } from '../../libs/domain/content/guide';
import { stepsOf } from '../../libs/domain/content/steps';
import { mysteriesOn } from '../../libs/domain/pray/mysteries';
import { expect, test } from '../support/journey';

const padOf = app => app.button(/Count a bead$/);
const pick = (app, name) => app.page.getByRole('radio', { name }).click();
const lastOf = async (app, what) => (await app.happenings(what)).at(-1);

/** Real touches near the screen's two lower corners, with no pause between them. */
async function tapQuickly(app, times) {
  const { width, height } = app.page.viewportSize();
  for (let tap = 0; tap < times; tap++) {
    await app.page.touchscreen.tap(tap % 2 ? 6 : width - 6, height - 6);
  }
}

async function expectRingWaiting(app) {
  await expect(app.button('Mark today’s prayer')).toBeInViewport();
  await expect.poll(() => lastOf(app, 'screen')).toBe('may sleep');
}

test('200 quick taps offline lose no bead, outlast a kill, and end at the ring', async ({
  newApp,
  server,
}) => {
  const app = await newApp({ hasTouch: true });
  await app.signIn(await server.member({ tradition: 'islam' }));
  await app.goOffline();
  await app.tap('Pray now');
  await expect(padOf(app)).toHaveAccessibleName(/^0 of 33, Subḥānallāh/);
  expect(await lastOf(app, 'screen')).toBe('kept awake');

  await tapQuickly(app, 200);
  await expect(padOf(app)).toHaveAccessibleName(/^0 of 33, Subḥānallāh, 2 rounds complete/);
  await expect(app.text('of 33')).toHaveCount(0);
  const phrase = [...Array(32).fill('bead'), 'run'];
  const round = [...phrase, ...phrase, ...phrase, 'round'];
  expect(await app.happenings('haptic')).toEqual([...round, ...round]);

  await app.tap('Undo a bead');
  await expect(app.text('Lā ilāha illallāh')).toBeVisible();
  await app.button('Undo a bead').click({ clickCount: 12 });
  await app.inspect('pray-tasbih');
  await app.restart();
  await app.tap('Pray now');
  await expect(padOf(app)).toHaveAccessibleName(/^21 of 33, Allāhu akbar, 1 round complete/);

  await app.tap('Finish');
  await expectRingWaiting(app);
  await app.hold();
});

test('the rosary names the day’s mystery, and any count has a limit', async ({
  newApp,
  server,
}) => {
  const app = await newApp({ hasTouch: true });
  const member = await server.member({ tradition: 'christianity' });
  await app.signIn(member);
  await app.tab('Explore');
  await app.tap(/^Pray now, /);
  await pick(app, 'Beads');
  await tapQuickly(app, 23);
  await expect(padOf(app)).toHaveAccessibleName(/^4 of 10, Hail Mary/);
  await expect(app.text(`Second ${mysteriesOn(member.today)} Mystery`)).toBeVisible();
  await app.inspect('pray-rosary');

  await app.tap('Choose your beads: Rosary');
  await pick(app, 'Any count');
  await app.tap('Change the count');
  await app.field('Beads in a round').fill('10001');
  await app.tap('Save');
  await expect(app.text('Enter a whole number from 1 to 10,000.')).toBeVisible();
  await app.field('Beads in a round').fill('7');
  await app.tap('Save');
  await expect(app.button('Save')).toBeHidden();
  await tapQuickly(app, 10);
  await expect(padOf(app)).toHaveAccessibleName(/^3 of 7, 1 round complete/);
  await app.inspect('pray-any-count');
  await app.tap('Start over');
  await app.tap('Clear the count');
  await expect(padOf(app)).toHaveAccessibleName('0 of 7, Count a bead');

  await app.tap('Choose your beads: Any count');
  await pick(app, 'Rosary');
  await expect(padOf(app)).toHaveAccessibleName(/^4 of 10, Hail Mary/);
  await app.tap('Finish');
  await expectRingWaiting(app);
});

test('the timer says when a locked phone would stay silent, and rings at its end', async ({
  app,
  server,
}) => {
  await app.signIn(await server.member({ tradition: 'buddhism' }), { notifications: 'blocked' });
  await app.tap('Pray now');
  await pick(app, '10 min');
  await app.inspect('pray-timer');
  await app.button('Begin').dblclick({ delay: 30 });
  await expect(app.text('Notifications are off')).toBeVisible();
  await app.setClock(Date.now() + 200_000);
  await app.inspect('pray-timer-blocked');
  await app.tap('Allow');
  expect(await app.happenings('alarmSettings')).toEqual(['blocked']);
  await app.control('notifications', 'allowed');
  await app.resume();
  await expect(app.text('Notifications are off')).toBeHidden();
  const alarm = await lastOf(app, 'alarm');

  await app.restart();
  await app.button('Timer running').waitFor();
  await app.inspect('today-timer-running');
  await app.tap('Timer running');
  await expect(app.page.getByRole('timer')).toHaveAccessibleName('Under 7 minutes left');
  await app.setClock(alarm.at - 1500);
  await expect(app.text('Your time is complete')).toBeVisible();
  expect(await app.happenings('bell')).toHaveLength(1);
  await app.inspect('pray-timer-ended');
  await app.tap('Go to the ring');
  await expectRingWaiting(app);
});

test('the member’s own guide steps through offline, and no locked guide is offered', async ({
  app,
  server,
}) => {
  const guide = await server.read('guides/islam-beginner');
  const { guides } = await server.read('catalogue/content');
  const pages = stepsOf(guide.bodyMarkdown).length;
  await app.signIn(await server.member({ tradition: 'islam' }));
  await app.page.waitForFunction(() => JSON.stringify(localStorage).includes('bodyMarkdown'));
  await app.goOffline();
  await app.tap('Pray now');
  await pick(app, 'Guide');
  await app.button('Next').click({ clickCount: 13 });
  await app.inspect('pray-guide');

  await app.restart();
  await app.tap('Pray now');
  await expect(app.text(`Page 14 of ${pages}`)).toBeVisible();
  await app.button('Next').click({ clickCount: pages - 14 });
  await app.tap('Go to the ring');
  await expectRingWaiting(app);

  await app.tap('Pray now');
  await expect(app.text(`Page 1 of ${pages}`)).toBeVisible();
  await app.tap(`Choose a guide: ${guide.title}`);
  const offered = app.page.getByRole('radiogroup', { name: 'Choose a guide' }).getByRole('radio');
  await expect(offered).toHaveCount(
    guides.filter(one => !one.premium && GUIDE_KINDS.includes(one.kind)).length,
  );
  await expect(offered.first()).toContainText(guide.title);
  await offered.last().click();
  await expect(app.button('Try again')).toBeVisible();
  await app.goOnline();
  await expect(app.text(/^Page 1 of/)).toBeVisible();
});
