import { route } from '../../../libs/core/route';
import { GlobeScreen } from './GlobeScreen';

export const routes = { Globe: route(GlobeScreen, { title: 'globe.title' }) };
