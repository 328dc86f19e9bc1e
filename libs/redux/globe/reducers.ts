import type { Persistence } from '../persistence';
import { globeSlice } from './globeSlice';

export const globeReducers = ({ cached }: Persistence) => ({ globe: cached(globeSlice) });
