import type { Feature, StateOf } from '../core/feature';
import { retryOnReconnect } from '../core/tasks';
import { draftsSlice } from './draftsSlice';
import { browsingSlice, journalSlice } from './journalSlices';
import { releasePhotoFiles } from './photos';
import { catchUp, liveSummary } from './reading';
import { sendChanges, sendPhotos } from './sending';

const slices = [journalSlice, browsingSlice, draftsSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

export const journalFeature: Feature = {
  slices,
  senders: [sendChanges, sendPhotos],
  tasks: [releasePhotoFiles],
  foregroundTasks: [retryOnReconnect(liveSummary), catchUp],
  afterSignOut: ({ services }) => services.pictures.clearCache(),
  afterDeletion: ({ services, account }) => services.unsentPhotos.removeAll(account.uid),
};
