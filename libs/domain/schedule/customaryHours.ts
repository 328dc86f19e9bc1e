import { DAY_MS, MINUTE_MS } from '../localDate';
import type { Tradition } from '../member';
import { daylightOn, hourOfDay } from '../times/sun';
import { minuteBefore, MOMENTS, type Schedule } from './moment';

type ByCustom = Exclude<Tradition, 'islam' | 'judaism'>;

/** Whether the tradition's hours are a custom that Daywick places by the sun, and not a rule. */
export const isByCustom = (tradition: Tradition): tradition is ByCustom =>
  tradition !== 'islam' && tradition !== 'judaism';

// Day and night each have twelve hours, which stretch with the season. A watch is three of them.
const LAST_WATCH = -3;
const SUNRISE = 0;
const NOON = 6;
const SUNSET = 12;
const SECOND_WATCH = 15;
const MUHURTA = 12 / 15;

const HOURS: Record<(typeof MOMENTS)[ByCustom][number], number> = {
  lauds: SUNRISE,
  sext: NOON,
  vespers: SUNSET,
  compline: SECOND_WATCH,
  brahmaMuhurta: SUNRISE - 2 * MUHURTA,
  pratahSandhya: SUNRISE,
  madhyahnaSandhya: NOON,
  sayamSandhya: SUNSET,
  morningChanting: SUNRISE,
  eveningChanting: SUNSET,
  amritVela: LAST_WATCH,
  rehras: SUNSET,
  sohila: SECOND_WATCH,
  chohai: SUNRISE,
  yuhai: SUNSET,
  zaoke: SUNRISE,
  wanke: SUNSET,
  morningIncense: SUNRISE,
  eveningIncense: SUNSET,
  sunrisePause: SUNRISE,
  middayPause: NOON,
  sunsetPause: SUNSET,
};

export const customaryHours =
  (tradition: ByCustom): Schedule =>
  (date, { place }) => {
    const sun = daylightOn(date, place);
    const nightHour = (DAY_MS - (sun.sunset - sun.sunrise)) / 12;
    return MOMENTS[tradition].map(id => {
      const byDay = Math.min(Math.max(HOURS[id], SUNRISE), SUNSET);
      const exact = hourOfDay(byDay, sun) + (HOURS[id] - byDay) * nightHour;
      return {
        id,
        name: id,
        at: minuteBefore(exact + MINUTE_MS / 2),
        date,
        estimated: sun.estimated,
      };
    });
  };
