import type { IconName } from '../../../../libs/components';
import type { GuideSummary } from '../../../../libs/domain/content/guide';

export const KIND_ICONS: Record<GuideSummary['kind'], IconName> = {
  beginner: 'sprout',
  experienced: 'tree',
  day: 'weather-sunset-up',
  prayers: 'book-open-page-variant',
};
