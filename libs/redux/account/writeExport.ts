import type { PhotoToExport } from '../../domain/account/photos';
import type { OutgoingFile } from '../../ports/account';
import { refused } from '../../ports/errors';
import type { Thunk } from '../core/types';
import { selectToday } from '../member/selectors';
import { fetchPhotos } from './fetchPhotos';
import { gatherArchive } from './gatherArchive';
import { readableJournal } from './readableJournal';
import { zipWriter } from './zip';

export interface PhotoCount {
  saved: number;
  total: number;
}

export interface Export {
  file: OutgoingFile;
  photos: PhotoCount;
}

/** Streams everything into one zip. One that fails or is cancelled leaves no file. */
export const writeExport =
  (signal: AbortSignal, onPhotos: (count: PhotoCount) => void): Thunk<Promise<Export>> =>
  async (dispatch, getState, { services: { files } }) => {
    await files.clear();
    const file = files.create(`daywick-${selectToday(getState())}.zip`);
    const zip = zipWriter(bytes => {
      if (signal.aborted) {
        throw refused('canceled');
      }
      file.append(bytes);
    });
    const paths = new Map<string, string>();
    let count: PhotoCount = { saved: 0, total: 0 };

    async function savePhotos(photos: PhotoToExport[]) {
      const missing = new Set(photos.map(({ photoKey }) => photoKey));
      function recount() {
        count = { saved: photos.length - missing.size, total: photos.length };
        onPhotos(count);
      }
      function receive({ photoKey, path }: PhotoToExport, jpeg: Uint8Array) {
        if (zip.addPhoto(path, jpeg)) {
          paths.set(photoKey, path);
          missing.delete(photoKey);
          recount();
        }
      }
      recount();
      await dispatch(fetchPhotos(photos, { signal, receive }));
      return paths;
    }

    // At once, since by the time that this export notices, the next may have begun its own file.
    signal.addEventListener('abort', files.clear);
    try {
      const archive = await dispatch(gatherArchive({ signal, savePhotos }));
      zip.addText('journal.txt', readableJournal(archive));
      zip.addText('daywick.json', JSON.stringify(archive, null, 2));
      zip.end();
      return { file, photos: count };
    } catch (error) {
      if (!signal.aborted) {
        await files.clear();
      }
      throw error;
    } finally {
      signal.removeEventListener('abort', files.clear);
    }
  };
