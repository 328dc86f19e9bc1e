import { GlobeScreen } from '../../screens/Globe/GlobeScreen';
import { route } from '../route';

export const globeRoutes = { Globe: route(GlobeScreen, { title: 'globe.title' }) };
