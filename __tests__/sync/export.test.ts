import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { giveReflections, samplePhoto } from '../../dev/sample/reflections';
import { purge } from '../../functions/src/account';
import { firestorePhotos } from '../../functions/src/journal/firestorePhotos';
import { getPhotoUrls, saveReflection } from '../../libs/domain/journal/endpoints';
import { refused } from '../../libs/ports/errors';
import { deleteOwnAccount } from '../../libs/redux/account/deletion';
import { writeExport } from '../../libs/redux/account/writeExport';
import { hideProgress } from '../../libs/redux/groups/hiding';
import { selectGroupIds } from '../../libs/redux/groups/selectors';
import { attachPhoto } from '../../libs/redux/journal/photos';
import { draftFor } from '../../libs/redux/journal/writing';
import { LOOPBACK } from '../../scripts/support/project';
import { mentionsOf } from '../support/everyFeature';
import { openExport } from '../support/export';
import { groupOf } from '../support/groups';
import { daily, writeOn, written } from '../support/journal';
import { allSent, eventually, testPhones } from '../support/phone';
import { isolatedProject } from '../support/project';

// The emulated functions have the fake photo store. So these phones talk to a project of their
// own, whose handlers run here on the release's store.
let mockProject;
jest.mock('firebase/app', () => {
  const real = jest.requireActual('firebase/app');
  const initializeApp = (options, name) =>
    real.initializeApp({ ...options, projectId: mockProject.projectId }, name);
  return { ...real, initializeApp };
});
jest.mock('../../src/services/firebase/calls', () => ({
  callAs: (_functions, uid) => (endpoint, input) => mockProject.call(uid, endpoint, input),
}));

const world = testPhones();
const photoFunction = createServer((request, response) => server.servePhoto(request, response));
let server;

