import type { TimesDevice } from '../../../libs/ports/times';
import { cities } from '../cities';
import { compass } from './compass';
import { PhoneTimePicker } from './PhoneTimePicker';
import { reminders } from './reminders';

export const timesDevice: TimesDevice = { cities, compass, reminders, TimePicker: PhoneTimePicker };
