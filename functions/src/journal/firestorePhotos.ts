import { randomBytes } from 'node:crypto';
import * as v from 'valibot';
import { collection } from '../../../libs/domain/collection';
import { PHOTO_MAX_BYTES } from '../../../libs/domain/journal/photo';
import { docOf, parseSnapshot, readDoc } from '../core/collections';
import type { ServerContext } from '../core/feature';
import { signedLinks } from './signedLinks';

// A Firestore document holds just under 1 MiB.
const CHUNK_BYTES = 900_000;
const CHUNKS = Math.ceil(PHOTO_MAX_BYTES / CHUNK_BYTES);

const photoChunks = collection(
  'photoChunks',
  v.object({ bytes: v.custom<Uint8Array>(ArrayBuffer.isView) }),
);

/** Its `photoLinks` document holds the key that signs links to photos. */
export const serverSecrets = collection('server', v.object({ secret: v.string() }));

/** Keeps photos in documents that no client can read. */
export function firestorePhotos({ db, now }: ServerContext, functionsUrl: string) {
  const chunksOf = (key: string) =>
    Array.from({ length: CHUNKS }, (_, index) => docOf(db, photoChunks, `${key}.${index}`));

  // One commit sets or clears every chunk, so a reader never gets half a photo.
  async function put(key: string, file: Uint8Array) {
    const batch = db.batch();
    chunksOf(key).forEach((ref, index) => {
      const bytes = file.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      if (bytes.length > 0) {
        batch.set(ref, { bytes });
      } else {
        batch.delete(ref);
      }
    });
    await batch.commit();
  }

  async function read(key: string) {
    const snapshots = await db.getAll(...chunksOf(key));
    const chunks = snapshots.flatMap(chunk => parseSnapshot(photoChunks, chunk) ?? []);
    return chunks.length ? Buffer.concat(chunks.map(chunk => chunk.bytes)) : null;
  }

  // Made on first use, so that a deployment has no secret to set up.
  const readOrMakeSecret = () =>
    db.runTransaction(async transaction => {
      const ref = docOf(db, serverSecrets, 'photoLinks');
      const saved = (await readDoc(ref, transaction))?.secret;
      const secret = saved ?? randomBytes(32).toString('hex');
      if (!saved) {
        transaction.create(ref, { secret });
      }
      return secret;
    });

  let knownSecret: string | undefined;
  const { getUrl, servePhoto } = signedLinks({
    functionsUrl,
    now,
    read,
    secret: async () => (knownSecret ??= await readOrMakeSecret()),
  });

  return {
    photoStore: { put, getUrl, delete: (key: string) => put(key, Buffer.alloc(0)) },
    servePhoto,
  };
}
