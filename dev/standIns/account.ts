import type { AccountDevice } from '../../libs/ports/account';

/** A download stands in for the system's share sheet. */
export const accountStandIns: AccountDevice = {
  files: {
    async share({ name, mimeType, text }) {
      const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      URL.revokeObjectURL(href);
    },
    clear: async () => {},
  },
};
