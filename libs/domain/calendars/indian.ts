import { moved, tabled, yearly, type Rule } from './rule';

const almanac = { varies: 'almanac' } as const;

export const HINDU_DAYS = [
  { id: 'makarSankranti', on: tabled('makarSankranti'), ...almanac },
  { id: 'vasantPanchami', on: tabled('vasantPanchami'), ...almanac },
  { id: 'mahaShivaratri', on: tabled('mahaShivaratri'), ...almanac },
  { id: 'holi', on: tabled('holi'), ...almanac },
  { id: 'ugadi', on: tabled('ugadi'), ...almanac },
  {
    id: 'chaitraNavaratri',
    on: tabled('ugadi'),
    until: tabled('ramNavami'),
    season: true,
    ...almanac,
  },
  { id: 'ramNavami', on: tabled('ramNavami'), ...almanac },
  { id: 'hanumanJayanti', on: tabled('hanumanJayanti'), varies: 'region' },
  { id: 'rathYatra', on: tabled('rathYatra'), ...almanac },
  { id: 'guruPurnima', on: tabled('guruPurnima'), ...almanac },
  { id: 'rakshaBandhan', on: tabled('rakshaBandhan'), ...almanac },
  { id: 'janmashtami', on: tabled('janmashtami'), ...almanac },
  { id: 'ganeshChaturthi', on: tabled('ganeshChaturthi'), ...almanac },
  {
    id: 'pitruPaksha',
    on: tabled('pitruPaksha'),
    until: tabled('mahalaya'),
    season: true,
    ...almanac,
  },
  {
    id: 'navaratri',
    on: tabled('navaratri'),
    until: moved(tabled('dussehra'), -1),
    season: true,
    counted: true,
    ...almanac,
  },
  { id: 'dussehra', on: tabled('dussehra'), ...almanac },
  { id: 'diwali', on: tabled('diwali'), ...almanac },
  { id: 'chhath', on: tabled('chhath'), ...almanac },
  { id: 'gitaJayanti', on: tabled('gitaJayanti'), ...almanac },
] as const satisfies Rule[];

const nanakshahi = { varies: 'nanakshahi' } as const;

export const SIKH_DAYS = [
  { id: 'guruGobindSingh', on: tabled('guruGobindSingh'), ...nanakshahi },
  { id: 'maghi', on: tabled('maghi'), ...nanakshahi },
  { id: 'holaMohalla', on: tabled('holaMohalla'), ...nanakshahi },
  { id: 'sikhNewYear', on: yearly('03-14'), ...nanakshahi },
  { id: 'vaisakhi', on: tabled('vaisakhi'), ...nanakshahi },
  { id: 'guruArjan', on: tabled('guruArjan'), ...nanakshahi },
  { id: 'firstPrakash', on: tabled('firstPrakash'), ...nanakshahi },
  { id: 'bandiChhor', on: tabled('diwali'), ...nanakshahi },
  { id: 'gurgaddi', on: tabled('gurgaddi'), ...nanakshahi },
  { id: 'guruNanak', on: tabled('guruNanak') },
  { id: 'guruTeghBahadur', on: yearly('11-24'), ...nanakshahi },
  { id: 'sahibzade', on: yearly('12-21'), days: 7, season: true, ...nanakshahi },
] as const satisfies Rule[];
