import { route, type ParamsOf } from '../../../libs/core/route';
import { RemindersScreen } from './RemindersScreen';

export const routes = {
  Reminders: route(() => RemindersScreen, { title: 'reminders.title' }),
};

declare module '../../../libs/core/route' {
  interface RouteParams extends ParamsOf<typeof routes> {}
}
