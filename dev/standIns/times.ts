import type { TimesDevice } from '../../libs/ports/times';
import { cities } from '../../src/services/cities';

export const timesStandIns: TimesDevice = { cities };
