export interface CommunityBackend {}

export interface CommunityDevice {}
