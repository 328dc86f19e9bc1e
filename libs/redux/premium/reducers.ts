import type { Persistence } from '../persistence';
import { premiumSlice } from './premiumSlice';

export const premiumReducers = ({ cached }: Persistence) => ({ premium: cached(premiumSlice) });
