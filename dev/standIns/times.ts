import type { TimesDevice } from '../../libs/ports/times';

export const timesStandIns: TimesDevice = {};
