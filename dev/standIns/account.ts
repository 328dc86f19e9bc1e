import type { AccountDevice } from '../../libs/ports/account';

/** A download stands in for the system's share sheet. */
export const accountStandIns: AccountDevice = {
  files: {
    create(name) {
      // A browser keeps blobs outside the page's memory.
      const pieces: Blob[] = [];
      return {
        append: bytes => pieces.push(new Blob([bytes.slice()])),
        async share(type) {
          const href = URL.createObjectURL(new Blob(pieces, { type }));
          Object.assign(document.createElement('a'), { href, download: name }).click();
          URL.revokeObjectURL(href);
        },
      };
    },
    clear: async () => {},
  },
};
