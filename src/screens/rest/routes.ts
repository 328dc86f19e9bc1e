import { route, type ParamsOf } from '../../../libs/core/route';
import { RestDaysScreen } from './RestDaysScreen';

export const routes = { RestDays: route(() => RestDaysScreen, { title: 'rest.title' }) };

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
