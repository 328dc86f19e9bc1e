export interface GroupsBackend {}
