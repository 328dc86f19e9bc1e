export interface PremiumAdapters {}

export function premiumAdapters(): PremiumAdapters {
  return {};
}
