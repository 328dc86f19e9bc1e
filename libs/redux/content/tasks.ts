import { selectIsPremium } from '../practice/member';
import type { SessionTasks, Task } from '../session/tasks';
import type { RootState } from '../store';
import { premiumTextDropped } from './contentSlice';

const selectHoldsUnpaidText = (state: RootState) =>
  !selectIsPremium(state) &&
  [...state.content.quotes, ...state.content.guides].some(item => item.premium);

const dropUnpaidText: Task = ({ observe, dispatch }) =>
  observe(selectHoldsUnpaidText, holds => holds && dispatch(premiumTextDropped()));

export const contentTasks: SessionTasks = { always: [dropUnpaidText] };
