import type { BadgeHue } from '../../../libs/common/palette';
import type { IconName } from '../../../libs/components';
import type { Prayer } from '../../../libs/domain/times/calculation';

export const SKY_BADGES: Record<Prayer, { icon: IconName; hue: BadgeHue }> = {
  fajr: { icon: 'weather-sunset-up', hue: 'violet' },
  dhuhr: { icon: 'white-balance-sunny', hue: 'amber' },
  asr: { icon: 'weather-sunny', hue: 'coral' },
  maghrib: { icon: 'weather-sunset-down', hue: 'rose' },
  isha: { icon: 'weather-night', hue: 'night' },
};
