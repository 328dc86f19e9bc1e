import type { BadgeHue } from '../../common/palette';
import type { Prayer } from '../../domain/times/calculation';
import type { IconName } from './Icon';

export const PRAYER_BADGES: Record<Prayer, { icon: IconName; hue: BadgeHue }> = {
  fajr: { icon: 'weather-sunset-up', hue: 'violet' },
  dhuhr: { icon: 'white-balance-sunny', hue: 'amber' },
  asr: { icon: 'weather-sunny', hue: 'coral' },
  maghrib: { icon: 'weather-sunset-down', hue: 'rose' },
  isha: { icon: 'weather-night', hue: 'night' },
};
