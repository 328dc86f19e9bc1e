import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/journey';

test('onboarding keeps its button in place and fits the tradition, as Explore then does', async ({
  app,
}) => {
  await app.open();
  await app.tap('Create account');
  const email = `${randomUUID()}@example.test`;
  await app.enterCredentials({ email, password: 'long enough' }, 'Create account');
  await app.field('Display name').fill('Miriam');
  const place = await app.button('Continue').boundingBox();
  await app.button('Continue').dblclick({ delay: 30 });

  await app.page.getByRole('radio', { name: 'Judaism' }).click();
  expect(await app.button('Continue').boundingBox()).toEqual(place);
  await app.tap('Continue');
  await expect(app.text('candle lighting and the direction of Jerusalem')).toBeVisible();
  expect(await app.button('Allow location').boundingBox()).toEqual(place);
  await app.tap('Back');
  await app.page.getByRole('radio', { name: 'Islam' }).click();
  await app.tap('Continue');
  await expect(app.text('the direction of Mecca')).toBeVisible();

  await app.tap(/^Time zone/);
  await app.field('Search by city or country').fill('India');
  await app.page.getByRole('radio').first().click();
  await expect(app.button('Time zone, Kolkata')).toBeVisible();
  await app.tap('Not now');
  await expect(app.text('Light your first flame')).toBeVisible();

  await app.tab('Explore');
  const tools = app.button(/^(Globe|Prayer Times|Compass|Guides),/);
  await expect(tools).toHaveText([/Globe/, /Prayer Times/, /Compass/, /Guides/]);
  await app.inspect('explore-own');
  expect(await app.everShown()).not.toMatch(/Your phone is on|0 days/);
});
