export interface ContentBackend {}
