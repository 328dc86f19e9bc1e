import type { Persistence } from '../persistence';
import { groupsSlice } from './groupsSlice';

export const groupsReducers = (persistence: Persistence) => ({
  groups: persistence.cached(groupsSlice),
});
