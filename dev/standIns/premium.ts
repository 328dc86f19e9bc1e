import type { PremiumDevice } from '../../libs/ports/premium';

export const premiumStandIns: PremiumDevice = {};
