import { archivedRequest } from '../../domain/requests/archive';
import { prayerRequests } from '../../domain/requests/request';
import type { Feature, StateOf } from '../core/feature';
import { selectPrayerList, sendRequestChange } from './list';
import { listSlice, requestsReceived } from './listSlice';
import { prayersSlice, sendPrayer } from './praying';

const slices = [listSlice, prayersSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

export const requestsFeature: Feature = {
  slices,
  senders: [sendRequestChange, sendPrayer],
  async exportData({ backend, account: { uid }, dispatch, getState }) {
    const saved = await backend.list(prayerRequests, { where: [['authorId', '==', uid]] });
    dispatch(requestsReceived(saved));
    return { prayerRequests: selectPrayerList(getState(), uid).map(archivedRequest).reverse() };
  },
};
