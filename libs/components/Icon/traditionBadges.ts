import type { BadgeHue } from '../../common/palette';
import type { Tradition } from '../../domain/member';
import type { IconName } from './Icon';

export const TRADITION_BADGES: Record<Tradition, { icon: IconName; hue: BadgeHue }> = {
  christianity: { icon: 'cross', hue: 'violet' },
  judaism: { icon: 'star-david', hue: 'blue' },
  islam: { icon: 'star-crescent', hue: 'teal' },
  hinduism: { icon: 'om', hue: 'coral' },
  buddhism: { icon: 'dharmachakra', hue: 'amber' },
  sikhism: { icon: 'khanda', hue: 'night' },
  shinto: { icon: 'leaf', hue: 'rose' },
  taoism: { icon: 'yin-yang', hue: 'teal' },
  chinese: { icon: 'temple-buddhist', hue: 'coral' },
  seekers: { icon: 'compass-rose', hue: 'violet' },
};
