import { photoOutagePath } from '../../dev/functions/journal';
import { giveReflections, samplePhoto } from '../../dev/sample/reflections';
import { getPhotoUrl, putPhoto, saveReflection } from '../../libs/domain/journal/endpoints';
import { beginReflection, openToday, ownedIn, savedTexts, written } from '../support/journal';
import { expect, test } from '../support/journey';
import {
  clearPicture,
  cornersOf,
  drawPicture,
  lookAt,
  SECRET_PLACE,
  withCameraMetadata,
} from '../support/pictures';

const shownPhoto = app =>
  app.page.getByAltText('The photo with this reflection').filter({ visible: true }).last();

const expectPhotoOfWidth = (app, width) =>
  expect(shownPhoto(app)).toHaveJSProperty('naturalWidth', width);

const filesOnPhone = (app, { uid }) =>
  app.page.evaluate(
    async folder => (await (await caches.open(folder)).keys()).length,
    `unsent-photos:${uid}`,
  );

async function choose(app, buffer, { mimeType = 'image/jpeg', button = 'Choose photo' } = {}) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap(button);
  await (await chooser).setFiles({ name: 'picture', mimeType, buffer });
}

/** Saves, and gives the bytes as they left the phone. */
async function saveAndCatchUpload(app) {
  const upload = app.page.waitForRequest(request => request.postData()?.includes('"putPhoto"'));
  await app.tap('Save');
  return Buffer.from((await upload).postDataJSON().data.input.jpeg, 'base64');
}

async function begin(app, server, controls) {
  const member = await server.member();
  await app.signIn(member, controls);
  await openToday(app, member);
  await beginReflection(app, 'Morning light.');
  return member;
}

test('a sideways camera picture leaves the phone upright, resized and without its place', async ({
  app,
  server,
}) => {
  const member = await begin(app, server);
  await choose(app, Buffer.from('A letter, not a picture.'));
  await expect(app.text('That file isn’t a picture')).toBeVisible();
  await expect(app.field('Your reflection')).toHaveValue('Morning light.');

  await choose(
    app,
    withCameraMetadata(await drawPicture(app.page, { width: 4032, height: 3024 }), 6),
  );
  await expectPhotoOfWidth(app, 1200);
  const sent = await saveAndCatchUpload(app);
  expect(await lookAt(app.page, sent)).toEqual({ width: 1200, height: 1600, red: ['top right'] });
  expect([sent.includes('Exif'), sent.includes(SECRET_PLACE)]).toEqual([false, false]);

  await expect.poll(() => filesOnPhone(app, member)).toBe(0);
  await app.restart();
  await openToday(app, member);
  await expectPhotoOfWidth(app, 1200);
});

test('a PNG becomes a JPEG that is never enlarged and never over 2 MB', async ({ app, server }) => {
  const png = { type: 'image/png', mimeType: 'image/png' };
  await begin(app, server);
  await choose(app, await drawPicture(app.page, { width: 300, height: 200, ...png }), png);
  await expectPhotoOfWidth(app, 300);
  const small = await saveAndCatchUpload(app);
  expect(small.toString('hex', 0, 3)).toBe('ffd8ff');
  expect(await lookAt(app.page, small)).toEqual({ width: 300, height: 200, red: ['top left'] });

  await app.tap('Edit reflection');
  const noise = await drawPicture(app.page, { width: 1600, height: 1600, noise: true, ...png });
  await choose(app, noise, png);
  await expectPhotoOfWidth(app, 1600);
  expect(noise.length).toBeGreaterThan(2_000_000);
  expect((await saveAndCatchUpload(app)).length).toBeLessThanOrEqual(2_000_000);
});

test('a transparent PNG is laid on white', async ({ app, server }) => {
  await begin(app, server);
  await choose(app, await clearPicture(app.page), { mimeType: 'image/png' });
  await expectPhotoOfWidth(app, 300);
  expect(await cornersOf(app.page, await saveAndCatchUpload(app))).toMatchObject({
    pixels: Array(16).fill(255),
  });
});

