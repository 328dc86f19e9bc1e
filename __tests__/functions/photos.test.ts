import { randomUUID } from 'node:crypto';
import { giveReflections, samplePhoto } from '../../dev/sample/reflections';
import { firestorePhotos } from '../../functions/src/journal/firestorePhotos';
import { eraseJournal } from '../../functions/src/journal/erase';
import {
  deleteReflection,
  getPhotoUrl,
  putPhoto,
  saveReflection,
} from '../../libs/domain/journal/endpoints';
import { PHOTO_MAX_BYTES } from '../../libs/domain/journal/photo';
import { HOUR_MS } from '../../libs/domain/localDate';
import { daily, edited, ownedIn, savedTexts, written } from '../support/journal';
import { withCameraMetadata } from '../support/pictures';
import { testServer } from '../support/server';

jest.mock('firebase-functions/logger');

const server = testServer(deps => firestorePhotos(deps, 'http://127.0.0.1'));
afterEach(() => jest.restoreAllMocks());

const refOf = ({ id, photoKey }) => ({ reflectionId: id, photoKey });
const upload = ({ uid }, reflection, jpeg = samplePhoto()) =>
  server.call(uid, putPhoto, { ...refOf(reflection), jpeg: jpeg.toString('base64') });
const remove = ({ uid }, { id, revisions }) =>
  server.call(uid, deleteReflection, { id, revisions });
const failOnce = method =>
  jest.spyOn(server.photoStore, method).mockRejectedValueOnce(new Error('Unreachable'));

async function storedBytes({ uid }) {
  const { docs } = await server.db.collection('photoChunks').get();
  return docs.filter(chunk => chunk.id.startsWith(uid)).map(chunk => chunk.get('bytes'));
}

async function memberAwaitingPhoto() {
  const member = await server.member();
  const reflection = written(member, { photoKey: randomUUID(), shared: true });
  await server.call(member.uid, saveReflection, reflection);
  return [member, reflection];
}

test('a photo is stored without its metadata, and its key is not on the post', async () => {
  const [member, reflection] = await memberAwaitingPhoto();
  await upload(member, reflection, withCameraMetadata(samplePhoto()));
  expect(await storedBytes(member)).toEqual([samplePhoto()]);
  const posts = JSON.stringify(await ownedIn(server, 'feedPosts', member));
  expect(posts).toContain(reflection.text);
  expect(posts).not.toContain(reflection.photoKey);
});

test('only the owner gets a link or uploads, and only for a key that a reflection holds', async () => {
  const [member, reflection] = await memberAwaitingPhoto();
  const other = await server.member();
  const noPhoto = { failure: 'refused', reason: 'noPhoto' };
  await expect(server.call(other.uid, getPhotoUrl, refOf(reflection))).rejects.toMatchObject(
    noPhoto,
  );
  await expect(upload(other, reflection)).rejects.toMatchObject(noPhoto);
  await expect(upload(member, { ...reflection, photoKey: 'spare' })).rejects.toMatchObject(noPhoto);
  expect(await server.call(member.uid, getPhotoUrl, refOf(reflection))).toHaveProperty('url');
});

function tooWide() {
  const jpeg = samplePhoto();
  jpeg.writeUInt16BE(1_601, jpeg.indexOf('ffc0', 'hex') + 7);
  return jpeg;
}

const withEmptySegments = () =>
  Buffer.concat([
    samplePhoto().subarray(0, 2),
    Buffer.alloc(1_600_000, 'ffe00002', 'hex'),
    samplePhoto().subarray(2),
  ]);

test.each([
  ['a JPEG of 400,000 empty segments', withEmptySegments(), 'notPicture'],
  ['text', Buffer.from('A letter.'), 'notPicture'],
  ['nothing', Buffer.alloc(0), 'notPicture'],
  ['a JPEG cut off in its header', samplePhoto().subarray(0, 100), 'notPicture'],
  ['a side of 1,601 pixels', tooWide(), 'tooLarge'],
  ['a byte too many', Buffer.concat([samplePhoto()], PHOTO_MAX_BYTES + 1), 'tooLarge'],
])('%s is refused', async (_what, file, reason) => {
  const [member, reflection] = await memberAwaitingPhoto();
  await expect(upload(member, reflection, file)).rejects.toMatchObject({ reason });
});

