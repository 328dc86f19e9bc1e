import 'dayjs/locale/es.js';
import account from './account.json';
import calendar from './calendar.json';
import cities from './cities.json';
import common from './common.json';
import community from './community.json';
import content from './content.json';
import countries from './countries.json';
import errors from './errors.json';
import formats from './formats.json';
import globe from './globe.json';
import groups from './groups.json';
import holyDays from './holyDays.json';
import journal from './journal.json';
import language from './language.json';
import leaderboard from './leaderboard.json';
import legal from './legal.json';
import lock from './lock.json';
import pray from './pray.json';
import premium from './premium.json';
import reminders from './reminders.json';
import rest from './rest.json';
import requests from './requests.json';
import settings from './settings.json';
import system from './system.json';
import times from './times.json';
import today from './today.json';
import traditions from './traditions.json';
import zones from './zones.json';

export const es = {
  account,
  calendar,
  cities,
  common,
  community,
  content,
  countries,
  errors,
  formats,
  globe,
  groups,
  holyDays,
  journal,
  language,
  leaderboard,
  legal,
  lock,
  pray,
  premium,
  reminders,
  rest,
  requests,
  settings,
  system,
  times,
  today,
  traditions,
  zones,
};
