import type { Persistence } from '../persistence';
import { accessSlice } from './accessSlice';
import { timesSlice } from './timesSlice';

export const timesReducers = ({ cached }: Persistence) => ({
  times: cached(timesSlice),
  phoneAccess: accessSlice.reducer,
});
