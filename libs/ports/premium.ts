export interface PremiumBackend {}

export interface PremiumDevice {}
