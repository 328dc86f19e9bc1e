import { getPhotoUrl } from '../../domain/journal/endpoints';
import type { PhotoRef } from '../../domain/journal/photo';
import { refused } from '../../ports/errors';
import type { Task, Thunk } from '../core/types';
import { draftChanged } from './draftsSlice';
import { selectDraft, selectIsPhotoUnsent, selectUnsentPhotoKeys } from './selectors';

export const attachPhoto =
  (draftId: string, uri: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { services: { pictures, unsentPhotos, newId }, account, saveNow }) => {
    const photoKey = newId();
    await unsentPhotos.write(account.uid, photoKey, await pictures.reencode(uri)).catch(error => {
      throw refused('noSpace', error);
    });
    if (selectDraft(getState(), draftId)) {
      dispatch(draftChanged({ id: draftId, photoKey, newPhoto: true }));
      await saveNow();
    } else {
      await unsentPhotos.remove(account.uid, photoKey);
    }
  };

/** Where a photo can be read now: its file while it is unsent, and after that a fresh link. */
export const locatePhoto =
  (photo: PhotoRef): Thunk<Promise<string>> =>
  async (_dispatch, getState, { services, backend, account }) =>
    selectIsPhotoUnsent(getState(), photo.photoKey)
      ? services.unsentPhotos.uriOf(account.uid, photo.photoKey)
      : (await backend.call(getPhotoUrl, photo)).url;

/**
 * Removes a file when the last thing that needed it lets go. It never sweeps the folder:
 * a file that nothing here names may belong to a draft that storage failed to read this time.
 */
export const releasePhotoFiles: Task = ({ services, account, observe, getState, saveNow }) => {
  async function release(photoKey: string) {
    await saveNow();
    if (!selectIsPhotoUnsent(getState(), photoKey)) {
      await services.unsentPhotos.remove(account.uid, photoKey);
    }
  }

  let needed: string[] = [];
  return observe(selectUnsentPhotoKeys, keys => {
    Promise.allSettled(needed.filter(key => !keys.includes(key)).map(release));
    needed = keys;
  });
};
