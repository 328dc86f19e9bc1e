import type { BadgeHue } from '../../../libs/common/palette';
import type { IconName } from '../../../libs/components';
import type { Prayer } from '../../../libs/domain/times/calculation';

export const SKY_BADGES: Record<Prayer, { icon: IconName; hue: BadgeHue }> = {
  fajr: { icon: 'theme-light-dark', hue: 'violet' },
  dhuhr: { icon: 'white-balance-sunny', hue: 'amber' },
  asr: { icon: 'sun-angle', hue: 'coral' },
  maghrib: { icon: 'weather-sunset-down', hue: 'rose' },
  isha: { icon: 'weather-night', hue: 'night' },
};
