import { range } from '../../dev/sample/members';
import { expect, test } from '../support/journey';

const flameStates = app =>
  app.page.getByTestId('flame').evaluate(flame => flame.getAnimations().map(one => one.playState));

test('the flame breathes only while it is lit and in view, and the quote follows the hold', async ({
  app,
  server,
}) => {
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.signIn(await server.member({ prayedDaysAgo: [1, 2] }));
  const quote = app.page.getByRole('heading', { name: 'Daily quote' });
  await expect(app.button('Mark today’s prayer')).toBeInViewport({ ratio: 1 });
  await expect(quote).toBeVisible();
  expect(await flameStates(app)).toEqual([]);

  await app.hold();
  await expect.poll(async () => (await quote.boundingBox()).y).toBeLessThan(400);
  await expect(app.button('Add reflection')).toBeInViewport({ ratio: 1 });
  await expect.poll(() => flameStates(app)).toEqual(['running']);
  await app.resume();
  await expect(app.button('Today’s prayer is marked')).toBeInViewport({ ratio: 1 });
  await app.tab('Calendar');
  await expect.poll(() => flameStates(app)).not.toContain('running');
});

test('with reduced motion the flame stands still', async ({ newApp, server }) => {
  const app = await newApp({ reducedMotion: 'reduce' });
  await app.signIn(await server.member({ prayedDaysAgo: [0] }));
  await expect(app.text('Your first flame is lit')).toBeVisible();
  expect(await flameStates(app)).toEqual([]);
});

test('the hundredth day brings one card, which shares only the count', async ({ app, server }) => {
  await app.signIn(await server.member({ tradition: 'sikhism', prayedDaysAgo: range(1, 99) }));
  await app.expectStreak(99);
  await app.inspect('today-99');
  expect(await app.everShown()).not.toContain('A milestone');

  await app.hold();
  await expect(app.text(/^You’ve kept your flame for 100 days in a row\.$/)).toBeVisible();
  await expect(app.page.getByTestId('spark')).toHaveCount(3);
  await app.inspect('today-100');
  await app.tap('Share this milestone');
  await expect
    .poll(() => app.happenings('share'))
    .toEqual(['I’ve kept a prayer streak of 100 days with Daywick.']);
  await app.tap('Close this milestone');
  await expect(app.text('A milestone')).toHaveCount(0);
});