test('a photo from another device appears on a day that is kept open', async ({ app, server }) => {
  const member = await server.member();
  await app.signIn(member);
  await openToday(app, member);
  const reflection = written(member, { photoKey: 'from-the-tablet' });
  await server.call(member.uid, saveReflection, reflection);
  await expect(app.text(/hasn’t arrived|isn’t available/)).toBeVisible();
  await app.inspect('day-photo-coming');
  await server.call(member.uid, putPhoto, {
    reflectionId: reflection.id,
    photoKey: reflection.photoKey,
    jpeg: samplePhoto().toString('base64'),
  });
  await expectPhotoOfWidth(app, 960);
});

test('the shutter waits for the camera to start', async ({ app, server }) => {
  await begin(app, server, { cameraSession: 'is still starting' });
  await app.tap('Take photo');
  await expect(app.button('Take the photo')).toBeDisabled();
  await app.control('cameraSession', 'starts');
  await expect(app.button('Take the photo')).toBeEnabled();
});

test('a refused camera has ways out, and the words outlast it', async ({ app, server }) => {
  const member = await begin(app, server, { cameraAnswer: 'denied' });
  await app.tap('Take photo');
  await expect(app.button('Allow camera')).toBeVisible();
  await choose(app, samplePhoto(), { button: 'Choose from library' });
  await expectPhotoOfWidth(app, 960);

  await app.control('cameraAnswer', 'blocked');
  await app.tap('Take photo');
  await app.tap('Open Settings');
  expect(await app.happenings('openSettings')).toEqual(['camera']);
  await app.inspect('camera-blocked');
  await app.control('cameraAnswer', 'granted');
  await app.resume();
  await app.inspect('camera');
  await app.tap('Take the photo');
  await expectPhotoOfWidth(app, 1200);
  await expect(app.field('Your reflection')).toHaveValue('Morning light.');
  await app.inspect('editor-photo');
  await expect.poll(() => filesOnPhone(app, member)).toBe(1);

  await app.tap('Remove photo');
  await expect.poll(() => filesOnPhone(app, member)).toBe(0);
});

test('an unreachable store keeps the text, and the photo is retried after a restart', async ({
  app,
  server,
}) => {
  const member = await begin(app, server);
  const outage = server.db.doc(photoOutagePath(member.uid));
  await outage.set({});
  await choose(app, samplePhoto());
  await expectPhotoOfWidth(app, 960);
  await app.tap('Save');
  await expect(app.text('Photo waiting to upload')).toBeVisible();
  expect(await savedTexts(server, member)).toEqual(['Morning light.']);

  await app.restart();
  await openToday(app, member);
  await expectPhotoOfWidth(app, 960);
  await app.tap('Retry the photo upload');
  await app.inspect('day-photo-waiting');
  await outage.delete();
  await app.resume();
  await expect.poll(() => filesOnPhone(app, member)).toBe(0);
  await expect(app.text('Photo waiting to upload')).toHaveCount(0);
  const [{ id, photoKey }] = await ownedIn(server, 'reflections', member);
  const { url } = await server.call(member.uid, getPhotoUrl, { reflectionId: id, photoKey });
  expect((await fetch(url)).status).toBe(200);
});

test('a screen left open past its link gets a fresh one for the full view', async ({
  app,
  server,
}) => {
  const member = await server.member();
  await giveReflections(server, member.uid, [{ photo: true }]);
  await app.signIn(member);
  let expired;
  await app.page.route('**/photo?*', route => {
    expired ??= route.request().url();
    return route.request().url() === expired ? route.fulfill({ status: 403 }) : route.continue();
  });
  await openToday(app, member);
  await expectPhotoOfWidth(app, 960);
  await expect(shownPhoto(app)).not.toHaveAttribute('src', expired);

  expired = await shownPhoto(app).getAttribute('src');
  await app.tap('View photo full screen');
  await expect(app.page.getByRole('heading', { name: 'Photo' })).toBeVisible();
  await expectPhotoOfWidth(app, 960);
  await app.inspect('photo');

  const { width } = await shownPhoto(app).boundingBox();
  await shownPhoto(app).dblclick();
  await expect.poll(async () => (await shownPhoto(app).boundingBox()).width).toBe(width * 2.5);
});
