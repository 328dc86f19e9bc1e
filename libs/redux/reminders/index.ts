import * as v from 'valibot';
import { reminderSettingsSchema } from '../../domain/reminders/settings';
import type { Feature, StateOf } from '../core/feature';
import { whileInApp } from '../member/whileInApp';
import { selectChosenSettings } from '../times/settings';
import { askOnNewPhone, readAccess } from './access';
import { leaveActivityToTheApp } from './activity';
import { keepRemindersPlanned } from './planning';
import { remindersSlice } from './remindersSlice';
import { refillAndTell } from './wakeUp';

const slices = [remindersSlice];

declare module '../core/types' {
  interface RootState extends StateOf<typeof slices> {}
}

export const remindersFeature: Feature = {
  slices,
  tasks: [whileInApp(readAccess, keepRemindersPlanned)],
  foregroundTasks: [askOnNewPhone, leaveActivityToTheApp],
  onWakeUp: refillAndTell,
  exportData: async ({ getState }) => ({
    reminders: v.parse(v.partial(reminderSettingsSchema), selectChosenSettings(getState())),
  }),
  async afterSignOut({ services: { reminders } }) {
    await Promise.all([reminders.replaceAll([]), reminders.showActivity(null)]);
  },
};
