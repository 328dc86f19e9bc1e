import type { Draft } from '../../domain/journal/draft';
import { getPhotoUrl } from '../../domain/journal/endpoints';
import type { PhotoRef } from '../../domain/journal/photo';
import { storedPhotoOf } from '../../domain/journal/reflection';
import { refused } from '../../ports/errors';
import { keptPrefix } from '../core/storage/keys';
import type { RootState, Task, Thunk } from '../core/types';
import { draftChanged } from './draftsSlice';
import { photosLane } from './lanes';
import {
  selectConfirmedReflection,
  selectDraft,
  selectEveryDraft,
  selectIsPhotoUnsent,
  selectUnsentChange,
  selectUnsentPhotoKeys,
} from './selectors';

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

/** A draft's new photo that the server waits for, though the outbox knows nothing of it. */
function isStranded(state: RootState, { reflectionId, photoKey, newPhoto }: Draft) {
  const saved = newPhoto && selectConfirmedReflection(state, reflectionId);
  return (
    saved &&
    saved.photoKey === photoKey &&
    storedPhotoOf(saved) !== photoKey &&
    !selectUnsentChange(state, reflectionId) &&
    !photosLane.selectWaiting(state).some(upload => upload.photoKey === photoKey)
  );
}

/** A save can reach the server and, through a kill or a full disk, not the phone's own storage. */
export const sendStrandedPhotos: Task = ({ observe, dispatch }) => {
  const tried = new Set<string | null>();
  return observe(
    state =>
      selectEveryDraft(state).find(draft => !tried.has(draft.photoKey) && isStranded(state, draft)),
    draft => {
      if (draft?.photoKey) {
        const { reflectionId, photoKey } = draft;
        tried.add(photoKey);
        dispatch(photosLane.queue(reflectionId, { reflectionId, photoKey }));
      }
    },
  );
};

/** Removes a file when the last thing that needed it lets go. */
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

/** Removes the files that a kill left behind. A failure leaves them for the next launch. */
export const sweepPhotoFiles: Task = ({
  services: { unsentPhotos, storage },
  account,
  getState,
}) => {
  const isStray = (photoKey: string) => !selectIsPhotoUnsent(getState(), photoKey);
  async function sweep() {
    const strays = (await unsentPhotos.list(account.uid)).filter(isStray);
    if (strays.length === 0) {
      return;
    }
    // The store lacks any work that could not be read this time, so the disk is searched too.
    const keys = (await storage.getAllKeys()).filter(key =>
      key.startsWith(keptPrefix(account.uid)),
    );
    const kept = (await Promise.all(keys.map(key => storage.getItem(key)))).join();
    for (const photoKey of strays.filter(key => !kept.includes(key))) {
      await unsentPhotos.remove(account.uid, photoKey);
    }
  }
  sweep().catch(() => {});
};
