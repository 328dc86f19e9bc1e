import type { Feature } from '../core/feature';
import { askOnNewPhone, keepRemindersPlanned } from './reminders';

export const remindersFeature: Feature = {
  foregroundTasks: [keepRemindersPlanned, askOnNewPhone],
  afterSignOut: ({ services }) => services.reminders.replaceAll([]),
};
