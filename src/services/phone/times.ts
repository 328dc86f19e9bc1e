import type { TimesDevice } from '../../../libs/ports/times';

export const timesDevice: TimesDevice = {};
