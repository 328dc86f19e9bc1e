import { strToU8 } from 'fflate';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import { asStored, type PhotoToExport } from '../../domain/account/photos';
import { getPhotoUrls, MAX_PHOTO_URLS } from '../../domain/journal/endpoints';
import { MINUTE_MS } from '../../domain/localDate';
import type { Thunk } from '../core/types';

const DOWNLOADS_AT_ONCE = 4;
const DOWNLOAD_LIMIT_MS = 45_000;
const ATTEMPTS = 2;
// A tenth slower than the endpoint allows.
const CALL_GAP_MS = (1.1 * MINUTE_MS) / getPhotoUrls.perMinute;

interface Receiver {
  signal: AbortSignal;
  receive(photo: PhotoToExport, jpeg: Uint8Array): void;
}

/** Null if the server answered, but not with the photo. */
async function download(url: string | null | undefined, signal: AbortSignal) {
  const response = url ? await fetch(url, { signal }) : null;
  return response?.ok ? new Uint8Array(await response.arrayBuffer()) : null;
}

/** Hands over each photo that can be had, holding only a few at a time. It skips the others. */
export const fetchPhotos =
  (photos: PhotoToExport[], { signal, receive }: Receiver): Thunk<Promise<void>> =>
  async (_dispatch, _getState, { backend, services, account }) => {
    const limit = pLimit(DOWNLOADS_AT_ONCE);
    let gap: Promise<unknown> = Promise.resolve();

    /** Gives the photos that did not come, and whether the server answered for any. */
    async function attempt(batch: PhotoToExport[]) {
      await gap;
      gap = new Promise(resolve => setTimeout(resolve, CALL_GAP_MS, null));
      const refs = batch.map(({ reflectionId, photoKey }) => ({ reflectionId, photoKey }));
      const urls = await backend.call(getPhotoUrls, refs).catch(() => []);
      const left = new Set(batch);
      let answered = false;
      async function fetchOne(photo: PhotoToExport, index: number) {
        const [outcome] = await Promise.allSettled([
          pTimeout(download(urls[index], signal), { milliseconds: DOWNLOAD_LIMIT_MS }),
        ]);
        answered ||= outcome.status === 'fulfilled';
        if (outcome.status === 'fulfilled' && outcome.value) {
          receive(photo, outcome.value);
          left.delete(photo);
        }
      }
      await Promise.all(
        batch.slice(0, urls.length).map((photo, index) => limit(fetchOne, photo, index)),
      );
      return { left: [...left], answered };
    }

    const onServer: PhotoToExport[] = [];
    for (const photo of photos) {
      const unsent = await services.unsentPhotos.read(account.uid, photo.photoKey);
      if (unsent) {
        receive(photo, strToU8(atob(unsent), true));
      } else {
        onServer.push(asStored(photo));
      }
    }

    // Once the connection is gone, the rest would only time out one after another.
    for (let answered = true; answered && onServer.length > 0;) {
      let left = onServer.splice(0, MAX_PHOTO_URLS);
      // Each attempt gets fresh links, since they last only a minute.
      for (let tries = 0; tries < ATTEMPTS && left.length > 0 && !signal.aborted; tries++) {
        ({ left, answered } = await attempt(left));
      }
    }
  };
