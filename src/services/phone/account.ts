import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { AccountDevice } from '../../../libs/ports/account';

const exportsFolder = () => new Directory(Paths.cache, 'exports');

export const accountDevice: AccountDevice = {
  files: {
    // The copy has to outlast this call: on Android the chosen app reads it after the sheet has closed.
    async share({ name, mimeType, text }) {
      const file = new File(exportsFolder(), name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType });
    },
    async clear() {
      const folder = exportsFolder();
      if (folder.exists) {
        folder.delete();
      }
    },
  },
};
