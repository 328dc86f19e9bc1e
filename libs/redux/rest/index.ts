import type { Feature } from '../core/feature';
import { sendRestChanges } from './changes';
import { selectRestChanges } from './selectors';

export const restFeature: Feature = {
  senders: [sendRestChanges],
  exportData: async ({ getState }) => ({ rest: selectRestChanges(getState()) }),
};
