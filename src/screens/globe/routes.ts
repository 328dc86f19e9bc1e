import { route, type ParamsOf } from '../../../libs/core/route';
import { GlobeScreen } from './GlobeScreen';

export const routes = {
  Globe: route(() => GlobeScreen, { title: 'globe.title', swipeable: true }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
