import type { BadgeHue } from '../../common/palette';
import type { MomentId } from '../../domain/schedule/moment';
import type { IconName } from './Icon';

const BEFORE_DAWN = { icon: 'star-four-points-outline', hue: 'night' } as const;
const MORNING = { icon: 'weather-sunset-up', hue: 'violet' } as const;
const MIDDAY = { icon: 'white-balance-sunny', hue: 'amber' } as const;
const AFTERNOON = { icon: 'weather-sunny', hue: 'coral' } as const;
const EVENING = { icon: 'weather-sunset-down', hue: 'rose' } as const;
const NIGHT = { icon: 'weather-night', hue: 'night' } as const;

export const PRAYER_BADGES: Record<MomentId, { icon: IconName; hue: BadgeHue }> = {
  fajr: MORNING,
  dhuhr: MIDDAY,
  asr: AFTERNOON,
  maghrib: EVENING,
  isha: NIGHT,
  shacharit: MORNING,
  mincha: AFTERNOON,
  maariv: NIGHT,
  candles: { icon: 'candle', hue: 'amber' },
  havdalah: { icon: 'creation', hue: 'blue' },
  lauds: MORNING,
  sext: MIDDAY,
  vespers: EVENING,
  compline: NIGHT,
  brahmaMuhurta: BEFORE_DAWN,
  pratahSandhya: MORNING,
  madhyahnaSandhya: MIDDAY,
  sayamSandhya: EVENING,
  morningChanting: MORNING,
  eveningChanting: EVENING,
  amritVela: BEFORE_DAWN,
  rehras: EVENING,
  sohila: NIGHT,
  chohai: MORNING,
  yuhai: EVENING,
  zaoke: MORNING,
  wanke: EVENING,
  morningIncense: MORNING,
  eveningIncense: EVENING,
  sunrisePause: MORNING,
  middayPause: MIDDAY,
  sunsetPause: EVENING,
};
