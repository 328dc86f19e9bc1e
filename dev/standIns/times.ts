import type { Compass, TimesDevice } from '../../libs/ports/times';
import { control, record } from '../controls';

const heading = control<string>(
  'heading',
  'Compass (magnetic heading)',
  ['0', '90', '118', '359', 'no sensor'],
  true,
);

const compass: Compass = {
  watchHeading({ next, error }) {
    function tell() {
      const degrees = parseFloat(heading.get());
      return Number.isFinite(degrees) ? next(degrees) : error?.('no sensor');
    }
    record('compass', 'started');
    tell();
    const stop = heading.watch(tell);
    return () => {
      stop();
      record('compass', 'stopped');
    };
  },
};

export const timesStandIns: Omit<TimesDevice, 'cities'> = { compass };
