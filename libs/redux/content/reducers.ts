import type { Persistence } from '../persistence';
import { contentSlice } from './contentSlice';

export const contentReducers = ({ cached }: Persistence) => ({ content: cached(contentSlice) });
