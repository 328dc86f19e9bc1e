import type { Tradition } from '../member';
import { customaryHours, isByCustom } from './customaryHours';
import { fivePrayers } from './fivePrayers';
import { jewishDay } from './jewishDay';
import type { Schedule } from './moment';

const BY_RULE = { islam: fivePrayers, judaism: jewishDay };

export const scheduleOf = (tradition: Tradition): Schedule =>
  isByCustom(tradition) ? customaryHours(tradition) : BY_RULE[tradition];
