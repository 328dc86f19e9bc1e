import type { Persistence } from '../persistence';

export const journalReducers = (_persistence: Persistence) => ({});
