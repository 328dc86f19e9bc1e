import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { journalFakes } from '../../dev/functions/journal';
import { LOOPBACK } from '../../scripts/support/project';
import { firestorePhotos } from '../../functions/src/journal/firestorePhotos';
import { PHOTO_MAX_BYTES } from '../../libs/domain/journal/photo';
import { testServer } from '../support/server';

const server = testServer();
const statusOf = async url => (await fetch(url)).status;
const bytesAt = async url => Buffer.from(await (await fetch(url)).arrayBuffer());

describe.each([
  ['the release store', firestorePhotos],
  ['the fake', journalFakes],
])('%s', (_name, createAdapters) => {
  const http = createServer();
  let store;
  let key;

  beforeAll(async () => {
    await once(http.listen(0, LOOPBACK), 'listening');
    const functionsUrl = `http://${LOOPBACK}:${http.address().port}`;
    // Two instances, since the function that signs a link is not the one that serves it.
    store = createAdapters(server, functionsUrl).photoStore;
    http.on('request', createAdapters(server, functionsUrl).servePhoto);
  });
  beforeEach(() => {
    key = randomUUID();
    return store.put(key, Buffer.from('first'));
  });
  afterEach(() => store.delete(key));
  afterAll(() => {
    http.close();
  });

  test('gives back the largest photo byte for byte, and then a smaller one put over it', async () => {
    for (const size of [PHOTO_MAX_BYTES, 10]) {
      const photo = randomBytes(size);
      await store.put(key, photo);
      expect((await bytesAt(await store.getUrl(key))).equals(photo)).toBe(true);
    }
  });

  test('lets no cache keep a photo', async () => {
    const { headers } = await fetch(await store.getUrl(key));
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'private, no-store',
      'content-type': 'image/jpeg',
    });
  });

  test('honours a link for 60 seconds', async () => {
    const issuedAt = Date.now();
    server.setTime(issuedAt);
    const url = await store.getUrl(key);
    server.setTime(issuedAt + 59_999);
    expect(await statusOf(url)).toBe(200);
    server.setTime(issuedAt + 60_000);
    expect(await statusOf(url)).toBe(403);
    expect(await statusOf(await store.getUrl(key))).toBe(200);
  });

  test.each(['key', 'expires', 'signature'])(
    'refuses a link with another %s, or none',
    async part => {
      const url = new URL(await store.getUrl(key));
      url.searchParams.set(
        part,
        url.searchParams.get(part).replace(/.$/, last => (last === '0' ? '1' : '0')),
      );
      expect(await statusOf(url)).toBe(403);
      url.searchParams.delete(part);
      expect(await statusOf(url)).toBe(403);
    },
  );

  test('serves nothing after a delete, which can be repeated', async () => {
    const url = await store.getUrl(key);
    await store.delete(key);
    await store.delete(key);
    expect(await statusOf(url)).toBe(404);
  });
});
