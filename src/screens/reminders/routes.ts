import { route } from '../../../libs/core/route';
import { RemindersScreen } from './RemindersScreen';

export const routes = {
  Reminders: route(RemindersScreen, { title: 'times.reminders.title' }),
};
