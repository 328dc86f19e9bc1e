export interface TimesBackend {}

export interface TimesDevice {}
