import type { TextKey } from '../../../libs/localization';
import { en } from '../../../libs/localization/en';

export const PURCHASE_ERRORS = Object.fromEntries(
  Object.keys(en.premium.errors).map(reason => [reason, `premium.errors.${reason}` as TextKey]),
);
