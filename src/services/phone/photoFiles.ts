import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { UnsentPhotos } from '../../../libs/ports/journal';

// On Android the picker leaves a second copy of the original, which it does not report.
const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';
const EXTENSION = '.jpg';

// Documents, because the system may empty the cache. Found anew each time, because iOS moves it on an update.
const folderOf = (uid: string) => new Directory(Paths.document, 'unsent-photos', uid);
const fileOf = (uid: string, key: string) => new File(folderOf(uid), key + EXTENSION);

function removeIfThere(entry: File | Directory) {
  if (entry.exists) {
    entry.delete();
  }
}

export const unsentPhotos: UnsentPhotos = {
  async write(uid, key, base64) {
    folderOf(uid).create({ intermediates: true, idempotent: true });
    fileOf(uid, key).write(base64, { encoding: 'base64' });
  },
  async read(uid, key) {
    const file = fileOf(uid, key);
    return file.exists ? file.base64() : null;
  },
  async list(uid) {
    const folder = folderOf(uid);
    return folder.exists ? folder.list().map(({ name }) => name.replace(EXTENSION, '')) : [];
  },
  uriOf: async (uid, key) => fileOf(uid, key).uri,
  remove: async (uid, key) => removeIfThere(fileOf(uid, key)),
  removeAll: async uid => removeIfThere(folderOf(uid)),
};

/** Removes a copy that the picker, camera or encoder made, which may still say where it was taken. */
export function discardTemporary(uri: string) {
  // An Android file manager can hand over the member's own file instead of a copy.
  const isCopy = Platform.OS === 'ios' || uri.startsWith(Paths.cache.uri);
  try {
    if (isCopy) {
      removeIfThere(new File(uri));
    }
    Paths.cache
      .list()
      .filter(entry => entry.name.startsWith(PICKER_COPY_PREFIX))
      .forEach(removeIfThere);
  } catch {
    // The system empties these folders in its own time, and the photo must not fail for it.
  }
}
