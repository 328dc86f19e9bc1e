import type { Feature, StateOf } from '../core/feature';
import { loadOnce } from '../core/liveQuery';
import { retryOnReconnect } from '../core/tasks';
import type { RootState, Task } from '../core/types';
import { selectIsPremium } from '../member/selectors';
import { bookmarksLane, bookmarksSlice, catchUpOnBookmarks, exportBookmarks } from './bookmarks';
import { loadCatalogue } from './catalogue';
import { contentSlice, premiumTextDropped } from './contentSlice';
import { contentLanguage } from './language';

const slices = [contentSlice, bookmarksSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

const selectHasUnpaidText = (state: RootState) =>
  !selectIsPremium(state) &&
  [...state.content.quotes, ...state.content.favourites, ...state.content.guides].some(item => item.premium);

const dropUnpaidText: Task = ({ observe, dispatch }) =>
  observe(selectHasUnpaidText, has => has && dispatch(premiumTextDropped()));

/** The catalogue's new revisions then bring each guide afresh as it is opened. Quotes carry every language. */
const followLanguage = retryOnReconnect(
  loadOnce(async (dispatch, getState) => {
    const { catalogue, language } = getState().content;
    if (catalogue && language !== contentLanguage()) {
      await dispatch(loadCatalogue);
    }
  }),
);

export const contentFeature: Feature = { slices, senders: [bookmarksLane.sender], tasks: [dropUnpaidText], foregroundTasks: [catchUpOnBookmarks, followLanguage], exportData: exportBookmarks };
