import type { Persistence } from '../persistence';
import { draftsSlice } from './draftsSlice';
import { browsingSlice, journalSlice } from './journalSlices';
import { photosStalledSlice } from './photosStalledSlice';

export const journalReducers = ({ cached, kept }: Persistence) => ({
  journal: cached(journalSlice),
  journalBrowsing: browsingSlice.reducer,
  drafts: kept(draftsSlice),
  photosStalled: photosStalledSlice.reducer,
});
