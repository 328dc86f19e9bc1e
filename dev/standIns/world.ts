import { DAY_MS, HOUR_MS, isTimeZone } from '../../libs/domain/localDate';
import type { Clock, Signal } from '../../libs/ports/device';
import { basics } from '../../src/services/phone/basics';
import { control, type Control } from '../controls';

const UNITS: Record<string, number> = { d: DAY_MS, h: HOUR_MS, s: 1000 };

const clockShift = control<string>(
  'clock',
  'Phone’s clock (a shift, or a date and time)',
  ['now', '+1h', '+1d', '-1d'],
  true,
);
/** The app corrects its clock by the server's, so travelling in time takes both. */
export const serverClock = control('serverClock', 'Server’s clock', [
  'real',
  'agrees with the phone',
]);
const zone = control<string>(
  'timeZone',
  'Time zone',
  ['own', 'Pacific/Honolulu', 'Europe/London', 'Pacific/Auckland'],
  true,
);
const hours = control('hours', 'Clock style', ['own', '24-hour']);
export const network = control('network', 'Network', ['online', 'offline']);

let shiftMs = 0;
clockShift.watch(text => {
  const [, amount, unit = ''] = /^([+-]?[\d.]+)([dhs])$/.exec(text) ?? [];
  shiftMs = amount
    ? Math.round(Number(amount) * (UNITS[unit] ?? 0))
    : Date.parse(text) - Date.now() || 0;
});

export const clock: Clock = {
  ...basics.clock,
  now: () => Date.now() + shiftMs,
  timeZone: () => (isTimeZone(zone.get()) ? zone.get() : basics.clock.timeZone()),
  uses24Hours: () => hours.get() === '24-hour' || basics.clock.uses24Hours(),
};

/** True while the control is at its first option. */
export function signalFrom(source: Control): Signal {
  return {
    watch(listener) {
      const tell = () => listener(source.get() === source.options[0]);
      tell();
      return source.watch(tell);
    },
  };
}

/** True while both are, so that the real world and a control can each say no. */
export function bothSignals(...signals: [Signal, Signal]): Signal {
  return {
    watch(listener) {
      const values = signals.map(() => true);
      const stops = signals.map((signal, index) =>
        signal.watch(value => {
          values[index] = value;
          listener(values.every(Boolean));
        }),
      );
      return () => stops.forEach(stop => stop());
    },
  };
}
