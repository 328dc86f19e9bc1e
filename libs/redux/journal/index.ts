import type { Feature, StateOf } from '../core/feature';
import { retryOnReconnect } from '../core/tasks';
import { draftsSlice } from './draftsSlice';
import { browsingSlice, journalSlice } from './journalSlices';
import { releasePhotoFiles } from './photos';
import { fillFirstPage, followChanges, liveSummary } from './queries';
import { resendWithPremium } from './resending';
import { sendChanges, sendPhotos } from './sending';
import { tidyDrafts } from './writing';

const slices = [journalSlice, browsingSlice, draftsSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

export const journalFeature: Feature = {
  slices,
  senders: [sendChanges, sendPhotos],
  tasks: [releasePhotoFiles],
  foregroundTasks: [retryOnReconnect(liveSummary), followChanges, fillFirstPage, resendWithPremium],
  // An editor that was killed while open leaves an unchanged copy of its reflection.
  beforeSignOut: ({ dispatch }) => dispatch(tidyDrafts()),
  afterSignOut: ({ services }) => services.pictures.clearCache(),
  afterDeletion: ({ services, account }) => services.unsentPhotos.removeAll(account.uid),
};
