import { expect } from './journey';

/** All that the phone has stored, with the names of its photo folders, as one text. */
export const onPhone = app =>
  app.page.evaluate(async () => JSON.stringify([{ ...localStorage }, await caches.keys()]));

export async function leave(app, way) {
  await app.openSettings('Account');
  await app.tap(new RegExp(`^${way},`));
  await app.inspect(way.toLowerCase().replace(' ', '-'));
  await app.tap(way);
  await expect(app.button('Create account')).toBeVisible();
}

export async function confirmDeletion(app) {
  await app.tap('Delete my account');
  await app.tap('Delete for good');
}
