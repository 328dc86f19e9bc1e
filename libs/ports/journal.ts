export interface JournalBackend {}

export interface JournalDevice {}
