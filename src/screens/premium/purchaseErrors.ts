import type { TextKey } from '../../../libs/localization';

const REASONS = [
  'purchasesUnavailable',
  'purchaseFailed',
  'purchasePending',
  'receiptInUse',
  'invalidReceipt',
  'storeNotConfigured',
  'nothingToRestore',
] as const;

export const PURCHASE_ERRORS: Record<string, TextKey> = {
  ...Object.fromEntries(REASONS.map(reason => [reason, `premium.errors.${reason}` as const])),
  // `subscribe` times out only before the store has charged.
  timeout: 'errors.network',
};
