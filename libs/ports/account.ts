export interface AccountBackend {}

export interface AccountDevice {}