beforeAll(async () => {
  await once(photoFunction.listen(0, LOOPBACK), 'listening');
  const address = `http://${LOOPBACK}:${photoFunction.address().port}`;
  server = mockProject = isolatedProject(deps => firestorePhotos(deps, address));
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => {
  photoFunction.close().closeAllConnections();
  return server.db.terminate();
});

// Large enough for all three of the store's chunks.
const PHOTO = Buffer.concat([samplePhoto(), randomBytes(1_900_000)]);

async function exporter(sketches = []) {
  const member = await server.member({ premium: true });
  await world.auth.createUser({ uid: member.uid, email: member.email, password: member.password });
  await giveReflections(server, member.uid, sketches);
  const unsent = new Map();
  const pieces = [];
  const file = { append: bytes => pieces.push(bytes) };
  const phone = await world.phoneOf(member, {
    pictures: { reencode: async () => PHOTO.toString('base64'), clearCache() {} },
    files: { create: () => file, clear: async () => pieces.splice(0) },
    unsentPhotos: {
      write: async (_uid, key, base64) => unsent.set(key, base64),
      read: async (_uid, key) => unsent.get(key) ?? null,
      remove: async (_uid, key) => unsent.delete(key),
      removeAll: async () => unsent.clear(),
    },
  });
  async function run(signal = new AbortController().signal, onPhotos = () => {}) {
    const { photos: count } = await phone.dispatch(writeExport(signal, onPhotos));
    return { count, ...openExport(Buffer.concat(pieces)) };
  }
  const attach = () => phone.dispatch(attachPhoto(phone.dispatch(draftFor(member.today)).id));
  return { member, phone, unsent, pieces, file, run, attach };
}

test('a photo goes through upload, export and account deletion', async () => {
  const { member, phone, unsent, pieces, run, attach } = await exporter();
  await attach();
  await writeOn(phone, { text: 'Morning light.' });
  await allSent(phone);
  await eventually(() => expect(unsent.size).toBe(0));
  const chunks = (await mentionsOf(server, member.uid)).filter(path =>
    path.startsWith('photoChunks'),
  );
  expect(chunks).toHaveLength(3);

  const { json, journal, photos } = await run();
  const path = `photos/${member.today}.jpg`;
  expect(json.reflections).toMatchObject([{ text: 'Morning light.', hasPhoto: true, photo: path }]);
  expect(Object.keys(json)).toEqual(
    expect.arrayContaining(['rest', 'reminders', 'prayerRequests', 'bookmarks', 'prayNow']),
  );
  expect(journal).toContain(path);
  expect(photos[path].equals(PHOTO)).toBe(true);

  await phone.dispatch(deleteOwnAccount(member.password));
  await purge(server, server.features, member.uid);
  expect(await mentionsOf(server, member.uid)).toEqual([`deletions/${member.uid}`]);
  await eventually(() => expect(pieces).toHaveLength(0));
});

test('the member’s groups are listed, with an unsent choice to hide', async () => {
  const { member, phone, run } = await exporter();
  const group = await groupOf(server, [await server.member(), member]);
  await eventually(() => expect(phone.select(selectGroupIds)).toEqual([group.id]));
  phone.dispatch(hideProgress(group.id, true));
  expect((await run()).json.groups).toEqual([{ name: group.name, progressHidden: true }]);
  await allSent(phone);
});

test('unsent and draft photos are included, and one that never arrived is named', async () => {
  const { member, phone, run, attach } = await exporter();
  await server.call(
    member.uid,
    saveReflection,
    written(member, { photoKey: 'on-the-tablet', createdAt: 1 }),
  );
  jest.spyOn(server.photoStore, 'put').mockRejectedValue(new Error('Unreachable'));
  await attach();
  await writeOn(phone, { text: 'Unsent.' });
  await attach();

  const { count, json, journal, photos } = await run();
  expect(count).toEqual({ saved: 2, total: 3 });
  const [missing, ...included] = [...json.reflections, ...json.drafts];
  expect(missing).toMatchObject({ hasPhoto: true, photo: null });
  expect(included.map(({ photo }) => photos[photo].equals(PHOTO))).toEqual([true, true]);
  expect(journal.match(/couldn’t be added/g)).toHaveLength(1);
});

test('a replacement that is still on another device is missing, and the earlier photo is kept as such', async () => {
  const { member, run } = await exporter();
  const [saved] = await giveReflections(server, member.uid, [{ photo: true }]);
  const { revisions } = saved;
  const replaced = { ...saved, photoKey: 'on-the-tablet', revisions: [...revisions, 'second'] };
  await server.call(member.uid, saveReflection, written(member, replaced));

  const { count, json, photos } = await run();
  const earlierPhoto = `photos/${saved.localDate}-earlier.jpg`;
  expect(count).toEqual({ saved: 0, total: 1 });
  expect(json.reflections).toMatchObject([{ hasPhoto: true, photo: null, earlierPhoto }]);
  expect(Object.keys(photos)).toEqual([earlierPhoto]);
});

describe('with 25 photos', () => {
  const withPhotos = () => exporter(daily(25).map(sketch => ({ ...sketch, photo: true })));

  test('an expired link is renewed', async () => {
    const { run } = await withPhotos();
    jest
      .spyOn(server, 'servePhoto')
      .mockImplementationOnce((_request, response) => response.writeHead(403).end());
    expect(Object.keys((await run()).photos)).toHaveLength(25);
  });

  test('a connection that dies ends the fetching, and the words are still saved', async () => {
    const { run } = await withPhotos();
    const serve = jest.spyOn(server, 'servePhoto');
    const cutAfterTen = ({ saved }) =>
      saved === 10 && serve.mockImplementation(request => request.destroy());
    const { count, json } = await run(undefined, cutAfterTen);
    expect([count, json.reflections.length]).toEqual([{ saved: 10, total: 25 }, 25]);
    expect(serve).toHaveBeenCalledTimes(30);
  });

  test('cancelling or a full disk leaves no file', async () => {
    const { run, pieces, file } = await withPhotos();
    const exporting = new AbortController();
    await expect(
      run(exporting.signal, ({ saved }) => saved === 3 && exporting.abort()),
    ).rejects.toThrow('canceled');
    expect(pieces).toHaveLength(0);

    const fillDisk = () =>
      jest.spyOn(file, 'append').mockImplementation(() => {
        throw refused('noSpace');
      });
    await expect(run(undefined, ({ saved }) => saved === 3 && fillDisk())).rejects.toThrow(
      'noSpace',
    );
    expect(pieces).toHaveLength(0);
  });
});

test('nobody else is given a link', async () => {
  const [owner, other] = [await server.member(), await server.member()];
  const [{ id, photoKey }] = await giveReflections(server, owner.uid, [{ photo: true }]);
  expect(await server.call(other.uid, getPhotoUrls, [{ reflectionId: id, photoKey }])).toEqual([
    null,
  ]);
});
