/** The words for each way in which the lock can refuse. */
export const LOCK_REASONS = {
  notRecognized: 'lock.notRecognized',
  noPasscode: 'lock.noPasscode',
  needsAccount: 'lock.needsAccount',
  noSpace: 'lock.noSpace',
} as const;
