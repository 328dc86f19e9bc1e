import type { TimesDevice } from '../../../libs/ports/times';
import { cities } from '../cities';

export const timesDevice: TimesDevice = { cities };
