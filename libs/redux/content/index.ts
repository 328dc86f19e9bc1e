import type { Feature, StateOf } from '../core/feature';
import type { RootState, Task } from '../core/types';
import { selectIsPremium } from '../member/selectors';
import { bookmarksLane, bookmarksSlice, catchUpOnBookmarks, exportBookmarks } from './bookmarks';
import { contentSlice, premiumTextDropped } from './contentSlice';

const slices = [contentSlice, bookmarksSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

const selectHasUnpaidText = (state: RootState) =>
  !selectIsPremium(state) &&
  [...state.content.quotes, ...state.content.favourites, ...state.content.guides].some(item => item.premium);

const dropUnpaidText: Task = ({ observe, dispatch }) =>
  observe(selectHasUnpaidText, has => has && dispatch(premiumTextDropped()));

export const contentFeature: Feature = { slices, senders: [bookmarksLane.sender], tasks: [dropUnpaidText], foregroundTasks: [catchUpOnBookmarks], exportData: exportBookmarks };
