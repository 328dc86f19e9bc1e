import type { Feature, StateOf } from '../core/feature';
import { during } from '../core/tasks';
import { selectMemberInApp } from '../member/selectors';
import { endOnTime } from './endOnTime';
import { praySlice, selectSitting } from './praySlice';

const slices = [praySlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

export const prayFeature: Feature = {
  slices,
  tasks: [during(selectMemberInApp, endOnTime)],
  exportData: async ({ getState }) => ({ prayNow: selectSitting(getState()) }),
  afterSignOut: ({ services }) => services.timerAlarm.clear(),
};
