import { moved, tabled, yearly, type Rule } from './rule';

const southeast = { branches: ['southeastAsian'], varies: 'region' } as const;
const south = { branches: ['southAsian'], varies: 'region' } as const;
const east = { branches: ['eastAsian'] } as const;
const japan = { branches: ['japanese'] } as const;
const tibet = { branches: ['tibetan'], varies: 'region' } as const;

export const BUDDHIST_DAYS = [
  { id: 'maghaPuja', on: tabled('maghaPuja'), ...southeast },
  { id: 'vesak', on: tabled('visakha'), ...southeast },
  { id: 'asalhaPuja', on: tabled('asalha'), ...southeast },
  {
    id: 'vassa',
    on: moved(tabled('asalha'), 1),
    until: tabled('pavarana'),
    season: true,
    ...southeast,
  },
  { id: 'pavarana', on: tabled('pavarana'), ...southeast },

  { id: 'vesak', on: tabled('buddhaPurnima'), ...south },
  { id: 'asalhaPuja', on: tabled('guruPurnima'), ...south },
  {
    id: 'vassa',
    on: moved(tabled('guruPurnima'), 1),
    until: tabled('ashvinaPurnima'),
    season: true,
    ...south,
  },
  { id: 'pavarana', on: tabled('ashvinaPurnima'), ...south },

  { id: 'parinirvana', on: tabled('secondFullMoon'), ...east },
  { id: 'guanyin', on: tabled('guanyin'), ...east },
  { id: 'buddhasBirthday', on: tabled('buddhasBirthday'), varies: 'region', ...east },
  { id: 'ullambana', on: tabled('ghostFestival'), ...east },
  { id: 'bodhiDay', on: tabled('laba'), ...east },

  { id: 'parinirvana', on: yearly('02-15'), ...japan },
  { id: 'higan', on: moved(tabled('shunbun'), -3), days: 7, season: true, ...japan },
  { id: 'buddhasBirthday', on: yearly('04-08'), ...japan },
  { id: 'obon', on: yearly('08-13'), days: 4, varies: 'region', ...japan },
  { id: 'higan', on: moved(tabled('shubun'), -3), days: 7, season: true, ...japan },
  { id: 'bodhiDay', on: yearly('12-08'), ...japan },

  { id: 'losar', on: tabled('losar'), days: 3, ...tibet },
  { id: 'chotrulDuchen', on: tabled('chotrulDuchen'), ...tibet },
  { id: 'sagaDawa', on: tabled('sagaDawa'), ...tibet },
  { id: 'chokhorDuchen', on: tabled('chokhorDuchen'), ...tibet },
  { id: 'lhababDuchen', on: tabled('lhababDuchen'), ...tibet },
] as const satisfies Rule[];
