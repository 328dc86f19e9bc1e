import type { BadgeHue } from '../../../../libs/common/palette';
import type { IconName } from '../../../../libs/components';
import type { GuideSummary } from '../../../../libs/domain/content/guide';
import type { Tradition } from '../../../../libs/domain/member';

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

export const KIND_ICONS: Record<GuideSummary['kind'], IconName> = {
  beginner: 'sprout',
  experienced: 'tree',
  prayers: 'book-open-page-variant',
};