test('an unreachable store is no refusal, so the phone tries again', async () => {
  const [member, reflection] = await memberAwaitingPhoto();
  failOnce('put');
  await expect(upload(member, reflection)).rejects.toMatchObject({ failure: 'unreachable' });
});

test('an edit keeps the bytes; replacing the photo or deleting its reflection removes them', async () => {
  const [member, original] = await memberAwaitingPhoto();
  await upload(member, original);
  const reworded = edited(original, { text: 'Reworded.' });
  await server.call(member.uid, saveReflection, reworded);
  expect(await storedBytes(member)).toHaveLength(1);

  const replaced = edited(reworded, { photoKey: randomUUID() });
  await server.call(member.uid, saveReflection, replaced);
  await upload(member, replaced);
  expect(await storedBytes(member)).toHaveLength(1);
  await remove(member, replaced);
  expect([await storedBytes(member), await ownedIn(server, 'photoChecks', member)]).toEqual([
    [],
    [],
  ]);
});

describe('a photo replaced during an outage of the store', () => {
  async function replacedTwice() {
    const [member, original] = await memberAwaitingPhoto();
    await upload(member, original);
    let latest = original;
    for (const photoKey of [randomUUID(), randomUUID()]) {
      latest = edited(latest, { photoKey });
      await server.call(member.uid, saveReflection, latest);
      failOnce('put');
      await expect(upload(member, latest)).rejects.toThrow();
    }
    return { member, original, latest };
  }

  test('stays, and can be seen, until the new one arrives', async () => {
    const { member, original, latest } = await replacedTwice();
    server.setTime(Date.now() + HOUR_MS);
    await server.runJob('sweepPhotos');
    expect(await storedBytes(member)).toHaveLength(1);
    expect(await server.call(member.uid, getPhotoUrl, refOf(original))).toHaveProperty('url');

    const newer = Buffer.concat([samplePhoto(), Buffer.from('newer')]);
    await upload(member, latest, newer);
    expect(await storedBytes(member)).toEqual([newer]);
  });

  test.each([
    ['deleted', remove],
    [
      'left with no photo',
      ({ uid }, latest) => server.call(uid, saveReflection, edited(latest, { photoKey: null })),
    ],
  ])('goes when its reflection is %s', async (_how, change) => {
    const { member, latest } = await replacedTwice();
    await change(member, latest);
    expect(await storedBytes(member)).toEqual([]);
  });
});

test('a photo whose reflection is deleted during the upload does not stay', async () => {
  const [member, reflection] = await memberAwaitingPhoto();
  const { put } = server.photoStore;
  jest.spyOn(server.photoStore, 'put').mockImplementationOnce(async (...args) => {
    await remove(member, reflection);
    await put(...args);
  });
  await upload(member, reflection);
  expect(await storedBytes(member)).toEqual([]);
});

test('bytes that the store failed to delete are swept up later', async () => {
  const [member, reflection] = await memberAwaitingPhoto();
  await upload(member, reflection);
  failOnce('delete');
  await remove(member, reflection);
  expect(await savedTexts(server, member)).toEqual([]);
  expect(await storedBytes(member)).toHaveLength(1);

  server.setTime(Date.now() + HOUR_MS);
  await server.runJob('sweepPhotos');
  expect(await storedBytes(member)).toEqual([]);
});

test('erasing leaves nothing of a member, though cut off once, and all of anyone else', async () => {
  const [member, other] = [await server.member(), await server.member()];
  const [deleted] = await giveReflections(server, member.uid, [...daily(205), { photo: true }]);
  await giveReflections(server, other.uid, [{ photo: true }]);
  await remove(member, deleted);
  await server.db.doc(`users/${member.uid}`).delete();

  failOnce('delete');
  await expect(eraseJournal(server, member.uid)).rejects.toThrow('Unreachable');
  await eraseJournal(server, member.uid);
  for (const name of [
    'reflections',
    'deletedReflections',
    'journals',
    'photoChunks',
    'photoChecks',
  ]) {
    const { docs } = await server.db.collection(name).get();
    expect(JSON.stringify(docs.map(left => [left.id, left.get('userId')]))).not.toContain(
      member.uid,
    );
  }
  expect(await savedTexts(server, other)).toHaveLength(1);
  expect(await storedBytes(other)).toHaveLength(1);
});
