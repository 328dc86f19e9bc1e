import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import type { ServerContext } from '../../functions/src/core/feature';
import type { JournalAdapters } from '../../functions/src/journal/adapters';
import { signedLinks } from '../../functions/src/journal/signedLinks';
import { DEMO_PROJECT, LOOPBACK, portsFrom } from '../../scripts/support/project';

const ports = () => portsFrom(process.env.DAYWICK_PORT);

// Inside the emulators `tmpdir()` is already the scratch folder. Either way this gives the same path.
export function photoFolder() {
  const scratch = `daywick-${ports().app}`;
  return join(tmpdir(), basename(tmpdir()) === scratch ? '' : scratch, 'photos');
}

/** While this document exists, the store takes no photo from that member. */
export const photoOutagePath = (uid: string) => `devPhotoOutages/${uid}`;

export function journalFakes(
  { db, now }: ServerContext,
  functionsUrl = `http://${LOOPBACK}:${ports().functions}/${DEMO_PROJECT}/us-central1`,
): JournalAdapters {
  const folder = photoFolder();
  const fileOf = (key: string) => join(folder, `${key}.jpg`);
  const { getUrl, servePhoto } = signedLinks({
    functionsUrl,
    now,
    secret: async () => 'only-for-the-emulators',
    read: key => readFile(fileOf(key)).catch(() => null),
  });
  return {
    servePhoto,
    photoStore: {
      async put(key, file) {
        const [uid = ''] = key.split('.');
        if ((await db.doc(photoOutagePath(uid)).get()).exists) {
          throw new Error('The photo store is unreachable');
        }
        await mkdir(folder, { recursive: true, mode: 0o700 });
        await writeFile(fileOf(key), file);
      },
      getUrl,
      delete: key => rm(fileOf(key), { force: true }),
    },
  };
}
