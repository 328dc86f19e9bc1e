import type { Feature, StateOf } from '../core/feature';
import { retryOnReconnect } from '../core/tasks';
import type { Task } from '../core/types';
import { draftsSlice } from './draftsSlice';
import { browsingSlice, journalSlice } from './journalSlices';
import { releasePhotoFiles, sendStrandedPhotos, sweepPhotoFiles } from './photos';
import { fillFirstPage, followChanges, liveSummary, saveAnniversaries } from './queries';
import { resendWithPremium } from './resending';
import { selectEveryDraft } from './selectors';
import { sendChanges, sendPhotos } from './sending';
import { tidyDrafts } from './writing';

const slices = [journalSlice, browsingSlice, draftsSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

// A kill can leave a draft that was saved, whose photo would read as uploading.
const dropSpentDrafts: Task = ({ dispatch, getState }) => {
  if (selectEveryDraft(getState()).length > 0) {
    dispatch(tidyDrafts());
  }
};

export const journalFeature: Feature = {
  slices,
  senders: [sendChanges, sendPhotos],
  tasks: [releasePhotoFiles, sweepPhotoFiles, sendStrandedPhotos, dropSpentDrafts],
  foregroundTasks: [
    retryOnReconnect(liveSummary),
    followChanges,
    fillFirstPage,
    saveAnniversaries,
    resendWithPremium,
  ],
  // An editor that was killed while open leaves an unchanged copy of its reflection.
  beforeSignOut: ({ dispatch }) => dispatch(tidyDrafts()),
  afterSignOut: ({ services }) => services.pictures.clearCache(),
  afterDeletion: ({ services, account }) => services.unsentPhotos.removeAll(account.uid),
};
