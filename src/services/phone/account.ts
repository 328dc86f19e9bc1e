import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { AccountDevice } from '../../../libs/ports/account';
import { refused } from '../../../libs/ports/errors';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

function writing(write: () => void) {
  try {
    write();
  } catch (error) {
    throw refused('noSpace', error);
  }
}

export const accountDevice: AccountDevice = {
  files: {
    create(name) {
      const file = new File(exportsFolder(), name);
      writing(() => file.create({ intermediates: true, overwrite: true }));
      return {
        append: bytes => writing(() => file.write(bytes, { append: true })),
        // The file has to outlast this call: on Android the chosen app reads it after the sheet has closed.
        share: mimeType => shareAsync(file.uri, { mimeType }),
      };
    },
    async clear() {
      const folder = exportsFolder();
      if (folder.exists) {
        folder.delete();
      }
    },
  },
};
