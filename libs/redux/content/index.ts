import type { Feature, StateOf } from '../core/feature';
import type { RootState, Task } from '../core/types';
import { selectIsPremium } from '../member/selectors';
import { contentSlice, premiumTextDropped } from './contentSlice';

const slices = [contentSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

const selectHasUnpaidText = (state: RootState) =>
  !selectIsPremium(state) &&
  [...state.content.quotes, ...state.content.guides].some(item => item.premium);

const dropUnpaidText: Task = ({ observe, dispatch }) =>
  observe(selectHasUnpaidText, has => has && dispatch(premiumTextDropped()));

export const contentFeature: Feature = { slices, tasks: [dropUnpaidText] };
