export interface GlobeBackend {}
