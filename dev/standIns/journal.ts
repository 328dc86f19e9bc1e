import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { JournalDevice } from '../../libs/ports/journal';
import { createPictures } from '../../src/services/phone/pictures';
import { control, record } from '../controls';
import { DrawnViewfinder } from './DrawnViewfinder';

const answer = control('cameraAnswer', 'Camera prompt', [
  'granted',
  'denied',
  'blocked',
  'unavailable',
]);

// The browser's Cache Storage stands for the phone's documents folder.
const folderName = (uid: string) => `unsent-photos:${uid}`;
const folderOf = (uid: string) => caches.open(folderName(uid));

async function read(uid: string, key: string) {
  const file = await (await folderOf(uid)).match(key);
  return file ? file.text() : null;
}

export const journalStandIns: JournalDevice = {
  camera: {
    requestAccess: async () => answer.get(),
    hasAccess: async () => answer.get() === 'granted',
    openSettings: async () => record('openSettings', 'camera'),
  },
  Viewfinder: DrawnViewfinder,
  // The real picker and encoder.
  pictures: createPictures({
    decode: async uri => uri,
    // Only the library's browser build has `extent`.
    async layOnWhite(image) {
      const { width, height } = image;
      const context = ImageManipulator.manipulate(image).extent({
        width,
        height,
        backgroundColor: 'white',
      });
      return (await (await context.renderAsync()).saveAsync({ format: SaveFormat.PNG })).uri;
    },
    discard: uri => URL.revokeObjectURL(uri),
  }),
  unsentPhotos: {
    read,
    write: async (uid, key, base64) => (await folderOf(uid)).put(key, new Response(base64)),
    async list(uid) {
      // Opening a folder would create it.
      const files = (await caches.has(folderName(uid))) ? (await folderOf(uid)).keys() : [];
      return (await files).map(({ url }) => url.slice(url.lastIndexOf('/') + 1));
    },
    uriOf: async (uid, key) => `data:image/jpeg;base64,${await read(uid, key)}`,
    async remove(uid, key) {
      await (await folderOf(uid)).delete(key);
    },
    async removeAll(uid) {
      await caches.delete(folderName(uid));
    },
  },
};
