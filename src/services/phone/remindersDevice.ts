import type { RemindersDevice } from '../../../libs/ports/reminders';
import { PhoneTimePicker } from './PhoneTimePicker';
import { reminders } from './reminders';

export const remindersDevice: RemindersDevice = { reminders, TimePicker: PhoneTimePicker };
