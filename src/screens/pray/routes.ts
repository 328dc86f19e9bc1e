import { route, type ParamsOf } from '../../../libs/core/route';
import { PrayNowScreen } from './PrayNowScreen';

export const routes = {
  PrayNow: route(() => PrayNowScreen, { title: 'pray.title', modal: true, swipeable: true }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
