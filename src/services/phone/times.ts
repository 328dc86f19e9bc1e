import type { TimesDevice } from '../../../libs/ports/times';
import { cities } from '../cities';
import { compass } from './compass';

export const timesDevice: TimesDevice = { cities, compass };
