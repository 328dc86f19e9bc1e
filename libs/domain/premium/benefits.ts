export const BENEFITS = ['grace', 'reflections', 'content', 'leaderboard', 'listing'] as const;

export type Benefit = (typeof BENEFITS)[number];
