import type { Feature, StateOf } from '../core/feature';
import { whileInApp } from '../member/whileInApp';
import { endOnTime } from './endOnTime';
import { praySlice, selectSitting } from './praySlice';

const slices = [praySlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

export const prayFeature: Feature = {
  slices,
  tasks: [whileInApp(endOnTime)],
  exportData: async ({ getState }) => ({ prayNow: selectSitting(getState()) }),
  afterSignOut: ({ services }) => services.timerAlarm.clear(),
};
